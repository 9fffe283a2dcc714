create table outbound_requests (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  run_id uuid,
  action bytea not null,
  payload bytea not null,
  state text not null default 'pending' check (state in ('pending', 'approved', 'denied')),
  created_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete set null (run_id)
);
create index on outbound_requests (owner_id, state, created_at, id);
call confine_to_owner('outbound_requests', 'select, insert');
create policy agents_only_propose on outbound_requests as restrictive for insert to wiki_agent
  with check (state = 'pending');
