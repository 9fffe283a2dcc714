import type { MemoryKind } from "@wiki/contract/memories";
import type { Agent } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";
import { rank } from "../search/text-index.ts";
import { type KeptMemory, keptMemories } from "./kept.ts";

const BUDGET_CHARACTERS = 24_000;

/** All kept memories while they fit; beyond that the pinned, then the most relevant to `topic`, then the newest. */
export async function memoriesForRun(
  tx: Tx<Agent>,
  topic: () => Promise<string>,
): Promise<{ memories: { id: string; kind: MemoryKind; text: string }[]; leftOut: number }> {
  if (!tx.actor.readsMemories) return { memories: [], leftOut: 0 };
  const { byId, index } = await keptMemories(tx);
  const all = [...byId.values()];
  const allFit = all.reduce((sum, { length }) => sum + length, 0) <= BUDGET_CHARACTERS;
  const relevant = allFit ? [] : rank(index, await topic()).map(({ id }) => byId.get(id));
  const chosen = new Set<KeptMemory>();
  let room = BUDGET_CHARACTERS;
  for (const memory of [...all.filter(({ pinned }) => pinned), ...relevant, ...all]) {
    if (!memory || memory.length > room || chosen.has(memory)) continue;
    chosen.add(memory);
    room -= memory.length;
  }
  return {
    memories: [...chosen].map(({ id, kind, text }) => ({ id, kind, text })),
    leftOut: all.length - chosen.size,
  };
}
