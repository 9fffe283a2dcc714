import { diff3Merge, diffIndices } from "node-diff3";

// A line carries the breaks before it, so that adding a line at the end does not change the last one.
const LINES = /[\r\n]*[^\r\n]+|[\r\n]+/g;
// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const WORDS = /[\u3000-\u9fff]|[^\s\u3000-\u9fff]+|\s+/g;
/** Diffing costs up to one step for each pair of equal pieces. */
const MOST_PAIRS = 4_000_000;

type Sides = [mine: string[], base: string[], theirs: string[]];
interface Budget {
  pairs: number;
}

/** Both sides' changes to `base`, or null when they overlap or are too tangled to tell quickly. */
export function mergeText(base: string, mine: string, theirs: string): string | null {
  if (mine === base || mine === theirs) return theirs;
  if (theirs === base) return mine;
  const budget = { pairs: MOST_PAIRS };
  const lines = [mine, base, theirs].map((text) => split(`\n${text}`, LINES)) as Sides;
  const merged = mergePieces(lines, budget, (collision) => {
    const words = collision.map((side) => split(side.join(""), WORDS)) as Sides;
    return mergeNeighbours(collision) ?? mergePieces(words, budget, () => null);
  });
  return merged?.replace(/^\r?\n/, "") ?? null;
}

function split(text: string, pieces: RegExp): string[] {
  return text.match(pieces) ?? [];
}

function mergePieces(sides: Sides, budget: Budget, resolve: (sides: Sides) => string | null): string | null {
  const { before, middle, after } = trimShared(sides);
  budget.pairs -= countPairs(middle);
  if (budget.pairs < 0) return null;
  let merged = before;
  for (const { ok, conflict } of diff3Merge(...middle)) {
    const text = ok ? ok.join("") : resolve([conflict.a, conflict.o, conflict.b]);
    if (text === null) return null;
    merged += text;
  }
  return merged + after;
}

/** diff3 calls changes to neighbouring lines a collision, though they do not overlap. */
function mergeNeighbours([mine, base, theirs]: Sides): string | null {
  const changes = [...diffIndices(base, mine), ...diffIndices(base, theirs)]
    .map(({ buffer1: [from, length], buffer2Content }) => ({ from, to: from + length, buffer2Content }))
    .sort((a, b) => a.from - b.from || a.to - b.to);
  let merged = "";
  let reached = -1;
  let lastWasInsertion = false;
  for (const { from, to, buffer2Content } of changes) {
    if (from < reached || (to === reached && lastWasInsertion)) return null;
    merged += base.slice(Math.max(reached, 0), from).join("") + buffer2Content.join("");
    reached = to;
    lastWasInsertion = from === to;
  }
  return merged + base.slice(reached).join("");
}

function trimShared(sides: Sides): { before: string; middle: Sides; after: string } {
  const base = sides[1];
  const shortest = Math.min(...sides.map((side) => side.length));
  const shared = (index: number): boolean => sides.every((side) => side.at(index) === base.at(index));
  let head = 0;
  let tail = 0;
  while (head < shortest && shared(head)) head += 1;
  while (head + tail < shortest && shared(-1 - tail)) tail += 1;
  return {
    before: base.slice(0, head).join(""),
    middle: sides.map((side) => side.slice(head, side.length - tail)) as Sides,
    after: base.slice(base.length - tail).join(""),
  };
}

function countPairs([mine, base, theirs]: Sides): number {
  const counts = new Map<string, number>();
  for (const piece of base) counts.set(piece, (counts.get(piece) ?? 0) + 1);
  return [...mine, ...theirs].reduce((pairs, piece) => pairs + (counts.get(piece) ?? 0), 0);
}
