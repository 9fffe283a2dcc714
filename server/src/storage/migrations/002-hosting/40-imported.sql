-- What an import brought back is a record only: such a request is never acted on, and such mail makes no task by itself.
alter table outbound_requests add imported boolean not null default false;
alter table inbound_emails add imported boolean not null default false;
