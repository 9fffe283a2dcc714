create table runs (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  task_id uuid,
  connection_id uuid,
  folder_id uuid,
  label bytea not null,
  status text not null check (status in ('queued', 'running', 'succeeded', 'failed')),
  implicit boolean not null default false,
  -- A mail's run only creates pages in its folder and makes proposals.
  from_mail boolean not null default false,
  retry_of uuid,
  -- When the owner was told that no agent has claimed it.
  unclaimed_at timestamptz,
  -- The model that the built-in runner called, and the tokens that it used.
  usage jsonb,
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
create index on runs (owner_id, task_id, started_at, id) where task_id is not null;
create unique index one_active_run_a_task on runs (owner_id, task_id) where status in ('queued', 'running');
create unique index one_retry_a_run on runs (owner_id, retry_of) where retry_of is not null;
call confine_to_owner('runs', 'select, insert, update');
