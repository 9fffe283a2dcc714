-- Every bytea column holds a sealed value. Keyed hashes and wrapped keys are text.

-- One row: the key for what belongs to no account. Failing to unwrap it reveals a wrong master key.
create table server_key (
  singleton boolean primary key default true check (singleton),
  wrapped_key text not null
);
alter table server_key enable row level security;

create table users (
  id uuid primary key,
  wrapped_key text not null,
  email bytea not null,
  email_hash text not null unique,
  forward_name bytea not null,
  forward_hash text not null unique,
  password_hash text,
  guest boolean not null default false,
  created_at timestamptz not null
);
alter table users enable row level security;
create policy own_row on users using (id = acting_user());
grant select, update (forward_name, forward_hash, password_hash) on users to wiki_person;

create table sessions (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  refresh_hash text not null unique,
  user_agent bytea not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  primary key (owner_id, id)
);
call confine_to_owner('sessions');

create table sign_in_links (
  token_hash text primary key,
  email_hash text not null,
  email bytea not null,
  code_hash text not null,
  code_tries integer not null default 0,
  guest boolean not null,
  expires_at timestamptz not null
);
create index on sign_in_links (email_hash);
alter table sign_in_links enable row level security;

create unlogged table rate_counts (
  key_hash text primary key,
  count integer not null,
  resets_at timestamptz not null
);
alter table rate_counts enable row level security;

-- Starts a request's transaction and returns the user's wrapped key. One owner's writes take turns,
-- so a write sees all earlier ones and needs no locking of its own.
create function enter(user_id uuid, request_role text, writes boolean) returns text
language plpgsql as $$
declare wrapped text;
begin
  if writes then
    perform pg_advisory_xact_lock(hashtextextended(user_id::text, 0));
  end if;
  select wrapped_key into wrapped from users where id = user_id;
  perform set_config('wiki.user', user_id::text, true), set_config('role', request_role, true);
  return wrapped;
end $$;
