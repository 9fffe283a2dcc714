import { AppError } from "../../core/errors.ts";
import { badCursor } from "../../core/paging.ts";

/** Clients cut a result off at 25,000 tokens, and MCP carries the text twice. */
const TOKENS_IN_A_PART = 11_000;

/** The part of a text that starts at `cursor`. Parts end at a line's end where they can, and join exactly. */
export function partOf(
  text: string,
  version: number,
  cursor: string | undefined,
): { text: string; next_cursor?: string } {
  const start = cursor ? startOf(cursor, text, version) : 0;
  let end = start;
  for (let tokens = 0; end < text.length && tokens < TOKENS_IN_A_PART; ) {
    const code = text.codePointAt(end) ?? 0;
    tokens += tokensIn(code);
    end += code > 0xffff ? 2 : 1;
  }
  if (end === text.length) return { text: text.slice(start) };
  const lineEnd = text.lastIndexOf("\n", end - 1) + 1;
  if (lineEnd > (start + end) / 2) end = lineEnd;
  return { text: text.slice(start, end), next_cursor: `${version}-${end}` };
}

function startOf(cursor: string, text: string, version: number): number {
  const [, readAt, offset] = /^(\d+)-(\d+)$/.exec(cursor) ?? [];
  if (readAt && Number(readAt) !== version) {
    throw new AppError("conflict", "The page changed between parts. Fetch it again without a cursor.");
  }
  if (Number(offset) <= text.length) return Number(offset);
  throw badCursor();
}

/** An estimate on the high side, for a character inside JSON: tokenizers differ, and prose is the cheapest text. */
function tokensIn(code: number): number {
  if (code === 0x20 || (code >= 0x61 && code <= 0x7a)) return 0.45;
  if (code === 0x0a || code === 0x09 || code === 0x0d || code === 0x22 || code === 0x5c) return 2;
  if (code < 0x20) return 6;
  if (code < 0x80) return 1;
  return code < 0x800 ? 1.5 : code <= 0xffff ? 3 : 4;
}
