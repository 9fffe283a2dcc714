-- Spares a restarted server from reading every page again. It can be deleted at any time.
create table search_snapshots (
  owner_id uuid primary key references users on delete cascade,
  format integer not null,
  change_number bigint not null,
  content bytea not null
);
alter table search_snapshots alter content set storage external;
call confine_to_owner('search_snapshots');

-- The change numbers of what may leave no row behind, so that a server can tell whether its copy is current.
create table search_stamps (
  owner_id uuid primary key references users on delete cascade,
  erasure bigint not null default 0,
  memories bigint not null default 0
);
call confine_to_owner('search_stamps', 'select');

create function stamp_memories() returns trigger language plpgsql security definer as $$
declare stamp bigint;
begin
  if 'kept' in (old.state, new.state) then
    stamp := nextval('change_numbers');
    -- No user is left when the whole account is being deleted.
    insert into search_stamps (owner_id, memories)
    select id, stamp from users where id = coalesce(new.owner_id, old.owner_id)
    on conflict (owner_id) do update set memories = stamp;
    if tg_op != 'DELETE' then
      new.change_number := stamp;
    end if;
  end if;
  return coalesce(new, old);
end $$;
create trigger stamp_memories before insert or update or delete on memories
  for each row execute function stamp_memories();

-- Erased text must not live on in the snapshot.
create function note_erasure(owner uuid) returns void language sql
begin atomic
  delete from search_snapshots where owner_id = owner;
  insert into search_stamps (owner_id, erasure) select id, nextval('change_numbers') from users where id = owner
  on conflict (owner_id) do update set erasure = excluded.erasure;
end;

create function note_erased_documents() returns trigger language plpgsql as $$
begin
  perform note_erasure(owner_id) from (select distinct owner_id from erased) owners;
  return null;
end $$;
create trigger note_erased_documents after delete on documents referencing old table as erased
  for each statement execute function note_erased_documents();
