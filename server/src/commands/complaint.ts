import type { Settings } from "../core/settings.ts";
import { StartError } from "../storage/start-error.ts";

/** Turns a refusal by the file system into a sentence that names the setting behind the path. */
export function namingTheSetting(error: unknown, { backupDir, dataDir }: Settings): unknown {
  const { syscall, path, code } = Object(error) as NodeJS.ErrnoException;
  if (!syscall || !path) return error;
  // The key files lie beside the data folder, under names that begin like it.
  const leadsTo = (folder: string): boolean => path.startsWith(folder) || folder.startsWith(path);
  if (!leadsTo(dataDir) && !leadsTo(backupDir)) return error;
  const setting = leadsTo(dataDir) && !path.startsWith(backupDir) ? "DATA_DIR" : "BACKUP_DIR";
  return new StartError(
    `${path.replace(/\.partial$/, "")} cannot be used (${code}): check ${setting}, and that this user may read and write there.`,
  );
}
