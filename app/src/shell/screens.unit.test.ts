import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { screenPaths } from "../features/frame/paths.ts";

test("every screen has a testScreen, which runs as iOS and as Android", () => {
  const tests = globSync(join(import.meta.dirname, "../**/*.test.tsx")).map((file) =>
    readFileSync(file, "utf8"),
  );
  const tested = [...tests.join("\n").matchAll(/^testScreen\(\s*"(\w+):/gm)].map(([, name]) => name);
  expect(Object.keys(screenPaths).filter((name) => !tested.includes(name))).toEqual([]);
});
