create table notifications (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  event text not null,
  payload bytea not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (owner_id, id)
);
create index on notifications (owner_id, created_at, id);
call confine_to_owner('notifications', 'insert');
