import type { Task } from "@wiki/contract/tasks";
import { sql } from "kysely";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

export const RUN_WORKER = "run-task";

type QueuedTask = Pick<Task, "id" | "title" | "folderId" | "origin">;

export const isActive = sql<boolean>`runs.status in ('queued', 'running')`;

export function activeRunOf(tx: Tx, taskId: string): Promise<{ id: string; status: string } | undefined> {
  return tx.db
    .selectFrom("runs")
    .select(["id", "status"])
    .where("ownerId", "=", tx.userId)
    .where("taskId", "=", taskId)
    .where(isActive)
    .executeTakeFirst();
}

export async function insertQueuedRun(
  tx: Tx,
  task: QueuedTask,
  retryOf: string | null = null,
): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto("runs")
    .values({
      ownerId: tx.userId,
      id,
      taskId: task.id,
      folderId: task.folderId,
      label: tx.seal(task.title),
      fromMail: task.origin === "mail",
      retryOf,
      status: "queued",
      startedAt: tx.now,
      lastActiveAt: tx.now,
    })
    .execute();
  tx.hint("runs", id);
  return id;
}

/** Returns the task's one active run, which it queues if there is none. */
export async function queueRun(
  tx: Tx,
  task: QueuedTask & Pick<Task, "doneBy">,
  retryOf?: string,
): Promise<string> {
  const id = (await activeRunOf(tx, task.id))?.id ?? (await insertQueuedRun(tx, task, retryOf));
  if (task.doneBy === "builtin")
    tx.afterCommit(() => tx.services.jobs.enqueue(RUN_WORKER, { ownerId: tx.userId, id }));
  return id;
}

export async function dropQueuedRun(tx: Tx, taskId: string): Promise<void> {
  await tx.db
    .deleteFrom("runs")
    .where("ownerId", "=", tx.userId)
    .where("taskId", "=", taskId)
    .where("status", "=", "queued")
    .execute();
  tx.hint("runs");
}
