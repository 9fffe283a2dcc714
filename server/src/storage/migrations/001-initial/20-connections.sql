create table connections (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  kind text not null check (kind in ('token', 'oauth', 'builtin')),
  label bytea not null,
  token_hash text unique,
  level text not null check (level in ('read', 'write')),
  -- Null reaches every folder. The id of a deleted folder reaches nothing.
  folder_ids uuid[],
  reads_memories boolean not null,
  brief_version integer,
  created_at timestamptz not null,
  last_used_at timestamptz,
  revoked_at timestamptz,
  primary key (owner_id, id)
);
call confine_to_owner('connections', 'select, update (brief_version)');
