import { getApprovalNotice, setApprovalNotice } from "@wiki/contract/approvals";
import { onBehalfOf } from "../../core/actor.ts";
import { HOUR, shifted } from "../../core/clock.ts";
import type { Worker } from "../../core/feature.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { readUser } from "../account/user.ts";

export const noticeOperations: Operation[] = [
  operation(getApprovalNotice, "owner", async (tx) => ({ enabled: await wantsNotice(tx) })),

  operation(setApprovalNotice, "owner", async ({ db, userId: ownerId, hint }, { enabled }) => {
    const change = enabled
      ? db
          .insertInto("approvalNotices")
          .values({ ownerId })
          .onConflict((conflict) => conflict.doNothing())
      : db.deleteFrom("approvalNotices").where("ownerId", "=", ownerId);
    await change.execute();
    hint("account");
    return { enabled };
  }),
];

export async function wantsNotice({ db, userId }: Tx): Promise<boolean> {
  const notice = db.selectFrom("approvalNotices").select("ownerId").where("ownerId", "=", userId);
  return Boolean(await notice.executeTakeFirst());
}

/** The notice holds nothing that an agent wrote, or it would be a way to send unapproved text. */
export const noticeWorker: Worker = {
  name: "approval-notice",
  async run(services, { ownerId }) {
    const owner = await transact(services, onBehalfOf(ownerId), "writes", async (tx) => {
      const due = await tx.db
        .updateTable("approvalNotices")
        .set({ lastSentAt: tx.now })
        .where("ownerId", "=", ownerId)
        .where((eb) => eb("lastSentAt", "is", null).or("lastSentAt", "<=", shifted(tx.now, -HOUR)))
        .returning("ownerId")
        .executeTakeFirst();
      return due && readUser(tx);
    });
    if (!owner) return;
    await services.mailer.send({
      to: owner.email,
      subject: "An approval waits for you",
      text: `An agent asks for your approval. Nothing happens until you decide.\n\n${services.publicUrl}/approvals\n\nYou can switch this notice off on that page.\n`,
    });
  },
};
