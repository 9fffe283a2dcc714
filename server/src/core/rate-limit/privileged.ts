import { sql } from "kysely";
import { MINUTE, shifted } from "../clock.ts";
import { AppError } from "../errors.ts";
import type { Services } from "../services.ts";

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
}

/** Counts in the database, so the limit holds whichever server answers. Call it outside a transaction. */
export async function countAgainst(services: Services, limit: RateLimit, subject: string): Promise<void> {
  if (!services.settings.rateLimits) return;
  const now = services.clock.now();
  const keyHash = services.database.keyring.server.hash(limit.name, subject);
  const lapsed = sql<boolean>`rate_counts.resets_at <= ${now}`;
  const { count, resetsAt } = await services.database.privilegedQuery((db) =>
    db
      .insertInto("rateCounts")
      .values({ keyHash, count: 1, resetsAt: shifted(now, limit.windowMs) })
      .onConflict((conflict) =>
        conflict.column("keyHash").doUpdateSet({
          count: sql`case when ${lapsed} then 1 else rate_counts.count + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_counts.resets_at end`,
        }),
      )
      .returning(["count", "resetsAt"])
      .executeTakeFirstOrThrow(),
  );
  if (count <= limit.most) return;
  const waitMs = Date.parse(resetsAt) - Date.parse(now);
  const minutes = Math.ceil(waitMs / MINUTE);
  throw new AppError(
    "rate_limited",
    `Too many tries. Wait ${minutes} minute${minutes === 1 ? "" : "s"} and try again.`,
    {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    },
  );
}

export async function pruneRateCounts({ database, clock }: Services): Promise<void> {
  await database.privilegedQuery((db) =>
    db.deleteFrom("rateCounts").where("resetsAt", "<", clock.now()).execute(),
  );
}
