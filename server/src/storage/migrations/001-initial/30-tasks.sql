create table tasks (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  title bytea not null,
  prompt bytea not null,
  schedule jsonb not null,
  folder_id uuid,
  enabled boolean not null,
  done_by text not null default 'builtin' check (done_by in ('builtin', 'agent')),
  origin text not null default 'owner' check (origin in ('owner', 'mail')),
  quoted_mail bytea,
  next_run_at timestamptz,
  created_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, folder_id) references folders (owner_id, id),
  check (enabled or next_run_at is null)
);
create index on tasks (next_run_at) where next_run_at is not null;
create index on tasks (owner_id, origin, created_at, id);
call confine_to_owner('tasks', 'select');

-- The owner's own model. Agents have no right to it.
create table model_choices (
  owner_id uuid primary key references users on delete cascade,
  -- Provider, model and key. Null leaves the choice to the server's settings.
  own bytea,
  web_search boolean not null
);
call confine_to_owner('model_choices');
