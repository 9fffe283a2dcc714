-- Requests run as one of these roles. They own nothing, so row security always applies.
do $$
declare request_role text;
begin
  foreach request_role in array array['wiki_person', 'wiki_agent'] loop
    -- Roles belong to the whole cluster: another database may be making them at this moment.
    begin
      if to_regrole(request_role) is null then
        execute format('create role %I nologin', request_role);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    if not (select rolsuper from pg_roles where rolname = current_user) then
      execute format('grant %I to %I', request_role, current_user);
    end if;
  end loop;
end $$;

create function acting_user() returns uuid language sql stable
  return nullif(current_setting('wiki.user', true), '')::uuid;

-- Confines a table to its owner: a person has every right, and an agent those named.
create procedure confine_to_owner(table_name text, agent_rights text default null)
language plpgsql as $$
begin
  execute format('alter table %I enable row level security', table_name);
  execute format('create policy own_rows on %I using (owner_id = acting_user())', table_name);
  execute format('grant select, insert, update, delete on %I to wiki_person', table_name);
  if agent_rights is not null then
    execute format('grant %s on %I to wiki_agent', agent_rights, table_name);
  end if;
end $$;
