alter table runs add undone_at timestamptz;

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
