create table inbound_emails (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  sender bytea not null,
  subject bytea not null,
  content bytea not null,
  content_hash text not null,
  body_size integer not null,
  state text not null check (state in ('received', 'converted', 'rejected')),
  is_confirmation boolean not null,
  task_id uuid,
  created_at timestamptz not null,
  converted_at timestamptz,
  primary key (owner_id, id),
  unique (owner_id, content_hash),
  foreign key (owner_id, task_id) references tasks (owner_id, id) on delete set null (task_id)
);
create index on inbound_emails (owner_id, created_at, id);
create index on inbound_emails (owner_id) where state = 'received';
call confine_to_owner('inbound_emails');

-- Mailgun signs a token and not the mail, so each token is accepted once.
create table spent_webhook_tokens (token_hash text primary key, expires_at timestamptz not null);
alter table spent_webhook_tokens enable row level security;
