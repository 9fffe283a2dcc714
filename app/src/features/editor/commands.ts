import { type Command, caret, lineEnd, lineStart } from "./text-edits.ts";

const LINE_MARK = /^(\s*)(#{1,6} |[-*+] \[[ xX]\] |[-*+] |\d+[.)] |> )?/;

/** Puts marks around the selection, or takes them away when they are there. */
export function wrap(open: string, close = open): Command {
  return (text, { from, to }) => {
    const selected = text.slice(from, to);
    const start = from - open.length;
    if (start >= 0 && text.startsWith(open, start) && text.startsWith(close, to))
      return {
        from: start,
        to: to + close.length,
        insert: selected,
        select: { from: start, to: to - open.length },
      };
    // Emphasis that ends in a space is not emphasis.
    const inner = selected.trimEnd();
    const select = { from: from + open.length, to: from + open.length + inner.length };
    return { from, to: from + inner.length, insert: open + inner + close, select };
  };
}

/** Starts each selected line with a mark, or takes it away when they all have it. */
export function markLines(mark: string): Command {
  return (text, selection) => {
    const from = lineStart(text, selection.from);
    const to = lineEnd(text, Math.max(selection.from, selection.to - 1));
    const lines = text.slice(from, to).split("\n");
    const wanted = lines.every((line) => LINE_MARK.exec(line)?.[2] === mark) ? "" : mark;
    const insert = lines.map((line) => line.replace(LINE_MARK, `$1${wanted}`)).join("\n");
    const end = from + insert.length;
    return { from, to, insert, select: lines.length > 1 ? { from, to: end } : caret(end) };
  };
}

/** Enter in a list or quote starts the next item, and on an empty item ends the list. */
export const continueList: Command = (text, { from, to }) => {
  const start = lineStart(text, from);
  const [lead = "", indent, mark] = LINE_MARK.exec(text.slice(start, from)) ?? [];
  if (!mark || mark.startsWith("#")) return undefined;
  if (start + lead.length === lineEnd(text, from))
    return { from: start, to, insert: "", select: caret(start) };
  const next = mark.replace(/\[[xX]\]/, "[ ]").replace(/\d+/, (number) => String(Number(number) + 1));
  const insert = `\n${indent}${next}`;
  return { from, to, insert, select: caret(from + insert.length) };
};

/** What has been typed since an open `[[`, if the cursor is in one. */
export function linkBeingTyped(textBeforeCursor: string): string | undefined {
  return /(?:^|[^!])\[\[([^[\]|#\n]{0,100})$/.exec(textBeforeCursor.slice(-110))?.[1];
}

export function completeLink(target: string): Command {
  return (text, { to }) => {
    const from = to - (linkBeingTyped(text.slice(0, to))?.length ?? 0);
    const insert = `${target}]]`;
    return { from, to: text.startsWith("]]", to) ? to + 2 : to, insert, select: caret(from + insert.length) };
  };
}
