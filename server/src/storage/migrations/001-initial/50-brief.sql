-- The brief is its newest version.
create table brief_versions (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  version integer not null,
  snapshot bytea not null,
  source text not null check (source in ('user', 'suggestion')),
  created_at timestamptz not null,
  primary key (owner_id, version)
);
call confine_to_owner('brief_versions', 'select');

create table suggestions (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  run_id uuid,
  patch bytea not null,
  patch_hash text not null,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'rejected')),
  created_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete set null (run_id)
);
create index on suggestions (owner_id, state, created_at, id);
call confine_to_owner('suggestions', 'select, insert');
create policy agents_only_propose on suggestions as restrictive for insert to wiki_agent
  with check (state = 'pending');
