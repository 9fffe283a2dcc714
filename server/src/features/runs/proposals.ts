import type { Proposal } from "@wiki/contract/receipts";
import type { Tx } from "../../core/transaction.ts";
import { currentState } from "../approvals/read.ts";

/** `actedOn`: an approved action that was sent or claimed. */
export async function proposalsOf(tx: Tx, runId: string): Promise<(Proposal & { actedOn?: boolean })[]> {
  const memories = await tx.db
    .selectFrom("memories")
    .select(["id", "text", "state"])
    .where("ownerId", "=", tx.userId)
    .where("sourceRunId", "=", runId)
    .orderBy("id")
    .execute();
  const suggestions = await tx.db
    .selectFrom("suggestions")
    .select(["id", "patch", "state"])
    .where("ownerId", "=", tx.userId)
    .where("runId", "=", runId)
    .orderBy("id")
    .execute();
  const actions = await tx.db
    .selectFrom("outboundRequests")
    .select(["id", "action as text", currentState(tx).as("state"), "outcome"])
    .where("ownerId", "=", tx.userId)
    .where("runId", "=", runId)
    .orderBy("id")
    .execute();
  return [
    ...memories.map((memory) => ({ ...memory, kind: "memory" as const })),
    ...suggestions.map(({ patch, ...suggestion }) => ({
      ...suggestion,
      text: patch.reason,
      kind: "suggestion" as const,
    })),
    ...actions.map(({ outcome, ...action }) => ({
      ...action,
      kind: "action" as const,
      actedOn: outcome !== null,
    })),
  ];
}
