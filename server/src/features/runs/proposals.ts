import { type Payload, SEND_EMAIL } from "@wiki/contract/approvals";
import { cutTo } from "@wiki/contract/fields";
import type { Proposal } from "@wiki/contract/receipts";
import type { Tx } from "../../core/transaction.ts";
import { currentState } from "../approvals/read.ts";

const LONGEST_GIST = 200;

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
    .select(["id", "action as text", "payload", currentState(tx).as("state"), "outcome"])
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
    ...actions.map(({ outcome, payload, ...action }) => ({
      ...action,
      about: gistOf(action.text, payload),
      kind: "action" as const,
      actedOn: outcome !== null,
    })),
  ];
}

function gistOf(action: string, payload: Payload): string {
  const values = action === SEND_EMAIL ? [payload.to, payload.subject] : Object.values(payload);
  const gist = values.filter((value) => typeof value !== "object").join(" · ");
  return cutTo(gist.replace(/\s+/g, " "), LONGEST_GIST);
}
