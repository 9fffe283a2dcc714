import { sql } from "kysely";

/** True for a task's failed run that neither is a retry nor has had one. */
export const canRetry = sql<boolean>`(runs.status = 'failed' and runs.task_id is not null and runs.retry_of is null
  and not exists (select from runs retry where retry.owner_id = runs.owner_id and retry.retry_of = runs.id))`;
