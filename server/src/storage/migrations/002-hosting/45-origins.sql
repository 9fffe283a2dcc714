-- A recipient's comment names them after the share has ended, and after an import, which leaves it without an account.
alter table comments alter author_id drop not null, add author_email bytea;

-- An agent's proposal stays one after its run is deleted.
alter table memories add proposed boolean not null default false;
update memories set proposed = true where source_run_id is not null or state = 'pending';
