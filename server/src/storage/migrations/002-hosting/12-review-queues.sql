-- An agent may not read pending memories, but learns how full the queue is, and how much of that is its own.
drop function count_pending_memories;
create function count_pending_memories(run uuid, connection uuid)
returns table (pending bigint, from_connection bigint, from_run bigint)
language sql stable security definer
begin atomic
  select count(*), count(*) filter (where r.connection_id = connection), count(*) filter (where r.id = run)
  from memories m left join runs r on r.owner_id = m.owner_id and r.id = m.source_run_id
  where m.owner_id = acting_user() and m.state = 'pending';
end;
