import MiniSearch, { type Options, type SearchOptions } from "minisearch";
import { queryTerms, termsOf } from "./terms.ts";

const MOST_QUERY_TERMS = 64;
const MOST_GUESSED_TERMS = 8;
// Generous, because a typo also keeps a word from being stemmed.
const TYPO_SHARE = 0.34;

export interface Indexed {
  id: string;
  text: string;
}

export interface Match {
  id: string;
  score: number;
  /** The record's terms that matched. */
  terms: string[];
}

export type TextIndex = MiniSearch<Indexed>;

export const INDEX_OPTIONS: Options<Indexed> = {
  fields: ["text"],
  tokenize: termsOf,
  processTerm: (term) => term,
};

export function newTextIndex(): TextIndex {
  return new MiniSearch(INDEX_OPTIONS);
}

/** Ranks by plain BM25, where any word may match. `loosely` also takes typos and unfinished words. */
export function rank(
  index: TextIndex,
  query: string,
  { loosely = false, admits }: { loosely?: boolean; admits?: (id: string) => boolean } = {},
): Match[] {
  const terms = queryTerms(query).slice(0, loosely ? MOST_GUESSED_TERMS : MOST_QUERY_TERMS);
  const options: SearchOptions = {
    tokenize: () => terms,
    bm25: { k: 1.2, b: 0.75, d: 0 },
    prefix: loosely && ((term) => term.length > 1),
    fuzzy: loosely && ((term) => term.length > 3 && TYPO_SHARE),
    maxFuzzy: 3,
    ...(admits && { boostDocument: (id) => Number(admits(id)) }),
  };
  return (
    index
      .search(query, options)
      // MiniSearch multiplies by the number of matched terms, which ranks questions worse.
      .map(({ id, score, terms, queryTerms }) => ({ id, terms, score: score / queryTerms.length }))
      .sort((a, b) => b.score - a.score)
  );
}
