import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { holdsData } from "./embedded.ts";
import { StartError } from "./start-error.ts";

/** The key file sits beside the data folder, so that a copy of the folder alone reveals nothing. */
export function loadKeyFile(dataDir: string, say: (line: string) => void): Buffer {
  const path = `${dataDir}.key`;
  if (!existsSync(path)) {
    if (holdsData(dataDir)) {
      throw new StartError(
        `The key to the data in ${dataDir} is missing: put ${path} back or set MASTER_KEY.`,
      );
    }
    mkdirSync(dirname(path), { recursive: true });
    const created = `${randomBytes(32).toString("base64")}\n`;
    writeFileSync(path, created, { mode: 0o600, flag: "wx", flush: true });
    say(`Made the master key ${path}. Back it up: without it, your data cannot be read.`);
  }
  const key = Buffer.from(readFileSync(path, "utf8"), "base64");
  if (key.length !== 32) throw new StartError(`${path} does not hold a 32-byte key in base64.`);
  return key;
}
