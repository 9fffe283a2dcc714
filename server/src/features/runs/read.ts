import type { Run } from "@wiki/contract/runs";
import type { SelectQueryBuilder } from "kysely";
import { found } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";
import { canRetry } from "../tasks/retryable.ts";

export function selectRuns(tx: Tx): SelectQueryBuilder<Tables, "runs", Run> {
  return tx.db
    .selectFrom("runs")
    .select(["id", "taskId", "connectionId", "label", "status", "startedAt", "endedAt"])
    .select([
      "logDocumentId",
      "summary",
      "error",
      "unclaimedAt",
      "undoneAt",
      "usage",
      canRetry.as("canRetry"),
    ])
    .where("ownerId", "=", tx.userId);
}

export async function readRun(tx: Tx, id: string): Promise<Run> {
  return found(await selectRuns(tx).where("id", "=", id).executeTakeFirst(), "run");
}
