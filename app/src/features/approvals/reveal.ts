import type { Payload } from "@wiki/contract/approvals";

export interface Stretch {
  text: string;
  /** The text names characters that would not show, or would reorder their neighbours. */
  hidden: boolean;
}

// Line ends, tabs and the joiners inside an emoji are matched first, so that they pass as ordinary.
const ORDINARY_OR_HIDDEN =
  /\r?\n|\t|\p{Extended_Pictographic}\p{Emoji_Modifier}?\uFE0F?(?:\u200D(?=\p{Extended_Pictographic}))?|([\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800])/gu;

/** Spells out whatever could make a text look different from what it is. */
export function reveal(text: string): Stretch[] {
  const stretches: Stretch[] = [];
  let shownTo = 0;
  for (const { 1: hidden, index } of text.matchAll(ORDINARY_OR_HIDDEN)) {
    if (!hidden) continue;
    if (index > shownTo) stretches.push({ text: text.slice(shownTo, index), hidden: false });
    const code = `[U+${hidden.codePointAt(0)?.toString(16).toUpperCase().padStart(4, "0")}]`;
    const last = stretches.at(-1);
    if (last?.hidden) last.text += code;
    else stretches.push({ text: code, hidden: true });
    shownTo = index + hidden.length;
  }
  return shownTo < text.length ? [...stretches, { text: text.slice(shownTo), hidden: false }] : stretches;
}

export function revealAsText(text: string): string {
  return reveal(text)
    .map((stretch) => stretch.text)
    .join("");
}

export interface Field {
  name: string;
  value: string;
}

/** Every value of a payload with its path, so that nothing is folded away. */
export function fieldsOf(payload: Payload, path: readonly string[] = []): Field[] {
  return Object.entries(payload).flatMap(([key, value]) => {
    const here = [...path, Array.isArray(payload) ? String(Number(key) + 1) : key];
    if (value && typeof value === "object" && Object.keys(value).length > 0)
      return fieldsOf(value as Payload, here);
    return {
      name: here.join(" › "),
      value: typeof value === "string" && value ? value : JSON.stringify(value),
    };
  });
}
