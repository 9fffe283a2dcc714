import { cutTo } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import type { QuotedMail } from "@wiki/contract/tasks";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";
import { queueRun } from "./queue.ts";
import { readTask } from "./read.ts";

const FOLDER = "Inbox";
const PROMPT =
  "Research the forwarded mail. Write one page that says what it is about, what it asks for, what is known that bears on it and what to do next.";

/**
 * Makes the one-off task for a mail and queues its run. `subject` should have lost its "Fwd:".
 * Nothing from the mail enters the prompt. To hand it over, set the task's `doneBy` and run it.
 */
export async function createMailTask(tx: Tx, mail: QuotedMail): Promise<{ taskId: string; runId: string }> {
  const id = newId();
  const subject = mail.subject.replace(/\s+/g, " ").trim() || "(no subject)";
  await tx.db
    .insertInto("tasks")
    .values({
      ownerId: tx.userId,
      id,
      title: tx.seal(cutTo(`Research: ${subject}`, limits.title).trim()),
      prompt: tx.seal(PROMPT),
      schedule: { type: "once", at: tx.now, timeZone: "UTC" },
      folderId: await (await FolderTree.load(tx)).findOrMake(FOLDER),
      enabled: true,
      origin: "mail",
      quotedMail: tx.seal(mail),
      createdAt: tx.now,
    })
    .execute();
  tx.hint("tasks", id);
  return { taskId: id, runId: await queueRun(tx, await readTask(tx, id)) };
}
