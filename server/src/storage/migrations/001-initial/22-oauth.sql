-- Clients and their requests belong to no account, and are sealed under the server's key.
create table oauth_clients (
  id uuid primary key,
  metadata bytea not null,
  secret_hash text,
  expires_at timestamptz not null
);
alter table oauth_clients enable row level security;

create table oauth_requests (
  id uuid primary key,
  request bytea not null,
  expires_at timestamptz not null
);
alter table oauth_requests enable row level security;

create table oauth_codes (
  owner_id uuid not null references users on delete cascade,
  code_hash text primary key,
  request bytea not null,
  terms bytea not null,
  -- Set when the code is spent, which is when the connection is made.
  connection_id uuid,
  expires_at timestamptz not null
);
call confine_to_owner('oauth_codes');

create table oauth_tokens (
  owner_id uuid not null references users on delete cascade,
  token_hash text primary key,
  connection_id uuid not null,
  kind text not null check (kind in ('access', 'refresh')),
  client_hash text not null,
  -- When a refresh token was first exchanged for its successor.
  rotated_at timestamptz,
  expires_at timestamptz not null,
  foreign key (owner_id, connection_id) references connections (owner_id, id) on delete cascade
);
create index on oauth_tokens (owner_id, connection_id);
call confine_to_owner('oauth_tokens');
