import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startPostgres } from "./postgres.ts";

export default async function setup({ provide }) {
  const folder = mkdtempSync(join(tmpdir(), "wiki-tests-"));
  const postgres = await startPostgres({ durable: false });
  provide("storage", { folder, postgresUrl: postgres.url, postgresFolder: postgres.folder });
  return async () => {
    await postgres.remove();
    rmSync(folder, { recursive: true, force: true });
  };
}
