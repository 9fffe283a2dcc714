create table folders (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  parent_id uuid,
  name bytea not null,
  name_hash text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, parent_id) references folders (owner_id, id),
  unique nulls not distinct (owner_id, parent_id, name_hash)
);
call confine_to_owner('folders', 'select, insert, update');
