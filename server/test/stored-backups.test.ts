import { globSync, readFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { httpClient } from "../../testing/clients.ts";
import { emptyStorage, newWorkspace } from "../../testing/workspace.ts";
import { DAY } from "../src/core/clock.ts";
import { readSettings } from "../src/core/settings.ts";
import { backupsIn } from "../src/storage/backup/folder.ts";
import { loadBackup } from "../src/storage/backup/restore.ts";
import { knownMigrations } from "../src/storage/migrate.ts";
import { openEngine } from "../src/storage/open.ts";
import { withClient } from "../src/storage/pool.ts";

// Each holds a release's data, beside a record of what that release answered. Never change one.
const stored = globSync(join(import.meta.dirname, "stored/*.wikibackup")).map((path) => [
  basename(path),
  path,
]);

test.each(stored)("the data in %s opens whole, after a backup if it needs upgrading", async (_, path) => {
  const { masterKey, inboundSecret, email, password, agentToken, answers } = JSON.parse(
    readFileSync(`${path}.json`, "utf8"),
  );
  const storage = await emptyStorage();
  const env = { ...storage, MASTER_KEY: masterKey, BACKUP_DIR: join(dirname(storage.DATA_DIR), "backups") };
  const settings = readSettings(env);
  const engine = await openEngine(settings, console.error);
  const { migrations } = await withClient(engine.pool, (client) =>
    loadBackup(client, path, { current: settings.masterKey, older: [] }),
  ).finally(() => engine.close());

  const workspace = await newWorkspace().start(env);
  onTestFinished(() => workspace.stop());
  const upgraded = migrations.length < knownMigrations().length;
  expect(backupsIn(env.BACKUP_DIR).map(({ occasion }) => occasion)).toEqual(
    upgraded ? ["before-upgrade"] : [],
  );
  expect(workspace.services.inboundSecret).toBe(inboundSecret);
  // A sample must not pass only because it is still young.
  workspace.advanceClock(400 * DAY);
  const { accessToken } = await workspace.visitor().post("/api/auth/password", { email, password });
  expect(Object.keys(answers).length).toBeGreaterThan(10);
  for (const [route, answer] of Object.entries(answers))
    expect(await httpClient(workspace, accessToken).get(route), route).toMatchObject(answer);
  const found = await httpClient(workspace, agentToken).post("/api/agent/search", { query: "rewritten" });
  expect(found.results).toHaveLength(1);
});
