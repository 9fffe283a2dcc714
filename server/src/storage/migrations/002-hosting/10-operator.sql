-- Kept here so that rotating the master key, from which it is first derived, leaves it as it is.
alter table server_key add inbound_secret bytea;

-- Addresses that the operator has admitted although SIGNUP does not.
create table invitations (email_hash text primary key, expires_at timestamptz not null);
alter table invitations enable row level security;

create function withdraw_invitation() returns trigger language plpgsql as $$
begin
  delete from invitations where email_hash = old.email_hash;
  return null;
end $$;
create trigger withdraw_invitation after delete on users for each row execute function withdraw_invitation();

-- What restoring a backup must not bring back. A digest names nothing without the backup that holds it.
create table revocations (digest text primary key);
alter table revocations enable row level security;

create function revocation_digest(revoked text) returns text language sql immutable
  return encode(sha256(convert_to(revoked, 'utf8')), 'hex');

-- Its argument is the column that identifies what was revoked.
create function note_revocation() returns trigger language plpgsql security definer as $$
begin
  insert into revocations values (revocation_digest(to_jsonb(old) ->> tg_argv[0])) on conflict do nothing;
  return null;
end $$;
create trigger note_deletion after delete on users for each row execute function note_revocation('id');
create trigger note_new_password after update of password_hash on users for each row
  when (old.password_hash != coalesce(new.password_hash, '')) execute function note_revocation('password_hash');
create trigger note_revocation after update of revoked_at on connections for each row
  when (new.revoked_at is not null) execute function note_revocation('id');
create trigger note_revocation after delete on shares for each row execute function note_revocation('id');

insert into revocations select revocation_digest(id::text) from connections where revoked_at is not null;
