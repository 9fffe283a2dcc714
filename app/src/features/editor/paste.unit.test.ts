import { expect, test } from "vitest";
import { isRefusedPaste } from "./paste.ts";

test("over 100 KB, HTML source and a clipboard's HTML form are refused, and plain text is not", () => {
  const html = "<p>Some words</p>".repeat(7000);
  expect([
    isRefusedPaste(html),
    isRefusedPaste("Some words", html),
    isRefusedPaste("Some words ".repeat(12_000)),
    isRefusedPaste("<p>Short</p>"),
  ]).toEqual([true, true, false, false]);
});
