import { onBehalfOf } from "../../core/actor.ts";
import type { JobData } from "../../core/jobs.ts";
import type { Services } from "../../core/services.ts";
import { transact } from "../../core/transaction.ts";
import { notifyOwner } from "../notifications/notify.ts";
import { closeRun, type Ending } from "../runs/close.ts";
import { startIfDue } from "./due.ts";
import { dueTasks, overdueRuns, type QuietRun, quietRuns } from "./privileged.ts";
import { RUN_WORKER } from "./queue.ts";

/** Every step is safe to repeat and to run on several servers at once. */
export async function scanTasks(services: Services): Promise<void> {
  const forEach = async <Item extends JobData>(
    items: Item[],
    step: (services: Services, item: Item) => Promise<void>,
  ): Promise<void> => {
    // One account's trouble must not hold up the others.
    for (const item of items) {
      await step(services, item).catch((error) =>
        services.log.failure("scan_failed", error, { id: item.id }),
      );
    }
  };
  await forEach(await quietRuns(services), closeQuietRun);
  await forEach(await overdueRuns(services, "builtin"), ({ jobs }, run) => jobs.enqueue(RUN_WORKER, run));
  await forEach(await overdueRuns(services, "agent"), tellUnclaimed);
  await forEach(await dueTasks(services), startIfDue);
}

function closeQuietRun(services: Services, { ownerId, id, builtin, lastActiveAt }: QuietRun): Promise<void> {
  return transact(services, onBehalfOf(ownerId), "writes", async (tx) => {
    const run = await tx.db
      .selectFrom("runs")
      .select("taskId")
      .where("ownerId", "=", ownerId)
      .where("id", "=", id)
      .where("status", "=", "running")
      .where("lastActiveAt", "<=", lastActiveAt)
      .executeTakeFirst();
    if (run) await closeRun(tx, id, quietEnding(builtin, run.taskId));
  });
}

function quietEnding(builtin: boolean, taskId: string | null): Ending {
  if (builtin) return { failed: true, summary: "The server stopped during this run. Nothing was changed." };
  return taskId
    ? { failed: true, summary: "The agent was silent for 30 minutes without finishing the task." }
    : { failed: false, summary: "Closed after 30 quiet minutes." };
}

function tellUnclaimed(services: Services, { ownerId, id }: JobData): Promise<void> {
  return transact(services, onBehalfOf(ownerId), "writes", async (tx) => {
    const run = await tx.db
      .updateTable("runs")
      .set({ unclaimedAt: tx.now })
      .where("ownerId", "=", ownerId)
      .where("id", "=", id)
      .where("status", "=", "queued")
      .where("unclaimedAt", "is", null)
      .returning("label")
      .executeTakeFirst();
    if (!run) return;
    await notifyOwner(tx, "task_unclaimed", {
      title: "No agent has taken this task",
      body: run.label,
      data: { screen: "Tasks", id: null },
    });
  });
}
