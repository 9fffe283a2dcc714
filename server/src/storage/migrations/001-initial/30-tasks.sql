create table tasks (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  title bytea not null,
  prompt bytea not null,
  schedule jsonb not null,
  folder_id uuid,
  enabled boolean not null,
  next_run_at timestamptz,
  created_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, folder_id) references folders (owner_id, id),
  check (enabled or next_run_at is null)
);
create index on tasks (next_run_at) where next_run_at is not null;
call confine_to_owner('tasks', 'select');
