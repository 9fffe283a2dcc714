import * as fc from "fast-check";
import { expect, test } from "vitest";
import { mergeText } from "./merge.ts";

test.each([
  ["distant lines", "a\nb\nc\n", "A\nb\nc\n", "a\nb\nC\n", "A\nb\nC\n"],
  ["neighbouring lines", "a\nb", "A\nb", "a\nB", "A\nB"],
  ["words of one line", "the red old door", "the blue old door", "the red old gate", "the blue old gate"],
  ["Japanese in one line", "赤い古い扉", "青い古い扉", "赤い古い門", "青い古い門"],
  ["an append after a removed append", "x\n\nA", "x\n\nA\n\nB", "x", "x\n\nB"],
  ["CRLF", "a\r\nb\r\nc\r\n", "A\r\nb\r\nc\r\n", "a\r\nb\r\nc\r\nd\r\n", "A\r\nb\r\nc\r\nd\r\n"],
  ["the same change and another", "a\nb\nc", "A\nb\nc", "A\nb\nC", "A\nb\nC"],
  ["the same word", "a red door", "a blue door", "a green door", null],
  ["an edit inside a removed line", "a\nb c\nd", "a\nd", "a\nb C\nd", null],
  ["two additions at one place", "a", "a\nb", "a\nc", null],
])("%s", (_, base, mine, theirs, merged) => {
  expect(mergeText(base, mine, theirs)).toBe(merged);
  expect(mergeText(base, theirs, mine)).toBe(merged);
});

test("edits to different lines always merge, and give both", async () => {
  const edits = fc.array(fc.constantFrom("none", "mine", "theirs"), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(edits, fc.constantFrom("\n", "\r\n", "\n\n"), async (lines, end) => {
      const page = (...sides) =>
        lines.map((by, index) => (sides.includes(by) ? `${by}${index}` : `line${index}`)).join(end);
      expect(mergeText(page(), page("mine"), page("theirs"))).toBe(page("mine", "theirs"));
    }),
    { seed: 1 },
  );
});

test("a full page merges, and one of nothing but repeats is given up on", () => {
  const page = Array.from({ length: 20_000 }, (_, index) => `Paragraph ${index}`).join("\n\n");
  expect(mergeText(page, `Top\n${page}`, `${page}\nEnd`)).toBe(`Top\n${page}\nEnd`);
  expect(mergeText("a\nb\n".repeat(1e5), "b\na\na\n".repeat(6e4), "b\nb\na\n".repeat(6e4))).toBeNull();
});
