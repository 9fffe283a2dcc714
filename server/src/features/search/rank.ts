import { guessesFor } from "./guess.ts";
import { queryTerms } from "./terms.ts";
import type { TextIndex } from "./text-index.ts";

// BM25's customary constants.
const K1 = 1.2;
const B = 0.75;
const MOST_TERMS = 300;
const MOST_GUESSED_TERMS = 8;

interface RankOptions {
  limit: number;
  /** Takes typos and parts of words too. */
  loosely?: boolean;
  admits?(group: string): boolean;
}

export interface Ranking {
  ids: string[];
  /** The index's terms that matched. */
  terms: Set<string>;
}

/**
 * Ranks by BM25, where any word may match. Every statistic is taken over the admitted groups alone,
 * so not even the order of the hits depends on the others.
 */
export function rank(index: TextIndex, query: string, { limit, loosely, admits }: RankOptions): Ranking {
  const { postings, groups, groupOf, lengths } = index;
  const admitted = groups.map(({ name }, number) => number > 0 && (admits?.(name) ?? true));
  const searched = groups.filter((_, number) => admitted[number]);
  const records = searched.reduce((sum, group) => sum + group.records, 0);
  const averageLength = searched.reduce((sum, group) => sum + group.terms, 0) / records;

  const asked = queryTerms(query).slice(0, loosely ? MOST_GUESSED_TERMS : MOST_TERMS);
  const weighted = loosely ? guessesFor(asked, postings.terms()) : new Map(asked.map((term) => [term, 1]));
  const scores = new Float64Array(groupOf.length);
  const terms = new Set<string>();
  const slots = new Uint32Array(groupOf.length);
  const counts = new Uint8Array(groupOf.length);
  for (const [term, weight] of weighted) {
    let holders = 0;
    postings.each(term, (slot, count) => {
      if (!admitted[groupOf[slot] as number]) return;
      slots[holders] = slot;
      counts[holders++] = count;
    });
    if (holders > 0) terms.add(term);
    const rarity = weight * Math.log(1 + (records - holders + 0.5) / (holders + 0.5));
    for (let at = 0; at < holders; at++) {
      const slot = slots[at] as number;
      const count = counts[at] as number;
      const damping = K1 * (1 - B + (B * (lengths[slot] as number)) / averageLength);
      scores[slot] = (scores[slot] as number) + (rarity * count) / (count + damping);
    }
  }
  return { ids: best(scores, limit).map((slot) => index.ids[slot] as string), terms };
}

/** The slots with the highest scores; of equals, the one written last comes first. */
function best(scores: Float64Array, limit: number): number[] {
  const byScore = (a: number, b: number): number => (scores[b] as number) - (scores[a] as number) || b - a;
  const top: number[] = [];
  let floor = 0;
  for (let slot = scores.length - 1; slot >= 0; slot--) {
    if ((scores[slot] as number) <= floor || top.push(slot) < 2 * limit) continue;
    top.sort(byScore).length = limit;
    floor = scores[top.at(-1) as number] as number;
  }
  return top.sort(byScore).slice(0, limit);
}
