import type { Blocks } from "@wiki/contract/markdown/parser";

const CODE_LINES_A_ROW = 30;
const TABLE_LINES_A_ROW = 15;
const CHARACTERS_A_ROW = 4000;
const CHARACTERS_AN_ID = 40;
const DEEPEST_SHOWN = 8;

/** What a row stands inside. A list item's marker shows on its first row only. */
export type Frame = { kind: "quote"; callout?: string } | { kind: "item"; marker: string };

export interface Table {
  align: string[];
  /** The longest text of each column, so that all rows of a table agree on widths. */
  longest: number[];
}

type Content =
  | { kind: "text" | "callout" | "property"; text: string }
  | { kind: "heading"; text: string; level: number }
  | { kind: "code"; text: string; first: boolean; last: boolean }
  | { kind: "table"; table: Table; lines: { line: number; cells: string[]; isHead: boolean }[] }
  | { kind: "rule" };

/** One entry of the reader's list. `line` counts from 1, and `joined` rows have no gap above them. */
export type Row = Content & { id: string; line: number; frames: Frame[]; joined: boolean };

/** Flattens a page so that no row is large, however the page nests: only visible rows get drawn. */
export function toRows({ frontMatter, tokens }: Blocks): Row[] {
  const rows: Row[] = [];
  const frames: Frame[] = [];
  let table: Extract<Content, { kind: "table" }> | undefined;
  let line = 1;
  /** By token level. Markdown counts a list on from its first number, whatever the later items say. */
  const nextNumber: number[] = [];

  const seen = new Map<string, number>();

  /** From the row's own words, so that it keeps its place on screen when an edit adds rows above it. */
  function idOf(content: Content): string {
    const words = "text" in content ? content.text.slice(0, CHARACTERS_AN_ID) : content.kind;
    const count = (seen.get(words) ?? 0) + 1;
    seen.set(words, count);
    return `${count} ${words}`;
  }

  function add(content: Content, at: number, joined: boolean): void {
    rows.push({
      ...content,
      id: idOf(content),
      line: at,
      frames: frames.slice(-DEEPEST_SHOWN),
      joined,
    });
    frames.forEach((frame, depth) => {
      if (frame.kind === "item" && frame.marker) frames[depth] = { kind: "item", marker: "" };
    });
  }

  function addInParts(content: Extract<Content, { text: string }>, at: number, joined: boolean): void {
    for (const { text, offset, first } of split(content.text, Number.POSITIVE_INFINITY))
      add({ ...content, text }, at + offset, joined || !first);
  }

  function addParagraph(source: string, tight: boolean, opensQuote: boolean): void {
    let text = source;
    const frame = frames.at(-1);
    const task = frame?.kind === "item" && frame.marker ? /^\[([ xX])\](\s|$)/.exec(text) : null;
    const callout = opensQuote ? /^\[!([\w-]+)\][+-]?[ \t]*(.*)\n?/.exec(text) : null;
    if (task) frames[frames.length - 1] = { kind: "item", marker: task[1] === " " ? "[ ]" : "[x]" };
    text = text.slice((task ?? callout)?.[0].length ?? 0);
    if (callout) {
      const [, type = "", title] = callout;
      frames[frames.length - 1] = { kind: "quote", callout: type.toLowerCase() };
      addInParts(
        { kind: "callout", text: title || type.charAt(0).toUpperCase() + type.slice(1).toLowerCase() },
        line++,
        false,
      );
      if (!text) return;
    }
    const joined =
      Boolean(callout) || (tight && Boolean(rows.at(-1)?.frames.some(({ kind }) => kind === "item")));
    addInParts({ kind: "text", text }, line, joined);
  }

  for (const [index, text] of frontMatter.entries())
    addInParts({ kind: "property", text }, index + 2, index > 0);
  for (const [index, token] of tokens.entries()) {
    const opener = tokens[index - 1];
    if (token.map) line = token.map[0] + 1;
    switch (token.type) {
      case "blockquote_open":
        frames.push({ kind: "quote" });
        break;
      case "list_item_open": {
        const number = opener?.nesting === 1 ? Number(token.info) : (nextNumber[token.level] ?? 0);
        nextNumber[token.level] = number + 1;
        frames.push({ kind: "item", marker: token.info ? `${number}.` : "•" });
        break;
      }
      case "list_item_close":
      case "blockquote_close":
        if (opener?.nesting === 1) add({ kind: "text", text: "" }, line, true);
        frames.pop();
        break;
      case "hr":
        add({ kind: "rule" }, line, false);
        break;
      case "fence":
      case "code_block": {
        const parts = split(token.content.replace(/\n$/, ""), CODE_LINES_A_ROW);
        for (const part of parts) {
          const at = line + part.offset + Number(token.type === "fence");
          add(
            { kind: "code", text: part.text, first: part.first, last: part === parts.at(-1) },
            at,
            !part.first,
          );
        }
        break;
      }
      case "tr_open": {
        const isHead = opener?.type === "thead_open";
        if (isHead || !table || table.lines.length >= TABLE_LINES_A_ROW) {
          table = {
            kind: "table",
            table: !isHead && table ? table.table : { align: [], longest: [] },
            lines: [],
          };
          add(table, line, !isHead);
        }
        table.lines.push({ line, cells: [], isHead });
        break;
      }
      case "inline":
        if (opener?.type === "heading_open")
          addInParts(
            { kind: "heading", text: token.content, level: Number(opener.tag.slice(1)) },
            line,
            false,
          );
        else if (opener?.type === "paragraph_open")
          addParagraph(token.content, opener.hidden, tokens[index - 2]?.type === "blockquote_open");
        else if (table) {
          const column = (table.lines.at(-1)?.cells.push(token.content) ?? 1) - 1;
          table.table.align[column] = String(opener?.attrGet("style") ?? "").replace("text-align:", "");
          table.table.longest[column] = Math.max(table.table.longest[column] ?? 0, token.content.length);
        }
    }
  }
  return rows;
}

/** Cuts long text at line ends where it can, and else at spaces. `offset` counts the lines before a part. */
function split(text: string, mostLines: number): { text: string; offset: number; first: boolean }[] {
  const parts: ReturnType<typeof split> = [];
  let [start, offset] = [0, 0];
  do {
    const lines = text.slice(start, start + CHARACTERS_A_ROW).split("\n");
    const reachesEnd = start + CHARACTERS_A_ROW >= text.length;
    let part = lines
      .slice(0, Math.min(mostLines, reachesEnd ? lines.length : Math.max(1, lines.length - 1)))
      .join("\n");
    if (!reachesEnd && lines.length === 1)
      part = part.slice(0, part.lastIndexOf(" ") + 1) || part.replace(/[\ud800-\udbff]$/, "");
    parts.push({ text: part, offset, first: start === 0 });
    start += part.length;
    const endsLine = text[start] === "\n";
    offset += part.split("\n").length - 1 + Number(endsLine);
    start += Number(endsLine);
  } while (start < text.length);
  return parts;
}
