import { previewUndo, type UndoPlan, undoRun } from "@wiki/contract/receipts";
import type { Run } from "@wiki/contract/runs";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { closeRun } from "./close.ts";
import { outputsOf } from "./outputs.ts";
import { readRun } from "./read.ts";
import type { Reversal } from "./reversal.ts";
import { reverseRenames } from "./undo-folders.ts";
import { reversePage } from "./undo-page.ts";
import { reversePurged } from "./undo-purged.ts";
import { reverseAnswers, reverseProposals } from "./undo-review.ts";

export const undoOperations: Operation[] = [
  operation(previewUndo, "owner", async (tx, { id }) => walk(tx, await readRun(tx, id), false)),

  operation(undoRun, "owner", async (tx, { id }) => {
    const run = await readRun(tx, id);
    if (run.undoneAt) return { ...run, steps: [], left: [] };
    if (run.status === "queued")
      throw new AppError("conflict", "This run has not begun, so there is nothing to undo.");
    // Chats rarely say goodbye, and the owner should not have to wait for one to time out.
    if (run.status === "running") {
      await closeRun(tx, id, {
        summary: "The owner ended this run to undo it.",
        failed: run.taskId !== null,
      });
    }
    const plan = await walk(tx, run, true);
    for (const left of plan.left) {
      await tx.db
        .insertInto("runLeftovers")
        .values({ ownerId: tx.userId, runId: id, id: left.id, reason: left.reason })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await tx.db
      .updateTable("runs")
      .set({ undoneAt: tx.now })
      .where("ownerId", "=", tx.userId)
      .where("id", "=", id)
      .execute();
    tx.hint("runs", id);
    return { ...(await readRun(tx, id)), ...plan };
  }),
];

async function walk(tx: Tx, run: Run, applying: boolean): Promise<UndoPlan> {
  const plan: UndoPlan = { steps: [], left: [] };
  if (run.undoneAt) return plan;
  for await (const { item, step, left } of reversals(tx, run.id)) {
    if (applying) await step?.apply();
    if (step) plan.steps.push({ ...item, effect: step.effect });
    plan.left.push(...left.map((reason) => ({ ...item, reason })));
  }
  return plan;
}

/** One at a time, so that only one page's text is in memory. */
async function* reversals(tx: Tx, runId: string): AsyncGenerator<Reversal> {
  for (const output of await outputsOf(tx, runId)) yield await reversePage(tx, output);
  yield* await reversePurged(tx, runId);
  yield* reverseRenames(tx, runId);
  yield* await reverseProposals(tx, runId);
  yield* await reverseAnswers(tx, runId);
}
