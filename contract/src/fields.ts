import * as z from "zod";

// In Unicode mode the surrogate range matches only halves that lack their partner.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storableText = z
  .string()
  .refine((value) => !UNSTORABLE.test(value), "Remove the NUL or broken Unicode character.");

/** Text kept exactly as sent. zod counts code points, so forms and the server agree. */
export function text(max: number): z.ZodString {
  return storableText.max(max, `Use at most ${max.toLocaleString("en")} characters.`);
}

export function requiredText(max: number): z.ZodString {
  return text(max).refine((value) => value.trim() !== "", "This cannot be empty.");
}

/** A one-line name, without the stray spaces around it. */
export function name(max: number): z.ZodString {
  return storableText
    .trim()
    .min(1, "This cannot be empty.")
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !/[\r\n]/.test(value), "Keep this on one line.");
}

export function countCodePoints(value: string): number {
  let count = 0;
  for (const _ of value) count += 1;
  return count;
}

/** The start of a text, followed by `ending`, in at most `most` code points together. */
export function cutTo(value: string, most: number, ending = ""): string {
  return [...value].slice(0, most - countCodePoints(ending)).join("") + ending;
}

export function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

/** The form in which two names count as the same: letter case and Unicode composition aside. */
export function comparable(value: string): string {
  return normalized(value.trim().toLowerCase(), "NFC");
}

/** Normalising sorts each run of accents in quadratic time, so in long text a run is cut at Unicode's safe 30. */
export function normalized(value: string, form: "NFC" | "NFKC" | "NFKD"): string {
  const safe = value.length > 1000 ? value.replace(/([\p{M}ﾞﾟ]{30})[\p{M}ﾞﾟ]+/gu, "$1") : value;
  return safe.normalize(form);
}

export const Id = z.guid("This is not a valid id.").toLowerCase();
export const Timestamp = z.iso.datetime({ offset: true });
export const Version = z.int32().min(0);
export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s\0@<>,;"()]+@[^\s\0@<>,;"()]+$/, "Enter an e-mail address, such as name@example.com.");

export const Nothing = z.object({});
export const ById = z.object({ id: Id });
export const Paged = z.object({ cursor: text(200).optional() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}
