create table comments (
  -- The page's owner, whoever wrote the comment.
  owner_id uuid not null,
  id uuid not null,
  document_id uuid not null,
  author_id uuid not null references users on delete cascade,
  body bytea not null,
  quote bytea,
  state text not null default 'open' check (state in ('open', 'handled')),
  -- When it last became an instruction: written, edited or reopened by the owner, or sent to AI.
  instructed_at timestamptz,
  held_by_run_id uuid,
  handled_by_run_id uuid,
  outcome text check (outcome in ('done', 'declined', 'unanswered')),
  reply bytea,
  created_at timestamptz not null,
  primary key (owner_id, id),
  foreign key (owner_id, document_id) references documents (owner_id, id) on delete cascade,
  foreign key (owner_id, held_by_run_id) references runs (owner_id, id)
    on delete set null (held_by_run_id),
  foreign key (owner_id, handled_by_run_id) references runs (owner_id, id)
    on delete set null (handled_by_run_id)
);
create index on comments (owner_id, document_id, created_at, id);
create index on comments (owner_id, created_at) where state = 'open';
call confine_to_owner('comments',
  'select, update (state, held_by_run_id, handled_by_run_id, outcome, reply)');
create policy agents_see_instructions on comments as restrictive to wiki_agent
  using (instructed_at is not null);
