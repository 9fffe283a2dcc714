import { clearNotifications, listNotifications, markNotificationsRead } from "@wiki/contract/notifications";
import { sql } from "kysely";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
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

    operation(markNotificationsRead, "owner", async (tx, { upTo }) => {
      await sql`update notifications set read_at = ${tx.now} where owner_id = ${tx.userId} and read_at is null and id <= ${upTo}`.execute(
        tx.db,
      );
      return {};
    }),
  ],
  chores: [{ name: "prune-notifications", cron: "17 3 * * *", run: pruneNotifications }],
};
