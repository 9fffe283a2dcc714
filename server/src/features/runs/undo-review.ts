import type { Proposal } from "@wiki/contract/receipts";
import type { Tx } from "../../core/transaction.ts";
import { updateRequest } from "../approvals/write.ts";
import { proposalsOf } from "./proposals.ts";
import type { Reversal } from "./reversal.ts";

export async function reverseProposals(tx: Tx, runId: string): Promise<Reversal[]> {
  return (await proposalsOf(tx, runId)).map(({ state, actedOn, ...item }): Reversal => {
    if (actedOn) return { item, left: ["acted_on"] };
    if (state === "kept" || state === "accepted") return { item, left: ["accepted"] };
    const isLive = state === "pending" || state === "approved";
    return {
      item,
      left: [],
      step: isLive ? { effect: "withdrawn", apply: () => withdraw(tx, item) } : undefined,
    };
  });
}

/** A memory or suggestion is deleted and not discarded, so a better run may propose it again. */
async function withdraw(tx: Tx, { id, kind }: Pick<Proposal, "id" | "kind">): Promise<void> {
  if (kind === "action") {
    const reason = tx.seal("The run that asked for this was undone.");
    return updateRequest(tx, id, { state: "denied", reason, decidedAt: tx.now, told: false });
  }
  const table = kind === "memory" ? "memories" : "suggestions";
  await tx.db.deleteFrom(table).where("ownerId", "=", tx.userId).where("id", "=", id).execute();
  tx.hint(table);
}

export async function reverseAnswers(tx: Tx, runId: string): Promise<Reversal[]> {
  const comments = await tx.db
    .selectFrom("comments")
    .select(["id", "documentId", "body"])
    .where("ownerId", "=", tx.userId)
    .where("handledByRunId", "=", runId)
    .orderBy("id")
    .execute();
  return comments.map(({ id, documentId, body }) => ({
    item: { id, kind: "comment", text: body },
    left: [],
    step: { effect: "reopened", apply: () => reopen(tx, id, documentId) },
  }));
}

async function reopen(tx: Tx, id: string, documentId: string): Promise<void> {
  await tx.db
    .updateTable("comments")
    .set({ state: "open", handledByRunId: null, outcome: null, reply: null, instructedAt: tx.now })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .execute();
  tx.hint("comments", documentId);
}
