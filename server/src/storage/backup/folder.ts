import { accessSync, constants, existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import type { Engine } from "../engine.ts";
import type { MasterKeys } from "../master-key.ts";
import { writeBackup } from "./write.ts";

export const BACKUP_EXTENSION = ".wikibackup";
const DAY = 24 * 60 * 60 * 1000;
const WEEK = 7 * DAY;
/** A day short of the 30 that people are promised, which leaves time for the chore to run. */
export const KEPT_FOR = 29 * DAY;
const NAME = /^(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d\.\d{3})Z-([a-z-]+)\.wikibackup(\.partial)?$/;

type Occasion = "daily" | "manual" | "before-upgrade" | "before-restore";

export interface KeptBackup {
  path: string;
  time: number;
  occasion: string;
  unfinished: boolean;
}

/** Returns the path of the new backup. */
export async function backUpInto(
  folder: string,
  occasion: Occasion,
  engine: Engine,
  master: MasterKeys,
  now: string = new Date().toISOString(),
): Promise<string> {
  makeFolder(folder);
  const path = join(folder, `${now.replaceAll(":", "")}-${occasion}${BACKUP_EXTENSION}`);
  await writeBackup(path, engine, master, now);
  return path;
}

/** Fails at start, and not at night when a backup is due. A full disk must not keep the server down. */
export function requireWritable(folder: string): void {
  try {
    makeFolder(folder);
    accessSync(folder, constants.R_OK | constants.W_OK);
  } catch (error) {
    if (!["ENOSPC", "EDQUOT"].includes(Object(error).code)) throw error;
  }
}

function makeFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
}

/** Oldest first. Files under other names are somebody else's, and are left alone. */
export function backupsIn(folder: string): KeptBackup[] {
  return (existsSync(folder) ? readdirSync(folder).sort() : []).flatMap((name) => {
    const [, date, hour, minute, second, occasion, partial] = NAME.exec(name) ?? [];
    if (!occasion) return [];
    const time = Date.parse(`${date}T${hour}:${minute}:${second}Z`);
    return [{ path: join(folder, name), time, occasion, unfinished: Boolean(partial) }];
  });
}

export function dailyBackupIsDue(folder: string, now: string): boolean {
  const today = Math.floor(Date.parse(now) / DAY);
  return !backupsIn(folder).some(
    ({ time, occasion, unfinished }) =>
      occasion === "daily" && !unfinished && Math.floor(time / DAY) === today,
  );
}

/** Keeps a week of daily backups, then one a week, and nothing for 30 days. */
export function pruneBackups(folder: string, now: string): void {
  const weeksCovered = new Set<number>();
  for (const { path, time, occasion, unfinished } of backupsIn(folder)) {
    const age = Date.parse(now) - time;
    const week = Math.floor(time / WEEK);
    const spare = occasion === "daily" && age > WEEK && weeksCovered.has(week);
    if (age > (unfinished ? DAY : KEPT_FOR) || spare) rmSync(path, { force: true });
    else if (occasion === "daily" && !unfinished) weeksCovered.add(week);
  }
}
