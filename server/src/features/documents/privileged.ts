import { TRASH_DAYS } from "@wiki/contract/documents";
import { DAY, shifted } from "../../core/clock.ts";
import { encodeHint } from "../../core/hints.ts";
import type { Services } from "../../core/services.ts";

/** A device that retries a save later than this sees a conflict, and still loses nothing. */
const SAVE_ANSWER_DAYS = 90;

export function sweepTrash({ database, clock }: Services): Promise<void> {
  const daysAgo = (days: number): string => shifted(clock.now(), -days * DAY);
  return database.privileged(async ({ db, notify }) => {
    const erased = await db
      .deleteFrom("documents")
      .where("deletedAt", "<=", daysAgo(TRASH_DAYS))
      .returning("ownerId")
      .execute();
    for (const { ownerId } of erased) notify(encodeHint({ userId: ownerId, topic: "documents", id: null }));
    await db.deleteFrom("saveAnswers").where("createdAt", "<", daysAgo(SAVE_ANSWER_DAYS)).execute();
  });
}
