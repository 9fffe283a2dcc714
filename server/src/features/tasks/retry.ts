import { retryRun } from "@wiki/contract/tasks";
import { AppError } from "../../core/errors.ts";
import { operation } from "../../core/operation.ts";
import { readRun } from "../runs/read.ts";
import { activeRunOf, queueRun } from "./queue.ts";
import { readTask } from "./read.ts";
import { canRetry } from "./retryable.ts";

export const retryOperation = operation(retryRun, "owner", async (tx, { id }) => {
  const { taskId } = await readRun(tx, id);
  const retryable = await tx.db
    .selectFrom("runs")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .where(canRetry)
    .executeTakeFirst();
  if (!taskId || !retryable) {
    throw new AppError(
      "conflict",
      "Only a task's failed run can be retried, and only once. Use Run now on the task.",
    );
  }
  if (await activeRunOf(tx, taskId)) throw new AppError("conflict", "This task is already running again.");
  return readRun(tx, await queueRun(tx, await readTask(tx, taskId), id));
});
