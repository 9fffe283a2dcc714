import type { MemoryKind } from "@wiki/contract/memories";
import type { Agent } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";
import { rank } from "../search/rank.ts";
import { type KeptMemory, keptMemories } from "./kept.ts";

const BUDGET_CHARACTERS = 24_000;
const MOST_RANKED = 1000;

/** All kept memories while they fit; beyond that the pinned, then the most relevant to `topic`, then the newest. */
export async function memoriesForRun(
  tx: Tx<Agent>,
  topic: () => Promise<string>,
): Promise<{ memories: { id: string; kind: MemoryKind; text: string }[]; leftOut: number }> {
  if (!tx.actor.readsMemories) return { memories: [], leftOut: 0 };
  const kept = await keptMemories(tx);
  const all = kept.newestFirst;
  const allFit = all.reduce((sum, { length }) => sum + length, 0) <= BUDGET_CHARACTERS;
  const ranked = allFit ? [] : rank(kept.index, await topic(), { limit: MOST_RANKED }).ids;
  const relevant = ranked.map((id) => kept.byId.get(id));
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
