import { eachTerm, firstLettersOf } from "./terms.ts";

const LENGTH = 220;
const LEAD = 40;
const SLICE = 500;

/** The stretch of a page that holds the most of the matched terms. */
export function snippetOf(body: string, wanted: ReadonlySet<string>): string {
  const lastSeen = new Map<string, number>();
  const mayBegin = firstLettersOf(wanted);
  let best = { at: 0, count: 0 };
  // In slices, so that a long page is read only until a stretch has every term.
  for (let from = 0; from < body.length && best.count < wanted.size; ) {
    const to = from + SLICE + Math.max(0, body.slice(from + SLICE, from + 2 * SLICE).search(/[\s。]/));
    eachTerm(
      body.slice(from, to),
      (term, offset) => {
        if (!wanted.has(term)) return;
        const at = from + offset;
        lastSeen.set(term, at);
        for (const [seen, place] of lastSeen) if (place < at - (LENGTH - 2 * LEAD)) lastSeen.delete(seen);
        if (lastSeen.size > best.count) best = { at: Math.min(...lastSeen.values()), count: lastSeen.size };
      },
      mayBegin,
    );
    from = to;
  }
  const lead = body.slice(Math.max(0, best.at - LEAD), best.at);
  const start = best.at <= LEAD ? 0 : best.at - lead.length + lead.search(/\s/) + 1;
  const passage = body
    .slice(start, start + LENGTH)
    .toWellFormed()
    .replace(/^\uFFFD|\uFFFD$/g, "");
  const plain = passage
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, "$1")
    .replace(/^#{1,6} |^ *(?:[-*>] )+(?:\[[ x]\] )?|\*\*|`+|\[\[|\]\]/gm, "")
    // Rules, callouts' types and escapes. A table keeps the bars between its cells.
    .replace(/^[-|: ]{3,}$|\[![\w-]+\][+-]?|^\| |\\(?=[\\`*_[\]<>#|~&])/gm, "")
    .replace(/\s+/g, " ")
    .trim();
  return `${start > 0 ? "…" : ""}${plain}${start + LENGTH < body.length ? "…" : ""}`;
}

/** Where the matched terms are in a snippet, as stretches that do not overlap. */
export function marksIn(snippet: string, terms: ReadonlySet<string>): [from: number, to: number][] {
  const marks: [number, number][] = [];
  eachTerm(snippet, (term, from, to) => {
    if (!terms.has(term)) return;
    const last = marks.at(-1);
    if (last && from <= last[1]) last[1] = to;
    else marks.push([from, to]);
  });
  return marks;
}
