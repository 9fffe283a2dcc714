import type { MemoryKind } from "@wiki/contract/memories";
import type { Agent } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";

export async function memoriesForRun(
  tx: Tx<Agent>,
): Promise<{ id: string; kind: MemoryKind; text: string }[]> {
  if (!tx.actor.readsMemories) return [];
  return tx.db
    .selectFrom("memories")
    .select(["id", "kind", "text"])
    .where("ownerId", "=", tx.userId)
    .where("state", "=", "kept")
    .orderBy("id")
    .execute();
}
