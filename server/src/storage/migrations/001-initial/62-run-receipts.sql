alter table runs add undone_at timestamptz;

-- What Undo run left alone, and why.
create table run_leftovers (
  owner_id uuid not null references users on delete cascade,
  run_id uuid not null,
  id uuid not null,
  reason text not null,
  primary key (owner_id, run_id, id, reason),
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete cascade
);
call confine_to_owner('run_leftovers');

-- Folders have no history, so a run's renames are kept here.
create table run_renames (
  owner_id uuid not null references users on delete cascade,
  run_id uuid not null,
  folder_id uuid not null,
  former_name bytea not null,
  name bytea not null,
  primary key (owner_id, run_id, folder_id),
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete cascade,
  foreign key (owner_id, folder_id) references folders (owner_id, id) on delete cascade
);
call confine_to_owner('run_renames', 'select, insert, update (name)');

-- The pages that a run fetched. A page's id is no foreign key, so noting it locks no page.
create table run_pages (
  owner_id uuid not null references users on delete cascade,
  run_id uuid not null,
  document_id uuid not null,
  primary key (owner_id, run_id, document_id),
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete cascade
);
call confine_to_owner('run_pages', 'select, insert');

-- Called from within fetch's one query, and only there: its commit does not wait for the disk.
create function note_fetch(page uuid, connection uuid) returns boolean language plpgsql as $$
begin
  insert into run_pages
  select owner_id, id, page from runs
  where owner_id = acting_user() and connection_id = connection and status = 'running'
  on conflict do nothing;
  if found then
    set local synchronous_commit = off;
  end if;
  return found;
end $$;

-- An agent may not read pending memories, but its log says how many it proposed.
create function count_proposed_memories(run uuid) returns bigint language sql stable security definer
  return (select count(*) from memories where owner_id = acting_user() and source_run_id = run);

create index on memories (owner_id, source_run_id) where source_run_id is not null;
create index on suggestions (owner_id, run_id);
create index on comments (owner_id, handled_by_run_id) where handled_by_run_id is not null;
