import { existsSync, statSync } from "node:fs";
import { sep } from "node:path";
import type { Engine } from "../engine.ts";
import { keyId, type MasterKeys } from "../master-key.ts";
import { StartError } from "../start-error.ts";
import { backUpInto } from "./folder.ts";
import { writeBackup } from "./write.ts";

interface Request {
  /** The file or folder that the operator named, if any. */
  place?: string;
  backupDir: string;
  now?: string;
}

/** Gives the text to print. */
export async function backUpOnRequest(
  engine: Engine,
  master: MasterKeys,
  { place, backupDir, now = new Date().toISOString() }: Request,
): Promise<string> {
  const write = async (): Promise<string> => {
    if (!place || place.endsWith(sep) || statSync(place, { throwIfNoEntry: false })?.isDirectory())
      return backUpInto(place ?? backupDir, "manual", engine, master, now);
    if (existsSync(place)) throw new StartError(`${place} already exists: give a new name.`);
    await writeBackup(place, engine, master, now);
    return place;
  };
  const path = await write().catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new StartError(`The backup could not be written to ${place ?? backupDir} (${error.code}).`);
  });
  return `Wrote ${path}\nIt opens with the master key ${keyId(master.current)}. Keep the two apart.`;
}
