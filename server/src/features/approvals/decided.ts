import type { DecidedAction } from "@wiki/contract/tools/approvals";
import { sql } from "kysely";
import type { Agent } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";
import { currentOutcome, currentState } from "./read.ts";

/** Tells a connection once how each of its requests ended. An approval is repeated until it is claimed. */
export function decidedActions(tx: Tx<Agent>): Promise<DecidedAction[]> {
  const state = currentState(tx);
  const outcome = currentOutcome(tx);
  return tx.db
    .updateTable("outboundRequests")
    .set({ told: sql`${state} != 'approved' or outcome is not null` })
    .where("ownerId", "=", tx.userId)
    .where("connectionId", "=", tx.actor.connectionId)
    .where(sql<boolean>`not told and ${state} != 'pending' and ${outcome} is distinct from 'sending'`)
    .returning(["id", "action", state.as("state"), "reason", outcome.as("outcome"), "detail"])
    .execute();
}
