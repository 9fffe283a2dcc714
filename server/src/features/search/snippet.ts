import { eachTerm } from "./terms.ts";

const LENGTH = 220;
const LEAD = 40;

/** The stretch of a page that holds the most of the matched terms. */
export function snippetOf(body: string, terms: readonly string[]): string {
  const wanted = new Set(terms);
  const recent: { term: string; at: number }[] = [];
  let best = { at: 0, count: 0 };
  // In slices, so that a long page is read only until a stretch has every term.
  for (let from = 0; from < body.length && best.count < wanted.size; from += 4 * LENGTH) {
    eachTerm(body.slice(from, from + 4 * LENGTH + LEAD), (term, offset) => {
      if (!wanted.has(term)) return;
      recent.push({ term, at: from + offset });
      while ((recent[0]?.at ?? 0) < from + offset - (LENGTH - 2 * LEAD)) recent.shift();
      const count = new Set(recent.map((match) => match.term)).size;
      if (count > best.count) best = { at: recent[0]?.at ?? 0, count };
    });
  }
  const lead = body.slice(Math.max(0, best.at - LEAD), best.at);
  const start = best.at <= LEAD ? 0 : best.at - lead.length + lead.search(/\s/) + 1;
  const passage = body
    .slice(start, start + LENGTH)
    .toWellFormed()
    .replace(/^\uFFFD|\uFFFD$/g, "");
  const plain = passage
    .replace(/^#{1,6} |\*\*|`+|\[\[|\]\]/gm, "")
    .replace(/\s+/g, " ")
    .trim();
  return `${start > 0 ? "…" : ""}${plain}${start + LENGTH < body.length ? "…" : ""}`;
}
