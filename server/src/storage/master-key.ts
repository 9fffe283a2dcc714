import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { holdsData } from "./embedded.ts";
import { deriveKey } from "./sealing.ts";
import { StartError } from "./start-error.ts";
import { writeWhole } from "./whole-file.ts";

/** The current key wraps and seals. Older ones only open what was made before a rotation. */
export interface MasterKeys {
  current: Buffer;
  older: Buffer[];
}

export interface KeySettings {
  dataDir: string;
  masterKey?: Buffer;
  oldMasterKeys: Buffer[];
}

interface RetiredKey {
  retiredAt: string;
  key: Buffer;
}

/** Names a key without revealing it. */
export function keyId(key: Buffer): string {
  return deriveKey(key, "key-id").toString("hex", 0, 6);
}

/** The key file sits beside the data folder, so that a copy of the folder alone reveals nothing. */
export function keyFileOf(dataDir: string): string {
  return `${dataDir}.key`;
}

export async function makeKeyFileIfNew(
  { dataDir, masterKey }: KeySettings,
  say: (line: string) => void,
): Promise<void> {
  const path = keyFileOf(dataDir);
  if (masterKey || existsSync(path) || holdsData(dataDir)) return;
  mkdirSync(dirname(path), { recursive: true });
  await writeKey(path, randomBytes(32));
  say(`Made the master key ${path}. Back it up: without it, your data cannot be read.`);
}

export function loadMasterKeys({ dataDir, masterKey, oldMasterKeys }: KeySettings): MasterKeys {
  const older = [...oldMasterKeys, ...retiredKeys(dataDir).map(({ key }) => key)];
  if (masterKey) return { current: masterKey, older };
  const path = keyFileOf(dataDir);
  if (!existsSync(path)) {
    throw new StartError(`The key to the data in ${dataDir} is missing: put ${path} back or set MASTER_KEY.`);
  }
  return { current: parseKey(readFileSync(path, "utf8"), path), older };
}

/** The old key is put aside first, so that no crash can leave data without its key. */
export async function replaceKeyFile(dataDir: string, key: Buffer, retiredAt: string): Promise<void> {
  await writeRetired(dataDir, [...retiredKeys(dataDir), { retiredAt, key }]);
  await writeKey(keyFileOf(dataDir), randomBytes(32));
}

export function retiredKeys(dataDir: string): RetiredKey[] {
  const path = retiredFileOf(dataDir);
  const lines = existsSync(path) ? readFileSync(path, "utf8").split("\n") : [];
  return lines
    .filter((line) => line.trim())
    .map((line) => {
      const [retiredAt = "", key = ""] = line.trim().split(/\s+/);
      return { retiredAt, key: parseKey(key, path) };
    });
}

export function writeRetired(dataDir: string, keys: RetiredKey[]): Promise<void> {
  const lines = keys.map(({ retiredAt, key }) => `${retiredAt} ${key.toString("base64")}\n`);
  return writeWhole(retiredFileOf(dataDir), lines);
}

function retiredFileOf(dataDir: string): string {
  return `${dataDir}.old-keys`;
}

function writeKey(path: string, key: Buffer): Promise<void> {
  return writeWhole(path, [`${key.toString("base64")}\n`]);
}

function parseKey(text: string, path: string): Buffer {
  const key = Buffer.from(text.trim(), "base64");
  if (key.length !== 32) throw new StartError(`${path} does not hold a 32-byte key in base64.`);
  return key;
}
