import { Database } from "./database.ts";
import { openEmbedded } from "./embedded.ts";
import { openKeyring } from "./keyring.ts";
import { migrate } from "./migrate.ts";
import { openPostgres } from "./postgres.ts";

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
}

export async function openDatabase(
  { dataDir, databaseUrl }: StorageSettings,
  masterKey: Buffer,
  onError: (error: unknown) => void,
): Promise<Database> {
  const engine = await (databaseUrl ? openPostgres(databaseUrl, onError) : openEmbedded(dataDir, onError));
  try {
    await migrate(engine.pool);
    return new Database(engine, await openKeyring(engine.pool, masterKey));
  } catch (error) {
    await engine.close();
    throw error;
  }
}
