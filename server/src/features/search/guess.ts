import { distance } from "fastest-levenshtein";

// Generous, because a typo also keeps a word from being stemmed.
const TYPO_SHARE = 0.34;
const MOST_EDITS = 3;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_INNER_PART = 5;

/** The known terms that the asked ones may have meant, each with a weight of at most 1. */
export function guessesFor(asked: readonly string[], known: Iterable<string>): Map<string, number> {
  const guesses = new Map<string, number>();
  for (const term of known) {
    let weight = 0;
    for (const typed of asked) weight = Math.max(weight, likeness(typed, term));
    if (weight > 0) guesses.set(term, weight);
  }
  return guesses;
}

function likeness(typed: string, term: string): number {
  // An unfinished word, or one part of a compound such as "Krankenversicherung".
  const isPart =
    typed.length >= SHORTEST_INNER_PART ? term.includes(typed) : typed.length > 1 && term.startsWith(typed);
  if (isPart) return 0.5 + typed.length / term.length / 2;
  const allowed = Math.min(MOST_EDITS, Math.round(typed.length * TYPO_SHARE));
  if (typed.length < SHORTEST_WITH_TYPO || Math.abs(typed.length - term.length) > allowed) return 0;
  const edits = distance(typed, term);
  if (edits === 2 && isSwapped(typed, term)) return 0.5;
  return edits <= allowed ? 0.5 ** edits : 0;
}

/** Two neighbouring letters in the wrong order are one slip, though they take two edits. */
function isSwapped(typed: string, term: string): boolean {
  let at = 0;
  while (typed[at] === term[at]) at++;
  return typed === `${term.slice(0, at)}${term[at + 1]}${term[at]}${term.slice(at + 2)}`;
}
