import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";

/** Makes one blank cluster for all tests to copy, which is far quicker than making one each. */
export default async function setup({ provide }) {
  const folder = mkdtempSync(join(tmpdir(), "wiki-tests-"));
  const blankCluster = join(folder, "blank");
  await (await PGlite.create(blankCluster)).close();
  provide("storage", { folder, blankCluster });
  return () => rmSync(folder, { recursive: true, force: true });
}
