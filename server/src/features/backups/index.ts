import { DAY } from "../../core/clock.ts";
import type { Feature } from "../../core/feature.ts";
import type { Services } from "../../core/services.ts";
import { readLabel } from "../../storage/backup/file.ts";
import {
  backUpInto,
  backupsIn,
  dailyBackupIsDue,
  KEPT_FOR,
  pruneBackups,
} from "../../storage/backup/folder.ts";
import { holdsAccounts } from "../../storage/backup/write.ts";
import { rewrapKeys } from "../../storage/keyring.ts";
import { keyId, retiredKeys, writeRetired } from "../../storage/master-key.ts";

export const backups: Feature = {
  operations: [],
  // Checked often, because a laptop is awake at no fixed hour.
  chores: [{ name: "keep-backups", cron: "*/10 * * * *", run: keepBackups }],
};

async function keepBackups(services: Services): Promise<void> {
  const { settings, database, clock, log } = services;
  const { engine, keyring } = database;
  const now = clock.now();
  try {
    if (settings.backsUp && dailyBackupIsDue(settings.backupDir, now) && (await holdsAccounts(engine.pool))) {
      await backUpInto(settings.backupDir, "daily", engine, keyring.master, now);
      log.event("backup_written");
    }
  } finally {
    // Also when the disk is full: deleted accounts must leave the backups on time.
    pruneBackups(settings.backupDir, now);
  }
  await forgetRetiredKeys(services);
}

/** A retired key goes once its backups have expired, those kept elsewhere included. */
async function forgetRetiredKeys({ settings, database, clock }: Services): Promise<void> {
  const retired = retiredKeys(settings.dataDir);
  const expired = retired.filter(
    ({ retiredAt }) => Date.parse(clock.now()) - Date.parse(retiredAt) > KEPT_FOR + 2 * DAY,
  );
  if (expired.length === 0) return;
  // A rotation that was cut short may have left keys wrapped under it.
  await rewrapKeys(database.engine.pool, database.keyring.master);
  const finished = backupsIn(settings.backupDir).filter(({ unfinished }) => !unfinished);
  const needed = (await Promise.all(finished.map(({ path }) => readLabel(path)))).map((label) => label.keyId);
  const kept = retired.filter((entry) => !expired.includes(entry) || needed.includes(keyId(entry.key)));
  await writeRetired(settings.dataDir, kept);
}
