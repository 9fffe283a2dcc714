export interface Range {
  from: number;
  to: number;
}

export interface Replacement extends Range {
  insert: string;
}

export interface TextEdit extends Replacement {
  /** What is selected afterwards. */
  select: Range;
}

/** Works out an edit from the text and what is selected in it. */
export type Command = (text: string, selection: Range) => TextEdit | undefined;

export function replaced(text: string, { from, to, insert }: Replacement): string {
  return text.slice(0, from) + insert + text.slice(to);
}

/** The one replacement that turns `before` into `after`. */
export function difference(before: string, after: string): Replacement {
  const shortest = Math.min(before.length, after.length);
  let from = 0;
  let tail = 0;
  while (from < shortest && before[from] === after[from]) from += 1;
  while (from + tail < shortest && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail += 1;
  return { from, to: before.length - tail, insert: after.slice(from, after.length - tail) };
}

/** Editors work on text whose lines all end in LF. */
export function withPlainLineEnds(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

/** Carries an edit of the plain form back: old lines keep their ends, and new ones get the page's. */
export function withLineEndsOf(stored: string, edited: string): string {
  if (!stored.includes("\r")) return edited;
  const { from, to, insert } = difference(withPlainLineEnds(stored), edited);
  const advance = (start: number, steps: number): number => {
    let at = start;
    for (let taken = 0; taken < steps; taken++) at += stored[at] === "\r" && stored[at + 1] === "\n" ? 2 : 1;
    return at;
  };
  const start = advance(0, from);
  const lineEnd = /\r\n?|\n/.exec(stored)?.[0] ?? "\n";
  return replaced(stored, {
    from: start,
    to: advance(start, to - from),
    insert: insert.replaceAll("\n", lineEnd),
  });
}

export function lineStart(text: string, position: number): number {
  return position === 0 ? 0 : text.lastIndexOf("\n", position - 1) + 1;
}

export function lineEnd(text: string, position: number): number {
  const end = text.indexOf("\n", position);
  return end < 0 ? text.length : end;
}

/** Where a line begins, counting from 1. Past the last line it is the end of the text. */
export function positionOfLine(text: string, line: number): number {
  let position = 0;
  for (let passed = 1; passed < line && position <= text.length; passed++)
    position = lineEnd(text, position) + 1;
  return Math.min(position, text.length);
}

export function caret(position: number): Range {
  return { from: position, to: position };
}
