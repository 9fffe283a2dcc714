create table runs (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  task_id uuid,
  connection_id uuid,
  folder_id uuid,
  label bytea not null,
  status text not null check (status in ('queued', 'running', 'succeeded', 'failed')),
  implicit boolean not null default false,
  brief_version integer,
  memory_ids uuid[] not null default '{}',
  comment_ids uuid[] not null default '{}',
  summary bytea,
  error bytea,
  log_document_id uuid,
  started_at timestamptz not null,
  last_active_at timestamptz not null,
  ended_at timestamptz,
  primary key (owner_id, id),
  foreign key (owner_id, task_id) references tasks (owner_id, id) on delete set null (task_id),
  foreign key (owner_id, connection_id) references connections (owner_id, id)
    on delete set null (connection_id),
  foreign key (owner_id, folder_id) references folders (owner_id, id) on delete set null (folder_id)
);
create index on runs (owner_id, connection_id) where status = 'running';
create index on runs (owner_id, started_at, id);
call confine_to_owner('runs', 'select, insert, update');
