-- The server sends these few statements itself, which costs less than calling a function.
drop function enter;

-- Tells a server that remembers who holds which token to ask again.
create function note_credential_change() returns trigger language plpgsql as $$
begin
  notify wiki_credentials;
  return null;
end $$;
create trigger note_credential_change after delete or update of guest on users
  for each row execute function note_credential_change();
create trigger note_credential_change after delete on sessions
  for each row execute function note_credential_change();
create trigger note_credential_change after delete or update on oauth_tokens
  for each row execute function note_credential_change();
create trigger note_credential_change
  after delete or update of token_hash, level, folder_ids, reads_memories, revoked_at on connections
  for each row execute function note_credential_change();

-- The change numbers of an owner's last two changes to folders, by which a server knows that its copy is current.
create table folder_stamps (
  owner_id uuid primary key references users on delete cascade,
  stamp bigint not null,
  previous bigint not null
);
call confine_to_owner('folder_stamps', 'select');

create function stamp_folders() returns trigger language plpgsql security definer as $$
begin
  -- No user is left when the whole account is being deleted.
  insert into folder_stamps
  select id, nextval('change_numbers'), 0 from users where id = coalesce(new.owner_id, old.owner_id)
  on conflict (owner_id) do update set stamp = excluded.stamp, previous = folder_stamps.stamp;
  return null;
end $$;
create trigger stamp_folders after insert or update or delete on folders
  for each row execute function stamp_folders();

-- Each of these rows goes with its run, so a second check on every fetch buys nothing.
alter table run_pages drop constraint run_pages_owner_id_fkey;

-- An agent's request makes a job only if the owner wants a notice of it.
grant select on approval_notices to wiki_agent;
