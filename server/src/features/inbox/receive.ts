import { mailLimits } from "@wiki/contract/inbox";
import { sql } from "kysely";
import { onBehalfOf } from "../../core/actor.ts";
import { DAY, shifted } from "../../core/clock.ts";
import { AppError, found } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { createMailTask } from "../tasks/from-mail.ts";
import { type Message, makeReadable } from "./message.ts";
import { ownerOfAddress, ownersWithWaitingMail } from "./privileged.ts";

// The text is in the owner's language, so only the sender tells.
const CONFIRMATION_SENDER = /(^|<)forwarding-noreply@google\.com>?$/i;

/** Mail for an unknown address is dropped without an error, or its provider would keep retrying. */
export async function receiveMail(services: Services, recipient: string, message: Message): Promise<void> {
  const ownerId = await ownerOfAddress(services, recipient);
  if (ownerId) await deliverMail(services, ownerId, message);
}

export async function deliverMail(services: Services, ownerId: string, message: Message): Promise<void> {
  const { from, subject, ...content } = await makeReadable(message);
  await transact(services, onBehalfOf(ownerId), "writes", async (tx) => {
    if ((await countMail(tx)).waiting >= mailLimits.keptWaiting) {
      throw new AppError("rate_limited", "This Inbox has too much mail waiting. Deliver it again later.");
    }
    const rejected = message.size > mailLimits.bytes;
    const identity = [message.messageId, from, subject, content, rejected && message.size];
    await tx.db
      .insertInto("inboundEmails")
      .values({
        ownerId,
        id: newId(),
        sender: tx.seal(from),
        subject: tx.seal(subject),
        content: tx.seal(content),
        contentHash: tx.hash("mail", JSON.stringify(identity)),
        bodySize: message.size,
        state: rejected ? "rejected" : "received",
        isConfirmation: CONFIRMATION_SENDER.test(from),
        createdAt: tx.now,
      })
      // A redelivery.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tx.hint("inbox");
    await convertWithinCap(tx);
  });
}

export async function convertWaitingMail(services: Services): Promise<void> {
  for (const ownerId of await ownersWithWaitingMail(services)) {
    await transact(services, onBehalfOf(ownerId), "writes", convertWithinCap);
  }
}

async function convertWithinCap(tx: Tx): Promise<void> {
  const waiting = await tx.db
    .selectFrom("inboundEmails")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where("state", "=", "received")
    .where("isConfirmation", "=", false)
    .where("imported", "=", false)
    .orderBy("id")
    .limit(Math.max(0, mailLimits.tasksPerDay - (await countMail(tx)).convertedToday))
    .execute();
  for (const { id } of waiting) await convertToTask(tx, id);
}

export async function convertToTask(tx: Tx, id: string): Promise<void> {
  const mail = await tx.db
    .updateTable("inboundEmails")
    .set({ state: "converted", convertedAt: tx.now })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .where("state", "=", "received")
    .returning(["sender", "subject", "content"])
    .executeTakeFirst();
  const { sender, subject, content } = found(mail, "waiting mail");
  // Anyone who knows the address can write a note, so it too reaches the model as material.
  const text = content.note
    ? `Note above the forwarded message:\n${content.note}\n\n${content.text}`
    : content.text;
  const { taskId } = await createMailTask(tx, { from: sender, subject, text });
  await tx.db
    .updateTable("inboundEmails")
    .set({ taskId })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .execute();
  tx.hint("inbox", id);
}

function countMail(tx: Tx): Promise<{ waiting: number; convertedToday: number }> {
  return tx.db
    .selectFrom("inboundEmails")
    .select([
      sql<number>`count(*) filter (where state = 'received')`.as("waiting"),
      sql<number>`count(*) filter (where converted_at > ${shifted(tx.now, -DAY)})`.as("convertedToday"),
    ])
    .where("ownerId", "=", tx.userId)
    .executeTakeFirstOrThrow();
}
