import { normalized } from "@wiki/contract/fields";
import { stemmer } from "stemmer";
import { eng } from "stopword";

const UNSPACED_LETTER =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}ーｰﾞﾟ]/u;
const [GAP, LETTER, UNSPACED, MARK] = [1, 2, 3, 4];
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
const MOST_STEMS = 100_000;
const stems = new Map<string, string>();
/** Filled in as characters are met: a look-up is far quicker than a Unicode pattern. */
const classes = new Uint8Array(0x110000);

type Found = (term: string, from: number, to: number) => void;

/** Calls `found` with each term and its place. A change here needs a new snapshot `FORMAT`. */
export function eachTerm(text: string, found: Found, mayBegin?: (code: number) => boolean): void {
  let from = 0;
  let current = GAP;
  for (let at = 0; at <= text.length; at++) {
    const code = text.codePointAt(at) ?? 0;
    const next = classes[code] || classify(code);
    if (next !== current && next !== MARK) {
      if (current === LETTER && (mayBegin?.(text.charCodeAt(from)) ?? true))
        found(stemOf(text.slice(from, at)), from, at);
      if (current === UNSPACED) eachCharacterAndPair(text.slice(from, at), from, found);
      from = at;
      current = next;
    }
    if (code > 0xffff) at++;
  }
}

/** For `eachTerm`: rules out, by their first letter alone, most words that cannot be one of these terms. */
export function firstLettersOf(terms: Iterable<string>): (code: number) => boolean {
  const possible = new Uint8Array(128);
  for (const term of terms)
    for (const letter of [term, term.toUpperCase()]) possible[letter.charCodeAt(0)] = 1;
  return (code) => possible[code] !== 0;
}

function classify(code: number): number {
  const character = String.fromCodePoint(code);
  if (/\p{M}/u.test(character)) classes[code] = MARK;
  else if (!/[\p{L}\p{N}]/u.test(character)) classes[code] = GAP;
  else classes[code] = UNSPACED_LETTER.test(character) ? UNSPACED : LETTER;
  return classes[code];
}

/** For scripts without spaces, where a word's ends cannot be seen. */
function eachCharacterAndPair(run: string, start: number, found: Found): void {
  let at = start;
  let previous = "";
  for (const character of normalized(run, "NFKC")) {
    const end = at + character.length;
    if (previous) found(previous + character, at - previous.length, end);
    found(character, at, end);
    previous = character;
    at = end;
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
  const plain = normalized(word, "NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]/gu, "")
    .slice(0, LONGEST_TERM)
    .replace(/[ßæœøłđıς]/g, (letter) => LETTERS_WITHOUT_MARKS[letter] ?? letter);
  // Copied, because a slice would keep the whole page that it came from in memory.
  const stem = Buffer.from(stemmer(plain)).toString();
  if (stems.size >= MOST_STEMS) stems.clear();
  if (word.length <= LONGEST_TERM) stems.set(Buffer.from(word).toString(), stem);
  return stem;
}
