-- Spares a restarted server from reading every page again. It can be deleted at any time.
create table search_snapshots (
  owner_id uuid primary key references users on delete cascade,
  format integer not null,
  change_number bigint not null,
  content bytea not null
);
alter table search_snapshots alter content set storage external;
call confine_to_owner('search_snapshots');

-- Changes whenever an owner's kept memories do, so that a server can tell whether its copy is current.
create table memory_stamps (owner_id uuid primary key references users on delete cascade, stamp uuid not null);
call confine_to_owner('memory_stamps', 'select');

create function stamp_memories() returns trigger language plpgsql security definer as $$
begin
  if tg_op = 'DELETE' then
    update memory_stamps set stamp = gen_random_uuid()
    where owner_id = old.owner_id and exists (select from users where id = old.owner_id);
  elsif 'kept' in (old.state, new.state) then
    insert into memory_stamps values (new.owner_id, gen_random_uuid())
    on conflict (owner_id) do update set stamp = excluded.stamp;
  end if;
  return null;
end $$;
create trigger stamp_memories after insert or update or delete on memories
  for each row execute function stamp_memories();
