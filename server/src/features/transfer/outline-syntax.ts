import { parseBlocks } from "@wiki/contract/markdown/parser";

const NOTICE = /^:::(info|warning|tip|success) *$/;
const NOTICE_END = /^::: *$/;
const EMPTY_PARAGRAPH = /^ ?\\$/;
const MAY_HAVE_EITHER = /^(:::| ?\\$)/m;

/**
 * Turns Outline's notices into callouts, and the backslashes that stand for its empty paragraphs into blank lines.
 * Nothing marks a zip as Outline's, but each of its pages opens with its title.
 */
export function fromOutline(text: string): string {
  if (!text.startsWith("# ") || !MAY_HAVE_EITHER.test(text)) return text;
  const code = linesOfCode(text);
  const written: string[] = [];
  let notice: { type: string; at: number } | undefined;
  for (const [number, line] of text.split("\n").entries()) {
    const type = NOTICE.exec(line)?.[1];
    const opensBlock = !written.at(-1)?.trim() || notice?.at === written.length - 1;
    if (code.has(number)) written.push(line);
    else if (opensBlock && EMPTY_PARAGRAPH.test(line)) written.push("");
    else if (type) notice = { type, at: written.push(line) - 1 };
    else if (notice && NOTICE_END.test(line)) {
      // The blank line keeps what follows from continuing the quote.
      written.push(calloutOf(notice.type, written.splice(notice.at).slice(1)), "");
      notice = undefined;
    } else written.push(line);
  }
  return written.join("\n");
}

function calloutOf(type: string, lines: string[]): string {
  const body = lines.slice(0, lines.findLastIndex((line) => line.trim()) + 1);
  return [`[!${type}]`, ...body].map((line) => (line ? `> ${line}` : ">")).join("\n");
}

function linesOfCode(text: string): Set<number> {
  const numbers = new Set<number>();
  for (const { type, map } of parseBlocks(text, ({ type }) => type === "fence").tokens) {
    if (type === "fence" && map) for (let line = map[0]; line < map[1]; line++) numbers.add(line);
  }
  return numbers;
}
