import { globSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, test } from "vitest";

const root = join(import.meta.dirname, "../..");
const sources = globSync("{contract,server,app}/src/**/*.{ts,tsx}", { cwd: root })
  .filter((path) => !path.includes(".test."))
  .map((path) => ({ path, code: readFileSync(join(root, path), "utf8") }));

const offenders = (applies, pattern) =>
  sources.filter(({ path, code }) => applies(path) && pattern.test(code)).map(({ path }) => path);

// What each layer may import, besides itself and the contract. Biome checks for cycles.
const layers = {
  "contract/src": [],
  "server/src/entry": ["server/src/features", "server/src/core", "server/src/storage", "server/src/outside"],
  "server/src/features": ["server/src/core", "server/src/storage", "server/src/outside"],
  "server/src/core": ["server/src/storage", "server/src/outside", "package.json"],
  "server/src/storage": [],
  "server/src/outside": [],
  "app/src/shell": ["app/src/features", "app/src/data", "app/src/ui"],
  "app/src/features": ["app/src/data", "app/src/ui", "docs/guide", "CHANGELOG.md"],
  "app/src/data": [],
  "app/src/ui": ["app/assets"],
};

test.each(Object.entries(layers))("%s imports only from the layers below it", (layer, below) => {
  const files = sources.filter(({ path }) => path.startsWith(`${layer}/`));
  const stray = files.flatMap(({ path, code }) =>
    [...code.matchAll(/(?:from |import\(?\s*)"(\.[^"]+|@wiki\/(?:app|server)[^"]*)"/g)]
      .map(([, target]) => (target.startsWith(".") ? join(dirname(path), target) : target))
      .filter((target) => ![layer, ...below].some((allowed) => target.startsWith(allowed)))
      .map((target) => `${path} → ${target}`),
  );
  expect(files.length).toBeGreaterThan(0);
  expect(stray).toEqual([]);
});

test("only files named privileged.ts step outside row security", () => {
  const confined = (path) =>
    /^server\/src\/(features|core|entry)\//.test(path) && !path.endsWith("/privileged.ts");
  expect(offenders(confined, /\.privileged(Query)?\(/)).toEqual([]);
});

test("only the design system has literal colours, or a raw Text or Pressable", () => {
  const outsideUi = (path) => path.startsWith("app/") && !path.startsWith("app/src/ui/");
  expect(offenders(outsideUi, /["'`]#[0-9a-f]{3,8}\b|\b(rgb|hsl)a?\(/i)).toEqual([]);
  expect(
    offenders(outsideUi, /import \{[^}]*\b(Text|Pressable|Touchable\w+)\b[^}]*\} from "react-native"/),
  ).toEqual([]);
});
