import { posix } from "node:path";
import { setImmediate as letOthersIn } from "node:timers/promises";
import { crc32, deflateRawSync } from "node:zlib";
import { normalized } from "@wiki/contract/fields";
import { MB } from "@wiki/contract/limits";
import { type ImportReport, importLimits } from "@wiki/contract/transfer";
import {
  configure,
  type FileEntry,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from "@zip.js/zip.js";
import { AppError } from "../../core/errors.ts";
import type { ExportedFile } from "./export.ts";

configure({ useWebWorkers: false });

const SMALL_BYTES = MB / 8;
const ANY_RATIO_UP_TO = 16 * MB;
const DEFLATE = 8;
const LONGEST_PATH = 4096;
const ENTRIES_AT_A_TIME = 500;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;
const UNSAFE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;

export interface ArchiveFile {
  size: number;
  /** Null if it is damaged, or larger than it claims. */
  read(): Promise<Uint8Array | null>;
}

export interface Archive {
  files: Map<string, ArchiveFile>;
  folders: string[];
  skipped: ImportReport["skipped"];
}

export function zipStream(files: AsyncIterable<ExportedFile>): ReadableStream<Uint8Array> {
  let fail: (error: unknown) => void;
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
    start(controller) {
      fail = (error) => controller.error(error);
    },
  });
  const write = async (): Promise<void> => {
    const zip = new ZipWriter(writable, { extendedTimestamp: false });
    for await (const [path, content] of files) {
      if (!content) await zip.add(path, undefined, { directory: true });
      else if (content instanceof Uint8Array && content.length < SMALL_BYTES) {
        // Setting up a compression stream costs more than compressing a page.
        const packed = {
          passThrough: true,
          compressionMethod: DEFLATE,
          uncompressedSize: content.length,
          signature: crc32(content),
        };
        await zip.add(path, new Uint8ArrayReader(deflateRawSync(content)), packed);
      } else
        await zip.add(
          path,
          content instanceof Uint8Array ? new Uint8ArrayReader(content) : ReadableStream.from(content),
        );
    }
    await zip.close();
  };
  // Breaks the download off, so that half an export is never taken for a whole one.
  write().catch((error) => fail(error));
  return readable;
}

/** Lists a zip without unpacking it. Notion's zip of zips is opened one level down. */
export async function openArchive(bytes: Uint8Array): Promise<Archive> {
  const outer = await list([bytes], bytes.length);
  const parts = [...outer.files].filter(([path]) => /\.zip$/i.test(path)).map(([, file]) => file);
  if (parts.length === 0 || parts.length < outer.files.size) return outer;
  if (parts.reduce((sum, { size }) => sum + size, 0) > importLimits.uploadBytes) throw tooLarge();
  const inner: Uint8Array[] = [];
  for (const part of parts) inner.push((await part.read()) ?? new Uint8Array());
  return list(inner, bytes.length);
}

/** What lies under `prefix`, as an archive of its own. */
export function within({ files, skipped }: Archive, prefix: string): Archive {
  const inside: Archive = { files: new Map(), folders: [], skipped };
  for (const [path, file] of files) {
    if (path.startsWith(prefix)) inside.files.set(path.slice(prefix.length), file);
    else skipped.push({ path, reason: "It is not part of the export. Import it by itself." });
  }
  return inside;
}

async function list(zips: Uint8Array[], uploaded: number): Promise<Archive> {
  const archive: Archive = { files: new Map(), folders: [], skipped: [] };
  let [count, unpacked] = [0, 0];
  try {
    for (const zip of zips) {
      for await (const entry of new ZipReader(new Uint8ArrayReader(zip)).getEntriesGenerator()) {
        count += 1;
        if (count % ENTRIES_AT_A_TIME === 0) await letOthersIn();
        unpacked += entry.uncompressedSize;
        if (count > importLimits.files || unpacked > importLimits.unpackedBytes) throw tooLarge();
        if (unpacked > Math.max(ANY_RATIO_UP_TO, uploaded * importLimits.ratio)) throw tooPacked();
        // Some Windows tools write backslashes, and macOS decomposes accents.
        const written = normalized(entry.filename.replaceAll("\\", "/").toWellFormed(), "NFC");
        if (UNSAFE_PATH.test(written))
          throw new AppError(
            "invalid",
            "This zip has a path that leads outside it, so nothing was imported.",
          );
        const path = posix.normalize(written);
        if (SYSTEM_FILE.test(path)) continue;
        if (path.length > LONGEST_PATH)
          archive.skipped.push({ path: `${path.slice(0, 100)}…`, reason: "Its path is too long." });
        else if (entry.directory || path.endsWith("/")) archive.folders.push(path.replace(/\/$/, ""));
        else if (entry.encrypted) archive.skipped.push({ path, reason: "It is protected by a password." });
        else if (archive.files.has(path))
          archive.skipped.push({
            path,
            reason: "The zip holds two files of this name, and the first came in.",
          });
        else archive.files.set(path, fileOf(entry));
      }
    }
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(
      "invalid",
      "This is not a zip that can be read safely. Choose a zip or a Markdown file.",
    );
  }
  return archive;
}

function fileOf(entry: FileEntry): ArchiveFile {
  return {
    size: entry.uncompressedSize,
    read: () => entry.getData(new Uint8ArrayWriter(), { checkSignature: true }).catch(() => null),
  };
}

/** Notes pack to about a third. A small upload must not buy minutes of work. */
function tooPacked(): AppError {
  return new AppError(
    "too_large",
    `This zip unpacks to over ${importLimits.ratio} times its size. Zip its files again without compression.`,
  );
}

function tooLarge(): AppError {
  const { files, unpackedBytes } = importLimits;
  return new AppError(
    "too_large",
    `An import holds at most ${files.toLocaleString("en")} files and ${unpackedBytes / MB} MB unpacked. Split it.`,
  );
}
