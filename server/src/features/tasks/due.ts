import { onBehalfOf } from "../../core/actor.ts";
import type { JobData } from "../../core/jobs.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { nextRun } from "./next-run.ts";
import { queueRun } from "./queue.ts";
import { selectTasks } from "./read.ts";

export const DUE_WORKER = "task-due";

/** Asks for a job at the very time that a task is due. The scan makes up for one that is lost. */
export function wakeAt(tx: Tx, id: string, nextRunAt: string | null): void {
  if (nextRunAt)
    tx.afterCommit(() => tx.services.jobs.enqueue(DUE_WORKER, { ownerId: tx.userId, id }, nextRunAt));
}

/**
 * One owner's writes take turns, so of several servers only the first still finds the task due.
 * The next run is counted from now, which collapses the missed ones.
 */
export function startIfDue(services: Services, { ownerId, id }: JobData): Promise<void> {
  return transact(services, onBehalfOf(ownerId), "writes", async (tx) => {
    const task = await selectTasks(tx)
      .where("id", "=", id)
      .where("nextRunAt", "<=", tx.now)
      .executeTakeFirst();
    if (!task) return;
    const nextRunAt = nextRun(task.schedule, tx.now);
    await tx.db
      .updateTable("tasks")
      .set({ nextRunAt })
      .where("ownerId", "=", ownerId)
      .where("id", "=", id)
      .execute();
    tx.hint("tasks", id);
    await queueRun(tx, task);
    wakeAt(tx, id, nextRunAt);
  });
}
