import {
  clearNotifications,
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from "@wiki/contract/notifications";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { pruneNotifications } from "./privileged.ts";

export const notifications: Feature = {
  operations: [
    operation(listNotifications, "owner", async (tx, { cursor, include }) => {
      const wanted = tx.db
        .selectFrom("notifications")
        .select(["id", "event", "payload", "createdAt"])
        .where("ownerId", "=", tx.userId)
        .$if(!include, (query) => query.where("readAt", "is", null));
      const { items, nextCursor } = await newestFirst(wanted, "notifications.createdAt", cursor);
      return {
        items: items.map(({ payload, ...notification }) => ({ ...notification, ...payload })),
        nextCursor,
      };
    }),

    operation(clearNotifications, "owner", async (tx) => {
      await tx.db.deleteFrom("notifications").where("ownerId", "=", tx.userId).execute();
      tx.hint("notifications");
      return {};
    }),

    operation(markNotificationsRead, "owner", (tx, { upTo }) => markRead(tx, "<=", upTo)),
    operation(markNotificationRead, "owner", async (tx, { id }) => {
      const row = await tx.db
        .selectFrom("notifications")
        .select("id")
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id)
        .executeTakeFirst();
      return markRead(tx, "=", found(row, "notification").id);
    }),
  ],
  chores: [{ name: "prune-notifications", cron: "17 3 * * *", run: pruneNotifications }],
};

/** The hint lets the owner's other devices take back what they are showing. */
async function markRead(tx: Tx, comparison: "=" | "<=", id: string): Promise<Record<string, never>> {
  await tx.db
    .updateTable("notifications")
    .set({ readAt: tx.now })
    .where("ownerId", "=", tx.userId)
    .where("readAt", "is", null)
    .where("id", comparison, id)
    .execute();
  tx.hint("notifications");
  return {};
}
