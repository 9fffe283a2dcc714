-- One owner's writes take turns, so their change numbers rise in the order of commits.
create sequence change_numbers;
grant usage on change_numbers to wiki_person, wiki_agent;

create table documents (
  owner_id uuid not null references users on delete cascade,
  -- Devices make ids and shares travel by id alone, so it is unique across owners too.
  id uuid not null unique,
  folder_id uuid,
  title bytea not null,
  title_hash text not null,
  body bytea not null,
  kind text not null check (kind in ('page', 'runlog')),
  author_kind text not null check (author_kind in ('user', 'agent')),
  created_by_connection_id uuid,
  updated_by_kind text not null check (updated_by_kind in ('user', 'agent')),
  updated_by_run_id uuid,
  version integer not null,
  -- The last version that the owner read, and the last that an agent wrote.
  seen_version integer not null default 0,
  agent_version integer not null default 0,
  change_number bigint not null default nextval('change_numbers'),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  primary key (owner_id, id),
  foreign key (owner_id, folder_id) references folders (owner_id, id),
  foreign key (owner_id, updated_by_run_id) references runs (owner_id, id)
    on delete set null (updated_by_run_id)
);
-- Sealed text does not compress, so Postgres need not try.
alter table documents alter body set storage external;
create index on documents (owner_id, updated_at, id);
create index on documents (owner_id, folder_id, updated_at, id);
create index on documents (owner_id, title_hash);
create index on documents (owner_id, change_number);
create index on documents (owner_id, author_kind, updated_at, id);
create index on documents (owner_id, deleted_at, id) where deleted_at is not null;
call confine_to_owner('documents', 'select, insert, update');
create policy agents_cannot_delete on documents as restrictive to wiki_agent
  using (deleted_at is null);

alter table runs add foreign key (owner_id, log_document_id) references documents (owner_id, id)
  on delete set null (log_document_id);

create table revisions (
  owner_id uuid not null,
  document_id uuid not null,
  version integer not null,
  title bytea not null,
  folder_id uuid,
  -- Turns this revision's text into that of the one before. The newest text is the document's.
  -- Null in a page's first revision, and where only the folder changed.
  undo bytea,
  -- The undo holds the earlier text whole, which bounds the work of reading an old revision.
  undo_is_snapshot boolean not null,
  author_kind text not null check (author_kind in ('user', 'agent')),
  run_id uuid,
  session_id uuid,
  -- Until then, the same session's next auto-save replaces this revision.
  open_until timestamptz,
  created_at timestamptz not null,
  primary key (owner_id, document_id, version),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade,
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete set null (run_id)
);
create index on revisions (owner_id, run_id) where run_id is not null;
call confine_to_owner('revisions', 'select, insert, update (open_until)');

-- Writes the next version with its revision, or returns null if `version` is not the current one.
create function save_document(
  id uuid, version integer, body bytea, title bytea, title_hash text, folder_id uuid,
  undo bytea, undo_is_snapshot boolean, author_kind text, run_id uuid, session_id uuid,
  open_until timestamptz, saved_at timestamptz
) returns integer language plpgsql as $$
#variable_conflict use_variable
begin
  update documents d
  set version = version + 1, body = body, title = title, title_hash = title_hash,
    folder_id = folder_id, updated_by_kind = author_kind, updated_by_run_id = run_id,
    updated_at = saved_at, change_number = default,
    agent_version = case author_kind when 'agent' then version + 1 else d.agent_version end,
    seen_version = case when author_kind = 'user' and d.agent_version <= d.seen_version
      then version + 1 else d.seen_version end
  where d.owner_id = acting_user() and d.id = id and d.version = version;
  if not found then
    return null;
  end if;
  insert into revisions (owner_id, document_id, version, title, folder_id, undo, undo_is_snapshot,
    author_kind, run_id, session_id, open_until, created_at)
  values (acting_user(), id, version + 1, title, folder_id, undo, undo_is_snapshot,
    author_kind, run_id, session_id, open_until, saved_at);
  return version + 1;
end $$;

-- The answer that each save got, which outlives the revision that it made.
create table save_answers (
  owner_id uuid not null,
  document_id uuid not null,
  save_id uuid not null,
  version integer not null,
  created_at timestamptz not null,
  primary key (owner_id, document_id, save_id),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
call confine_to_owner('save_answers');

-- The owner's side of a conflict that ended with Keep theirs. It never was the page, so it has no version.
create table set_aside_drafts (
  owner_id uuid not null,
  id uuid not null,
  document_id uuid not null,
  title bytea not null,
  body bytea not null,
  folder_id uuid,
  content_hash text not null,
  created_at timestamptz not null,
  primary key (owner_id, id),
  unique (owner_id, document_id, content_hash),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
call confine_to_owner('set_aside_drafts');

-- The wikilinks in each page, as written. What they lead to is decided when they are followed.
create table links (
  owner_id uuid not null,
  document_id uuid not null,
  target bytea not null,
  -- Of the target's last part, which is all that a page's title tells about the links to it.
  name_hash text not null,
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
create index on links (owner_id, document_id);
create index on links (owner_id, name_hash);
call confine_to_owner('links', 'select, insert, delete');

-- Former titles, which links still find.
create table aliases (
  owner_id uuid not null,
  document_id uuid not null,
  title_hash text not null,
  name_hash text not null,
  primary key (owner_id, document_id, title_hash),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
create index on aliases (owner_id, title_hash);
call confine_to_owner('aliases', 'select, insert');
