import { Schedule } from "@wiki/contract/schedule";
import { deleteTask, getTask, listTasks, previewSchedule, runTask } from "@wiki/contract/tasks";
import { parseInput } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation, stagedOperation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { readRun } from "../runs/read.ts";
import { DUE_WORKER, startIfDue } from "./due.ts";
import { nextRuns } from "./next-run.ts";
import { dropQueuedRun, queueRun } from "./queue.ts";
import { readTask, selectTasks } from "./read.ts";
import { retryOperation } from "./retry.ts";
import { createOperation, firstRun, updateOperation } from "./save.ts";
import { scanTasks } from "./scan.ts";
import { timeZonesOperation } from "./time-zones.ts";

export const tasks: Feature = {
  operations: [
    createOperation,
    updateOperation,
    retryOperation,
    timeZonesOperation,
    operation(getTask, "owner", (tx, { id }) => readTask(tx, id)),
    operation(runTask, "owner", async (tx, { id }) =>
      readRun(tx, await queueRun(tx, await readTask(tx, id))),
    ),

    operation(listTasks, "owner", async (tx, { cursor }) => {
      const own = cursor
        ? []
        : await selectTasks(tx).where("origin", "=", "owner").orderBy("id", "desc").execute();
      const mail = await newestFirst(selectTasks(tx).where("origin", "=", "mail"), "tasks.createdAt", cursor);
      return { ...mail, items: [...own, ...mail.items] };
    }),

    operation(deleteTask, "owner", async (tx, { id }) => {
      await readTask(tx, id);
      await dropQueuedRun(tx, id);
      await tx.db.deleteFrom("tasks").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
      tx.hint("tasks", id);
      return {};
    }),

    stagedOperation(previewSchedule, "owner", async ({ services }, fields) => {
      const schedule = parseInput(Schedule, fields);
      const first = firstRun(schedule, services.clock.now());
      return { runs: [first, ...nextRuns(schedule, first, 2)] };
    }),
  ],
  workers: [{ name: DUE_WORKER, run: startIfDue }],
  chores: [{ name: "scan-tasks", cron: "* * * * *", run: scanTasks }],
};
