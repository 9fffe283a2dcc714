create table memories (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  text bytea not null,
  text_hash text not null,
  kind text not null check (kind in ('fact', 'decision', 'learning')),
  state text not null check (state in ('pending', 'kept', 'discarded')),
  pinned boolean not null default false,
  replaces_id uuid,
  source_run_id uuid,
  -- Set by a trigger, whenever a kept memory changes.
  change_number bigint not null default 0,
  created_at timestamptz not null,
  primary key (owner_id, id),
  unique (owner_id, text_hash),
  foreign key (owner_id, replaces_id) references memories (owner_id, id) on delete set null (replaces_id),
  foreign key (owner_id, source_run_id) references runs (owner_id, id)
    on delete set null (source_run_id)
);
create index on memories (owner_id, state, created_at, id);
create index on memories (owner_id, change_number);
call confine_to_owner('memories', 'select, insert');
create policy agents_read_kept on memories as restrictive for select to wiki_agent
  using (state = 'kept');
create policy agents_only_propose on memories as restrictive for insert to wiki_agent
  with check (state = 'pending');

-- Lets an agent learn that its proposal is a repeat, without reading what it may not.
create function find_repeated_memory(hash text) returns table (id uuid, state text)
language sql stable security definer
begin atomic
  select m.id, m.state from memories m where m.owner_id = acting_user() and m.text_hash = hash;
end;

create function count_pending_memories(run uuid) returns table (pending bigint, from_run bigint)
language sql stable security definer
begin atomic
  select count(*), count(*) filter (where m.source_run_id = run)
  from memories m where m.owner_id = acting_user() and m.state = 'pending';
end;
