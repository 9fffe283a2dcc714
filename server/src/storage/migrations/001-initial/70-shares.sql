-- A row for each page that has a share. While the held copy is null, recipients see the page itself.
create table releases (
  owner_id uuid not null,
  document_id uuid not null,
  auto_release boolean not null default false,
  held_version integer,
  held_title bytea,
  held_body bytea,
  held_updated_at timestamptz,
  primary key (owner_id, document_id),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
call confine_to_owner('releases');

create table shares (
  owner_id uuid not null,
  id uuid not null,
  document_id uuid not null,
  email bytea not null,
  email_hash text not null,
  recipient_id uuid references users on delete cascade,
  role text not null check (role in ('read', 'comment')),
  hidden_by_recipient boolean not null default false,
  created_at timestamptz not null,
  primary key (owner_id, id),
  unique (owner_id, document_id, email_hash),
  foreign key (owner_id, document_id) references releases on delete cascade
);
create index on shares (recipient_id, document_id);
create index on shares (email_hash);
call confine_to_owner('shares');

-- Recipients have no right to the owner's tables. All that they may see is in these views.
create view shared_pages with (security_barrier) as
select d.id, d.owner_id, u.email as shared_by, s.role, s.hidden_by_recipient, s.created_at as shared_at,
  coalesce(r.held_title, d.title) as title, coalesce(r.held_body, d.body) as body,
  coalesce(r.held_version, d.version) as version, coalesce(r.held_updated_at, d.updated_at) as updated_at,
  r.held_updated_at as held_since
from shares s
join releases r using (owner_id, document_id)
join documents d on d.owner_id = s.owner_id and d.id = s.document_id
join users u on u.id = s.owner_id
where s.recipient_id = acting_user() and d.deleted_at is null;

create view shared_comments with (security_barrier) as
select c.id, c.document_id, c.author_id, c.body, c.created_at,
  case when c.author_id = c.owner_id then p.shared_by end as author_email,
  -- The owner may be quoting text that has not been released.
  case when c.author_id != c.owner_id or p.held_since is null then c.quote end as quote
from comments c
join shared_pages p on p.owner_id = c.owner_id and p.id = c.document_id
where c.created_at >= p.shared_at;

grant select on shared_pages, shared_comments to wiki_person;

create policy recipients_discuss on comments for insert to wiki_person with check (
  author_id = acting_user() and instructed_at is null
  and exists (select from shared_pages p where p.id = document_id and p.role = 'comment'));

-- Gives a recipient the wrapped key of an owner who shares a page with them right now.
create function shared_key(sharer uuid) returns text language sql stable security definer
begin atomic
  select u.wrapped_key from users u
  where u.id = sharer
    and exists (select from shares s where s.owner_id = sharer and s.recipient_id = acting_user());
end;

create function hide_shared_page(page uuid, hidden boolean) returns boolean language sql security definer
begin atomic
  update shares set hidden_by_recipient = hidden
  where recipient_id = acting_user() and document_id = page returning true;
end;

create function withdraw_comment(comment uuid) returns boolean language sql security definer
begin atomic
  delete from comments
  where id = comment and author_id = acting_user() and owner_id in (select owner_id from shared_pages)
  returning true;
end;

revoke execute on function shared_key, hide_shared_page, withdraw_comment from public;
grant execute on function shared_key, hide_shared_page, withdraw_comment to wiki_person;

-- Triggers do the rest, so that no way of writing a page, a comment or a share can forget its recipients.

create function hint(user_id uuid, topic text, id uuid) returns void language sql
  return pg_notify('wiki_hints', json_build_array(user_id, topic, id)::text);

create function on_shared_document_change() returns trigger language plpgsql security definer as $$
begin
  perform hint(recipient_id, 'documents', new.id) from shares
  where owner_id = new.owner_id and document_id = new.id and recipient_id is not null;
  if new.updated_by_kind = 'agent' and (new.version != old.version) then
    update releases
    set held_version = old.version, held_title = old.title, held_body = old.body,
      held_updated_at = old.updated_at
    where owner_id = new.owner_id and document_id = new.id and held_version is null and not auto_release;
  end if;
  return null;
end $$;
create trigger tell_recipients after update of version, deleted_at on documents
  for each row execute function on_shared_document_change();

create function on_shared_comment_change() returns trigger language plpgsql security definer as $$
declare changed comments := coalesce(new, old);
begin
  perform hint(person, 'comments', changed.document_id)
  from shares, unnest(array[recipient_id, owner_id]) person
  where owner_id = changed.owner_id and document_id = changed.document_id and person is not null;
  return null;
end $$;
create trigger tell_recipients after insert or delete or update of body on comments
  for each row execute function on_shared_comment_change();

create function on_share_change() returns trigger language plpgsql security definer as $$
declare changed shares := coalesce(new, old);
begin
  if tg_op = 'INSERT' then
    changed.recipient_id := (select id from users where email_hash = changed.email_hash);
  end if;
  perform hint(person, topic, changed.document_id)
  from unnest(array[changed.recipient_id, changed.owner_id]) person, unnest(array['shares', 'documents']) topic
  where person is not null;
  return changed;
end $$;
create trigger tell_both before insert or update or delete on shares
  for each row execute function on_share_change();

create function accept_invitations() returns trigger language plpgsql as $$
begin
  update shares set recipient_id = new.id where email_hash = new.email_hash;
  return null;
end $$;
create trigger accept_invitations after insert on users for each row execute function accept_invitations();
