import type { Task } from "@wiki/contract/tasks";
import { type SelectQueryBuilder, sql } from "kysely";
import { found } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

const lastRun = sql<Task["lastRun"]>`(
  select json_build_object('id', runs.id, 'status', runs.status,
    'startedAt', to_char(runs.started_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  from runs where runs.owner_id = tasks.owner_id and runs.task_id = tasks.id
  order by runs.started_at desc, runs.id desc limit 1)`;

export function selectTasks(tx: Tx): SelectQueryBuilder<Tables, "tasks", Task> {
  return tx.db
    .selectFrom("tasks")
    .select(["id", "title", "prompt", "schedule", "folderId", "enabled", "doneBy", "origin"])
    .select(["nextRunAt", "createdAt", lastRun.as("lastRun")])
    .where("ownerId", "=", tx.userId);
}

export async function readTask(tx: Tx, id: string): Promise<Task> {
  return found(await selectTasks(tx).where("id", "=", id).executeTakeFirst(), "task");
}
