import { randomUUID } from "node:crypto";
import { chance } from "./form.ts";

export const pick = (list) => list[Math.floor(chance.random() * list.length)];
export const sometimes = (share) => chance.random() < share;
export const shuffled = (list) =>
  list
    .map((item) => [chance.random(), item])
    .sort(([a], [b]) => a - b)
    .map(([, item]) => item);

// No text here names a host. Mail goes to the server's own development mailbox.
const PATTERNED = [
  "07:30",
  "2099-02-28T07:30",
  "somebody@localhost",
  "DELETE",
  "not-a-real-key",
  "/wiki",
  "12345678",
];
const BY_NAME = {
  timeZone: ["UTC", "Europe/Berlin", "Pacific/Kiritimati"],
  type: ["daily", "hourly", "weekly", "once"],
  time: ["07:30"],
  weekday: ["3"],
  at: ["2099-02-28T07:30"],
};
const ODD_TEXT = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "\u202e",
    "İß𝒳",
    "\r\n",
    "%",
    "%00",
    "%zz",
    "_",
    "\\",
    "/",
    "a/../b",
    ".",
  ],
  ...[
    "'; select 1; --",
    "$1",
    "$&",
    "{}",
    "[[",
    "(",
    "*",
    "__proto__",
    "constructor",
    "toString",
    "null",
    "NaN",
  ],
  ...["-1", "0", "1e9", "2147483648", "9".repeat(30), "1-99999999999", "24:00", "x".repeat(5000)],
  ...[
    "0000-01-01T00:00",
    "9999-12-31T23:59:59-23:59",
    "2030-02-30T00:00:00Z",
    "00000000-0000-0000-0000-000000000000",
  ],
];
const ODD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 53, -(2 ** 53 - 1), 1e308];
const nested = (depth) => JSON.parse(`${'{"a":'.repeat(depth)}1${"}".repeat(depth)}`);
const ODD_SHAPES = [
  null,
  undefined,
  true,
  [],
  {},
  [null],
  [[]],
  nested(2000),
  JSON.parse('{"__proto__":{"a":1}}'),
];

/** A value that `schema` allows. `known(name)` gives one that a record of the workspace has, if any. */
export function valid(schema, known, name = "") {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return valid(pick(choices), known, name);
  if ("const" in schema) return schema.const;
  if (schema.enum) return pick(schema.enum);
  switch (Array.isArray(schema.type) ? pick(schema.type) : schema.type) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => schema.required?.includes(key) || sometimes(key === "cursor" ? 0.1 : 0.4))
          .map(([key, property]) => [key, valid(property, known, key)]),
      );
    case "array":
      return Array.from({ length: pick([1, 1, 3]) }, () => valid(schema.items ?? {}, known, name));
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 0, pick([1, 2, 2, 3]));
    case "boolean":
      return sometimes(0.5);
    case "null":
      return null;
    default:
      return validText(schema, known, name);
  }
}

function validText({ format, pattern, maxLength }, known, name) {
  if (format === "uuid") return known(name, "uuid") ?? randomUUID();
  if (format === "date-time") return new Date().toISOString();
  if (pattern) return PATTERNED.find((text) => new RegExp(pattern).test(text)) ?? chance.words(1);
  if (BY_NAME[name]) return pick(BY_NAME[name]);
  return (sometimes(0.5) && known(name, "text")) || chance.words(pick([2, 3, 8])).slice(0, maxLength);
}

/** `value` with one part, at any depth, swapped for something odd. */
export function mangled(value) {
  const keys = typeof value === "object" && value ? Object.keys(value) : [];
  if (keys.length > 0 && sometimes(0.9)) {
    const key = pick(keys);
    return Object.assign(structuredClone(value), { [key]: mangled(value[key]) });
  }
  // Mostly of the right type, which gets past more of the checks.
  if (typeof value === "string" && sometimes(0.8)) {
    const odd = pick(ODD_TEXT);
    return pick([odd, odd, odd, value + odd, value.toUpperCase(), Buffer.from(odd).toString("base64url")]);
  }
  if (typeof value === "number" && sometimes(0.8)) return pick(ODD_NUMBERS);
  return pick(pick([ODD_SHAPES, ODD_SHAPES, ODD_TEXT, ODD_NUMBERS]));
}
