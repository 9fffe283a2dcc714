import { type AliasedRawBuilder, sql } from "kysely";
import type { Agent } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";

/** Selected along with a page, it puts that page on the receipts of the connection's open runs. */
export function noteFetch({ actor }: Tx<Agent>): AliasedRawBuilder<boolean, "noted"> {
  return sql<boolean>`note_fetch(documents.id, ${actor.connectionId})`.as("noted");
}
