import * as fc from "fast-check";
import { expect, test } from "vitest";
import { fieldsOf, revealAsText } from "./reveal.ts";

test.each([
  ["invoice\u202Efdp.exe", "invoice[U+202E]fdp.exe"],
  ["pay\u200B\u2066pal", "pay[U+200B][U+2066]pal"],
  ["Hi\u{E0073}\u{E0100}", "Hi[U+E0073][U+E0100]"],
  ["a\rb\u3164\0", "a[U+000D]b[U+3164][U+0000]"],
  ["😀\uFE0F\uFE0F\u200D", "😀\uFE0F[U+FE0F][U+200D]"],
])("hidden characters are spelt out: %j", (text, shown) => {
  expect(revealAsText(text)).toBe(shown);
});

test("ordinary writing is left as it is", () => {
  const text = "Grüße,\r\n\tשלום 你好 👩🏽‍💻 ❤️ 👨‍👩‍👧\n";
  expect(revealAsText(text)).toBe(text);
});

test("whatever the text, all of it is shown and nothing changes its direction", async () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom("\u202E", "\u2067", "\u200D", "😀"),
  );
  await fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const shown = revealAsText(text);
      expect(shown).not.toMatch(/\p{Bidi_Control}/u);
      expect(shown.replace(/\[U\+(\w+)\]/g, (_, hex) => String.fromCodePoint(Number.parseInt(hex, 16)))).toBe(
        text,
      );
    }),
    { seed: 1 },
  );
});

test("every value of a nested payload gets a line", () => {
  expect(fieldsOf({ to: ["a", { bcc: "b" }], draft: false, tags: [], note: "" })).toEqual([
    { name: "to › 1", value: "a" },
    { name: "to › 2 › bcc", value: "b" },
    { name: "draft", value: "false" },
    { name: "tags", value: "[]" },
    { name: "note", value: '""' },
  ]);
});
