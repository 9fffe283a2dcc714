import { sql } from "kysely";
import { erasureOf } from "../../core/hints.ts";
import type { Services } from "../../core/services.ts";

/** Every table cascades from `users`, and the account's key goes with that row. */
export function eraseAccount({ database }: Services, userId: string): Promise<void> {
  return database.privileged(async ({ db, notify }) => {
    // Waits for the account's writes that are under way.
    await sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(db);
    const user = await db
      .deleteFrom("users")
      .where("id", "=", userId)
      .returning("emailHash")
      .executeTakeFirst();
    if (user) await db.deleteFrom("signInLinks").where("emailHash", "=", user.emailHash).execute();
    const { rows } = await sql<{
      started: boolean;
    }>`select to_regclass('pgboss.job') is not null as started`.execute(db);
    if (rows[0]?.started) await sql`delete from pgboss.job where data->>'ownerId' = ${userId}`.execute(db);
    notify(erasureOf(userId));
  });
}
