import { expect, test } from "vitest";
import { Body } from "./documents.ts";
import { countCodePoints, Email, text } from "./fields.ts";

test("limits count code points", () => {
  expect(text(500).safeParse("😀".repeat(500)).success).toBe(true);
  expect(text(500).safeParse("😀".repeat(501)).success).toBe(false);
  expect(countCodePoints("é😀")).toBe(2);
});

test("a page holds 500 KB of UTF-8", () => {
  expect(Body.safeParse("é".repeat(256_000)).success).toBe(true);
  expect(Body.safeParse(`${"é".repeat(256_000)}a`).success).toBe(false);
});

test("text that could not be stored as sent is refused", () => {
  expect(["a\0b", "a\ud83db", "a😀b"].map((value) => text(9).safeParse(value).success)).toEqual([
    false,
    false,
    true,
  ]);
});

test("addresses match whatever their case or surrounding spaces", () => {
  expect(Email.parse("  Ada@Example.COM ")).toBe("ada@example.com");
});
