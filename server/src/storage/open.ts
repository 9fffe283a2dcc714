import { backUpInto } from "./backup/folder.ts";
import { holdsAccounts } from "./backup/write.ts";
import { Database } from "./database.ts";
import { openEmbedded } from "./embedded.ts";
import type { Engine } from "./engine.ts";
import { openKeyring, requireServerSecret } from "./keyring.ts";
import type { MasterKeys } from "./master-key.ts";
import { appliedMigrations, knownMigrations, migrate } from "./migrate.ts";
import { openPostgres } from "./postgres.ts";

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
  backupDir: string;
  /** Whether backups are taken daily and before a migration. */
  backsUp: boolean;
}

export function openEngine(
  { dataDir, databaseUrl }: StorageSettings,
  onError: (error: unknown) => void,
): Promise<Engine> {
  return databaseUrl ? openPostgres(databaseUrl, onError) : openEmbedded(dataDir, onError);
}

export async function openDatabase(
  settings: StorageSettings,
  master: MasterKeys,
  onError: (error: unknown) => void,
): Promise<Database> {
  const engine = await openEngine(settings, onError);
  try {
    const applied = await appliedMigrations(engine.pool);
    if (applied.length < knownMigrations().length) {
      if (await holdsAccounts(engine.pool)) {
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
