import type { Run } from "@wiki/contract/runs";
import { type SelectQueryBuilder, sql } from "kysely";
import { found } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

const canRetry = sql<boolean>`status = 'failed' and task_id is not null and retry_of is null and not exists (
  select from runs retry where retry.owner_id = runs.owner_id and retry.retry_of = runs.id)`;

export function selectRuns(tx: Tx): SelectQueryBuilder<Tables, "runs", Run> {
  return tx.db
    .selectFrom("runs")
    .select(["id", "taskId", "connectionId", "label", "status", "startedAt", "endedAt"])
    .select(["logDocumentId", "summary", "error", "undoneAt", "usage", canRetry.as("canRetry")])
    .where("ownerId", "=", tx.userId);
}

export async function readRun(tx: Tx, id: string): Promise<Run> {
  return found(await selectRuns(tx).where("id", "=", id).executeTakeFirst(), "run");
}
