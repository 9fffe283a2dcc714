import { backUpInto, requireWritable } from "./backup/folder.ts";
import { holdsAccounts } from "./backup/write.ts";
import { Database } from "./database.ts";
import { openEmbedded } from "./embedded.ts";
import type { Engine } from "./engine.ts";
import { openKeyring, requireServerSecret } from "./keyring.ts";
import type { MasterKeys } from "./master-key.ts";
import { appliedMigrations, knownMigrations, migrate } from "./migrate.ts";
import { openPostgres } from "./postgres.ts";
import { StartError } from "./start-error.ts";

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
  backupDir: string;
  /** Whether backups are taken daily and before a migration. */
  backsUp: boolean;
}

/** Only a server upgrades data: a command may be run while servers of the earlier release still use it. */
export type Opener = "server" | "command";

export function openEngine(
  { dataDir, databaseUrl }: StorageSettings,
  onError: (error: unknown) => void,
): Promise<Engine> {
  return databaseUrl ? openPostgres(databaseUrl, onError) : openEmbedded(dataDir, onError);
}

export async function openDatabase(
  settings: StorageSettings,
  master: MasterKeys,
  opener: Opener,
  onError: (error: unknown) => void,
): Promise<Database> {
  const engine = await openEngine(settings, onError);
  try {
    const applied = await appliedMigrations(engine.pool);
    if (opener === "server" && settings.backsUp) requireWritable(settings.backupDir);
    if (applied.length < knownMigrations().length) {
      if (await holdsAccounts(engine.pool)) {
        if (opener === "command")
          throw new StartError(
            "The data is from an earlier release: start the server, which upgrades it, and run this again.",
          );
        await requireServerSecret(engine.pool, master);
        if (settings.backsUp) await backUpInto(settings.backupDir, "before-upgrade", engine, master);
      }
      await migrate(engine.pool);
    }
    return new Database(engine, await openKeyring(engine.pool, master));
  } catch (error) {
    await engine.close();
    throw error;
  }
}
