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
