import { EmailPayload, SEND_EMAIL } from "@wiki/contract/approvals";
import { comparable } from "@wiki/contract/fields";
import type { ActionRequest } from "@wiki/contract/tools/approvals";
import { AppError, invalidInput } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { notifyOwner } from "../notifications/notify.ts";
import { requireRoomForReview } from "../runs/review-room.ts";
import { noticeWorker, wantsNotice } from "./notice.ts";
import { awaitsApproval } from "./read.ts";

/** Records what an agent wants to do. Asking again while it waits gives the same request. */
export async function requestAction(
  tx: Tx,
  request: ActionRequest,
  run: { id: string; connectionId: string | null },
): Promise<{ id: string; state: "pending" }> {
  const { action, payload } = asPerformed(request);
  const contentHash = tx.hash("action", JSON.stringify([run.connectionId, action, payload]));
  const waiting = await tx.db
    .selectFrom("outboundRequests")
    .select(["id", "contentHash", "connectionId"])
    .where("ownerId", "=", tx.userId)
    .where(awaitsApproval(tx))
    .execute();
  const repeated = waiting.find((other) => other.contentHash === contentHash);
  if (repeated) return { id: repeated.id, state: "pending" };
  const fromConnection = waiting.filter((other) => other.connectionId === run.connectionId).length;
  requireRoomForReview("actions", { inAll: waiting.length, fromConnection });

  const id = newId();
  await tx.db
    .insertInto("outboundRequests")
    .values({
      ownerId: tx.userId,
      id,
      runId: run.id,
      connectionId: run.connectionId,
      action: tx.seal(action),
      payload: tx.seal(payload),
      contentHash,
      createdAt: tx.now,
    })
    .execute();
  tx.hint("approvals", id);
  await notifyOwner(tx, "approval_needed", {
    title: "An approval is needed",
    body:
      action === SEND_EMAIL
        ? "An agent asks to send an e-mail."
        : "An agent asks to act outside the workspace.",
    data: { screen: "Approvals", id },
  });
  if (await wantsNotice(tx))
    tx.afterCommit(() => tx.services.jobs.enqueue(noticeWorker.name, { ownerId: tx.userId, id }));
  return { id, state: "pending" };
}

/** An e-mail is stored as it will be sent, so the owner never approves one that cannot go. */
function asPerformed(request: ActionRequest): ActionRequest {
  if (comparable(request.action) !== SEND_EMAIL) return request;
  const mail = EmailPayload.safeParse(request.payload);
  if (mail.success) return { action: SEND_EMAIL, payload: mail.data };
  throw new AppError(
    "invalid",
    `${SEND_EMAIL} takes exactly {to, subject, text}. ${invalidInput(mail.error).message}`,
  );
}
