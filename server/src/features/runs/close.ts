import type { Tx } from "../../core/transaction.ts";
import { releaseComments } from "../comments/instructions.ts";
import { insertDocument } from "../documents/write.ts";
import { notifyOwner } from "../notifications/notify.ts";
import { runLog } from "./log-page.ts";

export interface Ending {
  summary: string;
  failed: boolean;
}

/** Ends a run and writes its log page. Returns the page's id. */
export async function closeRun(tx: Tx, runId: string, ending: Ending): Promise<string> {
  const { summary, failed } = ending;
  const run = await tx.db
    .selectFrom("runs")
    .select(["id", "connectionId", "label", "startedAt", "briefVersion", "memoryIds", "commentIds"])
    .where("ownerId", "=", tx.userId)
    .where("id", "=", runId)
    .executeTakeFirstOrThrow();
  await releaseComments(tx, run, ending);
  const log = await runLog(tx, run, ending);
  const logDocumentId = await insertDocument(tx, { ...log, kind: "runlog", folderId: null }, { run });
  await tx.db
    .updateTable("runs")
    .set({
      status: failed ? "failed" : "succeeded",
      summary: tx.seal(summary),
      error: failed ? tx.seal(summary) : null,
      endedAt: tx.now,
      logDocumentId,
    })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", runId)
    .execute();
  tx.hint("runs", runId);
  await notifyOwner(tx, "run_finished", {
    title: failed ? "A run failed" : "A run finished",
    body: run.label,
    data: { screen: "Run", id: runId },
  });
  return logDocumentId;
}
