import { diffArrays, diffWordsWithSpace } from "diff";

const CONTEXT_LINES = 2;
const GIVE_UP_MS = 300;
const LONGEST_FOR_WORDS = 4000;

export type DiffLine =
  | { kind: "gap"; count: number }
  | { kind: "same" | "added" | "removed"; parts: { text: string; changed: boolean }[] };

/** The changed lines with a little context. Lines that replace one another mark their changed words. */
export function diffLines(before: string, after: string): DiffLine[] {
  const [from, to] = [before, after].map((text) =>
    text === "" ? [] : text.replace(/\r?\n$/, "").split(/\r?\n/),
  ) as [string[], string[]];
  const changes = diffArrays(from, to, { timeout: GIVE_UP_MS }) ?? [
    { value: from, removed: true, added: false },
    { value: to, removed: false, added: true },
  ];
  return changes.flatMap(({ value, added, removed }, index): DiffLine[] => {
    if (!added && !removed) return context(value, index > 0, index < changes.length - 1);
    const other = changes[added ? index - 1 : index + 1];
    const counterparts =
      other && (other.added || other.removed) && other.value.length === value.length ? other.value : [];
    return value.map((line, at) => ({
      kind: added ? "added" : "removed",
      parts: markWords(line, counterparts[at]),
    }));
  });
}

function context(lines: string[], afterChange: boolean, beforeChange: boolean): DiffLine[] {
  const same = (text: string): DiffLine => ({ kind: "same", parts: [{ text, changed: false }] });
  const head = afterChange ? CONTEXT_LINES : 0;
  const tail = beforeChange ? CONTEXT_LINES : 0;
  const count = lines.length - head - tail;
  if (count <= 1) return lines.map(same);
  return [
    ...lines.slice(0, head).map(same),
    { kind: "gap", count },
    ...lines.slice(lines.length - tail).map(same),
  ];
}

function markWords(line: string, counterpart: string | undefined): { text: string; changed: boolean }[] {
  const comparable = counterpart !== undefined && line.length + counterpart.length < LONGEST_FOR_WORDS;
  const words = comparable ? diffWordsWithSpace(counterpart, line, { maxEditLength: 60 }) : undefined;
  if (!words) return [{ text: line, changed: false }];
  return words.filter((word) => !word.removed).map((word) => ({ text: word.value, changed: word.added }));
}
