import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseBlocks, parseInline, plainText } from "@wiki/contract/markdown/parser";
import markdownIt from "markdown-it";
import { expect, test } from "vitest";
import { hasOutsideData, markdownPages, outsideData } from "../../../../testing/outside-data.ts";
import { toRows } from "./rows.ts";

const letters = (text) => text.match(/[\p{L}\p{N}]/gu) ?? [];

function shownText(source) {
  const blocks = parseBlocks(source);
  // A wikilink's target counts as shown, through its label.
  const inline = (text) =>
    parseInline(text, blocks.env)
      .map((token) => (token.type === "wikilink" ? token.content : plainText([token])))
      .join("");
  return toRows(blocks)
    .map((row) =>
      row.kind === "code"
        ? row.text
        : row.kind === "table"
          ? row.lines.flatMap(({ cells }) => cells.map(inline)).join(" ")
          : inline(row.text ?? ""),
    )
    .join("\n");
}

/** The letters of a stock rendering that the rows lack, in order. */
function dropped(source) {
  const withoutMarks = source.replace(/^(\s*[-*+] )\[[xX]\]/gm, "$1").replace(/^(> ?)\[![\w-]+\]/gm, "$1");
  const html = markdownIt()
    .render(withoutMarks)
    .replace(/<[^>]*>|&\w+;/g, "");
  const shown = letters(shownText(source));
  let at = 0;
  return letters(html).filter((letter) => {
    const found = shown.indexOf(letter, at);
    if (found >= 0) at = found + 1;
    return found < 0;
  });
}

test("rows know their source lines, inside lists, code and tables too", () => {
  const rows = toRows(
    parseBlocks(
      "---\r\na: b\r\n---\r\n3. x\r\n3. y\r\n\r\n```\r\ncode\r\n```\r\n\r\n| h |\r\n|---|\r\n| c |",
    ),
  );
  expect(rows.map(({ kind, line, frames }) => [kind, line, frames[0]?.marker])).toEqual([
    ["property", 2, undefined],
    ["text", 4, "3."],
    ["text", 5, "4."],
    ["code", 8, undefined],
    ["table", 11, undefined],
  ]);
  expect(rows.at(-1).lines.map(({ line }) => line)).toEqual([11, 13]);
});

test("a huge block is split into small rows that lose nothing", () => {
  for (const source of [
    "word ".repeat(50_000),
    "😀".repeat(9001),
    `# ${"word ".repeat(5000)}`,
    `\`\`\`\n${"line\n\n".repeat(5000)}\`\`\``,
  ]) {
    const rows = toRows(parseBlocks(source));
    expect(Math.max(...rows.map(({ text }) => text.length))).toBeLessThanOrEqual(4000);
    expect(
      rows
        .map(({ text }) => text)
        .join("")
        .replace(/\s/g, ""),
    ).toBe(source.replace(/[\s`#]/g, ""));
  }
});

test("nesting of any depth keeps its text and the rest of the page", () => {
  const list = Array.from({ length: 120 }, (_, depth) => `${"  ".repeat(depth)}- item`).join("\n");
  for (const nested of [list, ">".repeat(500), "> - ".repeat(200)])
    expect(shownText(`${nested} deepest\n\n# After`)).toMatch(/deepest\s+After$/);
});

test("a deep quote that runs on without marks keeps its text, and a short one keeps its lines", () => {
  const shown = shownText(`${">".repeat(90)} first\n${"x\n".repeat(60_000)}\n# After`);
  expect(shown.match(/x/g)).toHaveLength(60_000);
  expect(shown).toMatch(/first[\sx]+After$/);
  expect(toRows(parseBlocks(">> a\nb"))).toMatchObject([{ text: "a\nb", frames: { length: 2 } }]);
});

test("each list counts on from its own first number, past tasks and inner lists", () => {
  const rows = toRows(parseBlocks("1. a\n1. [x] b\n   1. inner\n1. c\n\n7) d"));
  expect(rows.map(({ frames }) => frames.at(-1).marker)).toEqual(["1.", "[x]", "1.", "3.", "7."]);
});

test("www addresses and bracketed citations are links, and file names are not", () => {
  const tokens = parseInline(
    "See www.example.com/a. [[1]](https://example.org) README.md www. [[Page]](old)",
    {},
  );
  expect(tokens.flatMap((token) => token.attrGet("href") ?? [])).toEqual([
    "http://www.example.com/a",
    "https://example.org",
  ]);
  expect(plainText(tokens)).toBe("See www.example.com/a. [1] README.md www. Page(old)");
});

test.skipIf(!hasOutsideData)("no text of any CommonMark or GFM example or vault page is dropped", () => {
  const examples = ["commonmark", "gfm"].flatMap((set) =>
    JSON.parse(readFileSync(join(outsideData, set, "examples.json"), "utf8")).map(({ markdown }) => markdown),
  );
  const pages = ["vault-foam", "vault-kepano"].flatMap(markdownPages).map(({ text }) => text);
  expect([examples.length, pages.length]).toEqual([676, 189]);
  expect(
    [...examples, ...pages]
      .filter((source) => dropped(source).length > 0)
      .map((source) => source.slice(0, 80)),
  ).toEqual([]);
});
