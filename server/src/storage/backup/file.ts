import { randomBytes } from "node:crypto";
import { type FileHandle, open } from "node:fs/promises";
import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";
import * as z from "zod";
import { keyId, type MasterKeys } from "../master-key.ts";
import { decrypt, deriveKey, encrypt } from "../sealing.ts";
import { StartError } from "../start-error.ts";
import { writeWhole } from "../whole-file.ts";

const FORMAT = "workspace-wiki-backup";
const VERSION = 1;
const LONGEST_LABEL = 1024;
const LENGTH_BYTES = 4;
/** Follows the last part, so that a file cut short between two parts is noticed. */
const END = "end";

/** The file's first line, and all that can be read without the key. */
const Label = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  createdAt: z.string(),
  keyId: z.string(),
  salt: z.string(),
});
export type Label = z.infer<typeof Label>;

/** After the label, each part is its length and then its text, compressed and sealed with its place. */
export function writeBackupFile(
  path: string,
  masterKey: Buffer,
  createdAt: string,
  parts: AsyncIterable<string>,
): Promise<void> {
  const salt = randomBytes(16).toString("base64");
  const line = `${JSON.stringify({ format: FORMAT, version: VERSION, createdAt, keyId: keyId(masterKey), salt })}\n`;
  const key = deriveKey(masterKey, `backup:${salt}`);
  let place = 0;

  async function framed(part: string): Promise<Buffer> {
    const compressed = await promisify(gzip)(part, { level: 1 });
    const frame = Buffer.concat([
      Buffer.alloc(LENGTH_BYTES),
      ...encrypt(key, compressed, contextOf(line, place++)),
    ]);
    frame.writeUInt32BE(frame.length - LENGTH_BYTES);
    return frame;
  }
  async function* content(): AsyncGenerator<Uint8Array> {
    yield Buffer.from(line);
    for await (const part of parts) yield await framed(part);
    yield await framed(END);
  }
  return writeWhole(path, content());
}

export async function readLabel(path: string): Promise<Label> {
  await using file = await openFile(path);
  return (await labelIn(file, path)).label;
}

export async function* readBackupFile(path: string, { current, older }: MasterKeys): AsyncGenerator<string> {
  await using file = await openFile(path);
  const { label, line } = await labelIn(file, path);
  const masterKey = [current, ...older].find((key) => keyId(key) === label.keyId);
  if (!masterKey) {
    throw new StartError(
      `${path} needs the master key ${label.keyId}, and yours is ${keyId(current)}: set MASTER_KEY or OLD_MASTER_KEYS to it.`,
    );
  }
  const key = deriveKey(masterKey, `backup:${label.salt}`);
  const { size } = await file.stat();
  let position = Buffer.byteLength(line);

  async function take(length: number): Promise<Buffer> {
    if (position + length > size) throw new RangeError();
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
    position += length;
    return buffer;
  }
  async function partAt(place: number): Promise<string> {
    const sealed = await take((await take(LENGTH_BYTES)).readUInt32BE());
    return (await promisify(gunzip)(decrypt(key, sealed, contextOf(line, place)))).toString();
  }
  for (let place = 0; ; place++) {
    const part = await partAt(place).catch((cause) => {
      throw new StartError(`${path} is damaged or cut short: use another backup.`, { cause });
    });
    if (part === END) return;
    yield part;
  }
}

function contextOf(labelLine: string, place: number): Buffer {
  return Buffer.from(labelLine + place);
}

function openFile(path: string): Promise<FileHandle> {
  return open(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(`${path} cannot be read (${code}): check the path.`);
  });
}

async function labelIn(file: FileHandle, path: string): Promise<{ label: Label; line: string }> {
  const { label, line } = await file
    .read(Buffer.alloc(LONGEST_LABEL), 0, LONGEST_LABEL, 0)
    .then(({ buffer }) => buffer.toString("utf8", 0, buffer.indexOf("\n") + 1))
    .then((line) => ({ line, label: Label.parse(JSON.parse(line)) }))
    .catch(() => {
      throw new StartError(`${path} is not a backup. An account's export is imported in the app instead.`);
    });
  if (label.version > VERSION) throw new StartError(`${path} is from a newer release: upgrade to open it.`);
  return { label, line };
}
