import { sql } from "kysely";
import { shifted } from "../clock.ts";
import { AppError } from "../errors.ts";
import type { Services } from "../services.ts";

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
  /** What is counted, for a refusal that states the limit. */
  of?: string;
}

/** Counts in the database, so the limit holds whichever server answers. Call it outside a transaction. */
export async function countAgainst(services: Services, limit: RateLimit, subject: string): Promise<void> {
  if (!services.settings.rateLimits) return;
  const { count, resetsAt } = await addToCount(services, limit, subject, 1);
  if (count > limit.most) throw tooMany(limit, resetsAt, services.clock.now());
}

export function addToCount(
  { database, clock }: Services,
  limit: RateLimit,
  subject: string,
  amount: number,
): Promise<{ count: number; resetsAt: string }> {
  const now = clock.now();
  const keyHash = database.keyring.server.hash(limit.name, subject);
  const lapsed = sql<boolean>`rate_counts.resets_at <= ${now}`;
  return database.privilegedQuery((db) =>
    db
      .insertInto("rateCounts")
      .values({ keyHash, count: amount, resetsAt: shifted(now, limit.windowMs) })
      .onConflict((conflict) =>
        conflict.column("keyHash").doUpdateSet({
          count: sql`excluded.count + case when ${lapsed} then 0 else rate_counts.count end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_counts.resets_at end`,
        }),
      )
      .returning(["count", "resetsAt"])
      .executeTakeFirstOrThrow(),
  );
}

export function tooMany({ most, of }: RateLimit, resetsAt: string, now: string): AppError {
  const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - Date.parse(now)) / 1000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const [count, unit] = minutes > 120 ? [Math.ceil(minutes / 60), "hour"] : [minutes, "minute"];
  const reason = of ? `The limit of ${most.toLocaleString("en")} ${of} is reached.` : "Too many tries.";
  return new AppError(
    "rate_limited",
    `${reason} Wait ${count} ${unit}${count === 1 ? "" : "s"} and try again.`,
    {
      retryAfterSeconds,
    },
  );
}

export async function pruneRateCounts({ database, clock }: Services): Promise<void> {
  await database.privilegedQuery((db) =>
    db.deleteFrom("rateCounts").where("resetsAt", "<", clock.now()).execute(),
  );
}
