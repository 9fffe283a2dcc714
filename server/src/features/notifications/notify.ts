import type { NotificationEvent, NotificationPayload } from "@wiki/contract/notifications";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

export async function notifyOwner(
  tx: Tx,
  event: NotificationEvent,
  payload: NotificationPayload,
): Promise<void> {
  const id = newId();
  await tx.db
    .insertInto("notifications")
    .values({ ownerId: tx.userId, id, event, payload: tx.seal(payload), createdAt: tx.now })
    .execute();
  tx.hint("notifications", id);
}
