import { existsSync, globSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** Public test files that are not part of the project. Tests that need them are skipped without. */
export const outsideData = join(import.meta.dirname, "../../shared/data");
export const hasOutsideData = existsSync(outsideData);

export function markdownPages(vault) {
  const cwd = join(outsideData, vault);
  return globSync("**/*.md", { cwd })
    .sort()
    .map((path) => ({ path, text: readFileSync(join(cwd, path), "utf8") }));
}
