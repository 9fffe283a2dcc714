import { isDeepStrictEqual } from "node:util";
import type { Schedule } from "@wiki/contract/schedule";
import { createTask, updateTask } from "@wiki/contract/tasks";
import { AppError } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { requireFolders } from "../folders/require.ts";
import { wakeAt } from "./due.ts";
import { nextRun } from "./next-run.ts";
import { dropQueuedRun, queueRun } from "./queue.ts";
import { readTask } from "./read.ts";

export function firstRun(schedule: Schedule, now: string): string {
  const first = nextRun(schedule, now);
  if (!first) throw new AppError("invalid", "That time has passed. Choose one in the future.");
  return first;
}

export const createOperation = operation(createTask, "owner", async (tx, { title, prompt, ...fields }) => {
  await requireFolders(tx, [fields.folderId]);
  const id = newId();
  const first = firstRun(fields.schedule, tx.now);
  const nextRunAt = fields.enabled ? first : null;
  await tx.db
    .insertInto("tasks")
    .values({
      ...fields,
      ownerId: tx.userId,
      id,
      title: tx.seal(title),
      prompt: tx.seal(prompt),
      nextRunAt,
      createdAt: tx.now,
    })
    .execute();
  tx.hint("tasks", id);
  wakeAt(tx, id, nextRunAt);
  return readTask(tx, id);
});

export const updateOperation = operation(updateTask, "owner", async (tx, { id, ...change }) => {
  const before = await readTask(tx, id);
  await requireFolders(tx, [change.folderId]);
  const { title, prompt, schedule, folderId, enabled, doneBy } = { ...before, ...change };
  const rescheduled = !isDeepStrictEqual(schedule, before.schedule) || (enabled && !before.enabled);
  const upcoming = rescheduled ? firstRun(schedule, tx.now) : before.nextRunAt;
  const nextRunAt = enabled ? upcoming : null;
  await tx.db
    .updateTable("tasks")
    .set({ title: tx.seal(title), prompt: tx.seal(prompt), schedule, folderId, enabled, doneBy, nextRunAt })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .execute();
  tx.hint("tasks", id);
  if (rescheduled) wakeAt(tx, id, nextRunAt);
  if (before.enabled && !enabled) await dropQueuedRun(tx, id);
  // A run that waited for an agent goes to the built-in runner when the task does.
  else if (before.lastRun?.status === "queued") await queueRun(tx, { ...before, doneBy });
  return readTask(tx, id);
});
