create table notice_dismissals (
  owner_id uuid not null references users on delete cascade,
  notice_key text not null,
  dismissed_at timestamptz not null,
  primary key (owner_id, notice_key)
);
call confine_to_owner('notice_dismissals');

create table visits (
  owner_id uuid primary key references users on delete cascade,
  last_seen_at timestamptz not null,
  previous_visit_at timestamptz
);
call confine_to_owner('visits');

create index on comments (owner_id, created_at) where outcome = 'unanswered';
