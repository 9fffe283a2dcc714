import type { User } from "@wiki/contract/auth";
import { sql } from "kysely";
import type { Person } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";

export async function readUser(tx: Tx<Person>): Promise<User> {
  const { forwardName, ...user } = await tx.db
    .selectFrom("users")
    .select([
      "id",
      "email",
      "createdAt",
      "guest",
      "forwardName",
      sql<boolean>`password_hash is not null`.as("hasPassword"),
    ])
    .where("id", "=", tx.userId)
    .executeTakeFirstOrThrow();
  return { ...user, forwardAddress: `${forwardName}@${tx.services.settings.inboundDomain}` };
}
