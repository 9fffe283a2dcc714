create table shares (
  owner_id uuid not null,
  id uuid not null,
  document_id uuid not null,
  recipient_id uuid references users on delete cascade,
  role text not null check (role in ('read', 'comment')),
  hidden_by_recipient boolean not null default false,
  created_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
create index on shares (recipient_id, document_id);
call confine_to_owner('shares');

-- Gives a recipient the wrapped key of an owner who shares a page with them right now.
create function shared_key(sharer uuid) returns text language sql stable security definer
begin atomic
  select u.wrapped_key from users u
  where u.id = sharer
    and exists (select from shares s where s.owner_id = sharer and s.recipient_id = acting_user());
end;
revoke execute on function shared_key from public;
grant execute on function shared_key to wiki_person;
