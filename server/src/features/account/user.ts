import type { User } from "@wiki/contract/auth";
import { sql } from "kysely";
import type { Person } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";

export function readUser(tx: Tx<Person>): Promise<User> {
  return tx.db
    .selectFrom("users")
    .select(["id", "email", "createdAt", "guest", sql<boolean>`password_hash is not null`.as("hasPassword")])
    .where("id", "=", tx.userId)
    .executeTakeFirstOrThrow();
}
