import { existsSync, readdirSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { createLog } from "../core/log.ts";
import type { Settings } from "../core/settings.ts";
import { readLabel } from "../storage/backup/file.ts";
import { BACKUP_EXTENSION, backUpInto } from "../storage/backup/folder.ts";
import { readContents, restoreBackup } from "../storage/backup/restore.ts";
import { holdsAccounts } from "../storage/backup/write.ts";
import type { Engine } from "../storage/engine.ts";
import { requireServerSecret } from "../storage/keyring.ts";
import { loadMasterKeys, type MasterKeys } from "../storage/master-key.ts";
import { requireKnown } from "../storage/migrate.ts";
import { openEngine } from "../storage/open.ts";
import { StartError } from "../storage/start-error.ts";

export async function restore(settings: Settings, args: string[]): Promise<void> {
  const [file, ...surplus] = args.filter((arg) => arg !== "--replace");
  if (!file || surplus.length > 0) throw new StartError("Give the one backup file to restore.");
  const path = resolve(file);
  const { createdAt } = await readLabel(path);
  const master = loadMasterKeys(settings);
  requireKnown((await readContents(path, master)).migrations);

  const engine = await openEngine(settings, (error) =>
    createLog(console.error).failure("database_failed", error),
  );
  try {
    await requireNoServer(engine);
    if (await holdsAccounts(engine.pool)) {
      if (!args.includes("--replace"))
        throw new StartError(
          "This database already has accounts: add --replace to put the backup in their place.",
        );
      await requireServerSecret(engine.pool, master);
      console.log(
        `Kept the present data in ${await backUpInto(settings.backupDir, "before-restore", engine, master)}`,
      );
    }
    const revoked = await revocationsIn([dirname(path), settings.backupDir], master);
    const accounts = await restoreBackup(path, engine.pool, master, revoked);
    console.log(
      `Restored ${accounts} account${accounts === 1 ? "" : "s"} as of ${createdAt}. Every device must sign in again.`,
    );
  } finally {
    await engine.close();
  }
}

/** A running server would go on with the keys and indexes of the data that was replaced. */
async function requireNoServer({ kind, pool }: Engine): Promise<void> {
  if (kind === "embedded") return;
  const { rows } = await pool.query(`select from pg_stat_activity where backend_type = 'client backend'
    and datname = current_database() and usename = current_user and pid != pg_backend_pid()`);
  if (rows.length > 0)
    throw new StartError("Something else is connected to this database: stop every server first.");
}

/** Later backups remember what was revoked even when the database itself is lost. */
async function revocationsIn(folders: string[], master: MasterKeys): Promise<string[]> {
  const paths = [...new Set(folders)]
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))
    .filter((path) => path.endsWith(BACKUP_EXTENSION));
  const digests = new Set<string>();
  for (const path of paths) {
    const contents = await readContents(path, master).catch(() =>
      console.log(`${path} does not open, so what it knows of revoked access is not applied.`),
    );
    for (const digest of contents?.revocations ?? []) digests.add(digest);
  }
  return [...digests];
}
