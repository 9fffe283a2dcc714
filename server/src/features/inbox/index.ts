import {
  convertMail,
  deleteMail,
  getMail,
  handOverMail,
  listInbox,
  replaceForwardAddress,
  sendSampleMail,
} from "@wiki/contract/inbox";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation, stagedOperation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { outputsOf } from "../runs/outputs.ts";
import { dropQueuedRun, queueRun } from "../tasks/queue.ts";
import { readTask } from "../tasks/read.ts";
import { newForwardName } from "./address.ts";
import { convertToTask, convertWaitingMail, deliverMail } from "./receive.ts";
import { sampleMail } from "./sample.ts";

const COLUMNS = [
  "id",
  "sender as from",
  "subject",
  "bodySize",
  "state",
  "isConfirmation",
  "taskId",
  "createdAt",
] as const;

export const inbox: Feature = {
  operations: [
    operation(listInbox, "owner", (tx, { cursor }) =>
      newestFirst(
        tx.db.selectFrom("inboundEmails").select(COLUMNS).where("ownerId", "=", tx.userId),
        "inboundEmails.createdAt",
        cursor,
      ),
    ),

    operation(getMail, "owner", async (tx, { id }) => {
      const query = tx.db.selectFrom("inboundEmails").select(COLUMNS).select("content");
      const mail = found(
        await query.where("ownerId", "=", tx.userId).where("id", "=", id).executeTakeFirst(),
        "mail",
      );
      const run = mail.taskId ? (await readTask(tx, mail.taskId)).lastRun : null;
      const result = run ? (await outputsOf(tx, run.id)).find(({ inTrash }) => !inTrash) : null;
      return { ...mail, resultId: result?.id ?? null };
    }),

    operation(convertMail, "owner", async (tx, { id }) => {
      await convertToTask(tx, id);
      return {};
    }),

    operation(handOverMail, "owner", async (tx, { id }) => {
      const taskId = found(await taskOf(tx, id), "mail's task");
      await tx.db
        .updateTable("tasks")
        .set({ doneBy: "agent" })
        .where("ownerId", "=", tx.userId)
        .where("id", "=", taskId)
        .execute();
      await queueRun(tx, await readTask(tx, taskId));
      tx.hint("tasks", taskId);
      return {};
    }),

    operation(deleteMail, "owner", async (tx, { id }) => {
      const taskId = await taskOf(tx, id);
      await tx.db.deleteFrom("inboundEmails").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
      // The task holds a copy of the mail.
      if (taskId) {
        await dropQueuedRun(tx, taskId);
        await tx.db.deleteFrom("tasks").where("ownerId", "=", tx.userId).where("id", "=", taskId).execute();
        tx.hint("tasks", taskId);
      }
      tx.hint("inbox");
      return {};
    }),

    stagedOperation(sendSampleMail, "owner", async ({ services, actor }) => {
      const mail = sampleMail();
      await deliverMail(services, actor.userId, { ...mail, size: mail.text.length });
      return {};
    }),

    operation(replaceForwardAddress, "owner", async (tx) => {
      const { name, hash } = newForwardName(tx.services);
      await tx.db
        .updateTable("users")
        .set({ forwardName: tx.seal(name), forwardHash: hash })
        .where("id", "=", tx.userId)
        .execute();
      tx.hint("account");
      return {};
    }),
  ],
  chores: [{ name: "convert-waiting-mail", cron: "11 * * * *", run: convertWaitingMail }],
};

async function taskOf(tx: Tx, id: string): Promise<string | null> {
  const query = tx.db
    .selectFrom("inboundEmails")
    .select("taskId")
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id);
  return found(await query.executeTakeFirst(), "mail").taskId;
}
