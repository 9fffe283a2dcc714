create table outbound_requests (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  run_id uuid,
  connection_id uuid,
  action bytea not null,
  payload bytea not null,
  content_hash text,
  -- Expiry is worked out from the times, so that it never waits for a chore.
  state text not null default 'pending' check (state in ('pending', 'approved', 'denied')),
  reason bytea,
  outcome text check (outcome in ('sending', 'sent', 'mailbox', 'unknown', 'claimed', 'succeeded', 'failed')),
  detail bytea,
  -- The agent has had the last word on it from start_run.
  told boolean not null default false,
  created_at timestamptz not null,
  decided_at timestamptz,
  primary key (owner_id, id),
  foreign key (owner_id, run_id) references runs (owner_id, id) on delete set null (run_id),
  foreign key (owner_id, connection_id) references connections (owner_id, id)
    on delete set null (connection_id),
  check (outcome is null or state = 'approved')
);
create index on outbound_requests (owner_id, state, created_at, id);
create index on outbound_requests (owner_id, created_at, id);
create index on outbound_requests (owner_id, run_id);
create index on outbound_requests (owner_id, connection_id) where not told;
call confine_to_owner('outbound_requests', 'select, insert, update (outcome, detail, told)');
create policy agents_only_propose on outbound_requests as restrictive for insert to wiki_agent
  with check (state = 'pending');
-- What the owner saw is what is done: nobody can rewrite a request.
revoke update on outbound_requests from wiki_person;
grant update (run_id, state, reason, outcome, detail, told, decided_at) on outbound_requests to wiki_person;

-- A row means that the owner wants an e-mail when approvals wait.
create table approval_notices (
  owner_id uuid primary key references users on delete cascade,
  last_sent_at timestamptz
);
call confine_to_owner('approval_notices');
