import { LRUCache } from "lru-cache";
import { stemmer } from "stemmer";
import { eng } from "stopword";

/** Raise it whenever `termsOf` changes, which makes stored snapshots useless. */
export const TERMS_FORMAT = 1;

const UNSPACED =
  "\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}";
const WORD = new RegExp(`([[${UNSPACED}]&&[\\p{L}\\p{M}]]+)|[[\\p{L}\\p{M}\\p{N}]--[${UNSPACED}]]+`, "gv");
const LETTERS_WITHOUT_MARKS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const LONGEST_TERM = 40;
const STOP_TERMS = new Set(eng.map((word) => stemmer(word)));
const stems = new LRUCache<string, string>({ max: 50_000 });

/** Calls `found` with each term and where it starts. Scripts without spaces give characters and their pairs. */
export function eachTerm(text: string, found: (term: string, at: number) => void): void {
  for (const { 0: word, 1: unspaced, index } of text.matchAll(WORD)) {
    if (!unspaced) {
      found(stemOf(word), index);
      continue;
    }
    const characters = [...word.normalize("NFKC")];
    for (const [at, character] of characters.entries()) {
      found(character, index + at);
      if (at > 0) found(characters[at - 1] + character, index + at - 1);
    }
  }
}

export function termsOf(text: string): string[] {
  const terms: string[] = [];
  eachTerm(text, (term) => terms.push(term));
  return terms;
}

/** Common English words are left out of a query, unless they are all that it has. */
export function queryTerms(query: string): string[] {
  const terms = [...new Set(termsOf(query))];
  const telling = terms.filter((term) => !STOP_TERMS.has(term));
  return telling.length > 0 ? telling : terms;
}

function stemOf(word: string): string {
  const known = stems.get(word);
  if (known !== undefined) return known;
  const plain = word
    .slice(0, LONGEST_TERM)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]/gu, "")
    .replace(/[ßæœøłđıς]/g, (letter) => LETTERS_WITHOUT_MARKS[letter] ?? letter);
  // Copied, because a slice would keep the whole page that it came from in memory.
  const stem = Buffer.from(stemmer(plain)).toString();
  if (word.length <= LONGEST_TERM) stems.set(Buffer.from(word).toString(), stem);
  return stem;
}
