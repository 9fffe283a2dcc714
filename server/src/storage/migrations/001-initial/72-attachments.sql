create table attachments (
  owner_id uuid not null,
  id uuid not null,
  document_id uuid not null,
  name bytea not null,
  name_hash text not null,
  content bytea not null,
  content_hash text not null,
  size integer not null,
  created_at timestamptz not null,
  primary key (owner_id, id),
  unique (owner_id, document_id, name_hash),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade
);
alter table attachments alter content set storage external;
call confine_to_owner('attachments');

create view shared_attachments with (security_barrier) as
select a.document_id, a.name_hash, a.content
from attachments a
join shared_pages p on p.owner_id = a.owner_id and p.id = a.document_id;
grant select on shared_attachments to wiki_person;
