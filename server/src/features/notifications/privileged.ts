import { DAY, shifted } from "../../core/clock.ts";
import type { Services } from "../../core/services.ts";

export async function pruneNotifications({ database, clock }: Services): Promise<void> {
  await database.privilegedQuery((db) =>
    db
      .deleteFrom("notifications")
      .where("readAt", "<", shifted(clock.now(), -30 * DAY))
      .execute(),
  );
}
