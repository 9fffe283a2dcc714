import { readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, test } from "vitest";
import { runCommand } from "../../testing/command.ts";
import { startProcess } from "../../testing/process.ts";
import { emptyStorage } from "../../testing/workspace.ts";
import { readSettings } from "../src/core/settings.ts";
import { loadBackup, readContents } from "../src/storage/backup/restore.ts";
import { openEngine } from "../src/storage/open.ts";
import { withClient } from "../src/storage/pool.ts";

test("no command upgrades an earlier release's data, which its servers may still be using", async () => {
  const stored = join(import.meta.dirname, "stored/0.1.0.wikibackup");
  const { masterKey } = JSON.parse(readFileSync(`${stored}.json`, "utf8"));
  const env = { ...(await emptyStorage()), MASTER_KEY: masterKey };
  const settings = readSettings(env);
  const master = { current: settings.masterKey, older: [] };
  const engine = await openEngine(settings, console.error);
  await withClient(engine.pool, (client) => loadBackup(client, stored, master)).finally(() => engine.close());

  await expect(runCommand(env, "invite", "bo@example.com")).rejects.toThrow("from an earlier release");
  const folder = `${dirname(env.DATA_DIR)}/new/`;
  const [, path] = /^Wrote (.+)$/m.exec(await runCommand(env, "backup", folder));
  expect(`${dirname(path)}/`).toBe(folder);
  expect((await readContents(path, master)).migrations).toEqual(["001-initial"]);
}, 120_000);

test("a database that was never used is not backed up as if it were the right one", async () => {
  await expect(runCommand(await emptyStorage(), "backup")).rejects.toThrow("There is no data");
}, 120_000);

test("a folder that cannot be used is named at start", async () => {
  const env = await emptyStorage();
  const file = join(dirname(env.DATA_DIR), "file");
  writeFileSync(file, "");
  for (const setting of env.DATABASE_URL ? ["BACKUP_DIR"] : ["BACKUP_DIR", "DATA_DIR"]) {
    await expect(startProcess({ ...env, [setting]: join(file, "folder") })).rejects.toThrow(
      new RegExp(`^\\S+ cannot be used \\(ENOTDIR\\): check ${setting}, .*\\n$`),
    );
  }
}, 120_000);
