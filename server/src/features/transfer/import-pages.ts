import { setImmediate as letOthersIn } from "node:timers/promises";
import { attachmentLimits, FILE_TOO_LARGE_MESSAGE, TOO_MANY_FILES_MESSAGE } from "@wiki/contract/attachments";
import { Body } from "@wiki/contract/documents";
import { limits, MB, TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import { AppError } from "../../core/errors.ts";
import { storeAttachment } from "../attachments/store.ts";
import type { Write } from "./insert-rows.ts";
import type { FindFolder } from "./make-folders.ts";
import { type PlannedPage, type PreparedPage, Skip } from "./plan.ts";
import { missingFiles, presentPages } from "./present-pages.ts";
import { type ReadyPage, storePages } from "./store-pages.ts";
import type { Archive } from "./zip.ts";

const BATCH = { pages: 50, characters: MB / 4 };
const DAMAGED = "It is missing from the zip, or damaged.";
const FILES_ADDED = "It is already in your wiki, and got the files that it lacked.";

export interface Importing {
  write: Write;
  archive: Archive;
  progress: { done: number; total: number };
  /** The archive's paths that some page accounts for. */
  used: Set<string>;
}

/** Returns how many came in, and adds the others to the archive's `skipped`. */
export async function importPages(
  importing: Importing,
  pages: PlannedPage[],
  findFolder: FindFolder,
): Promise<number> {
  const { write, archive, progress, used } = importing;
  const findPresent = await write((tx) => presentPages(tx, pages));
  let imported = 0;
  let batch: ReadyPage[] = [];
  const flush = async (): Promise<void> => {
    const ids = await write((tx) => storePages(tx, batch));
    for (const [index, id] of ids.entries()) await attachFiles(importing, id, batch[index]?.files ?? []);
    imported += batch.length;
    batch = [];
  };

  progress.total = pages.length;
  for (const page of pages) {
    used.add(page.path);
    try {
      const ready = { ...page, ...(await readPage(archive, page)), folderId: findFolder(page.folder) };
      for (const file of ready.files) used.add(file.path);
      const present = findPresent(ready);
      if (present) {
        const missing =
          ready.files.length > 0 ? await write((tx) => missingFiles(tx, present.id, ready)) : [];
        const attached = await attachFiles(importing, present.id, missing);
        throw new Skip(attached > 0 ? FILES_ADDED : present.reason);
      }
      batch.push(ready);
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      archive.skipped.push({ path: page.path, reason: error.message });
      await letOthersIn();
    }
    const characters = batch.reduce((sum, { body }) => sum + body.length, 0);
    if (batch.length >= BATCH.pages || characters > BATCH.characters) await flush();
    progress.done += 1;
  }
  await flush();
  return imported;
}

async function readPage(archive: Archive, page: PlannedPage): Promise<PreparedPage> {
  const file = archive.files.get(page.path);
  // UTF-16 with CRLF takes up to four times the stored size.
  if (file && file.size > 4 * limits.bodyBytes) throw new Skip(TOO_LARGE_MESSAGE);
  const bytes = await file?.read();
  if (!bytes) throw new Skip(DAMAGED);
  const prepared = page.prepare(bytes);
  const problem = Body.safeParse(prepared.body).error?.issues[0];
  if (problem) throw new Skip(problem.message);
  return prepared;
}

/** Returns how many were attached. */
async function attachFiles(
  { write, archive }: Importing,
  pageId: string,
  files: PreparedPage["files"],
): Promise<number> {
  let attached = 0;
  for (const { path, name } of files) {
    const file = archive.files.get(path);
    try {
      if (attached >= attachmentLimits.perPage) throw new Skip(TOO_MANY_FILES_MESSAGE);
      if (file && file.size > attachmentLimits.bytes) throw new Skip(FILE_TOO_LARGE_MESSAGE);
      const bytes = await file?.read();
      if (!bytes) throw new Skip(DAMAGED);
      await write((tx) => storeAttachment(tx, pageId, name, bytes));
      attached += 1;
    } catch (error) {
      if (!(error instanceof Skip || (error instanceof AppError && error.code === "too_large"))) throw error;
      archive.skipped.push({ path, reason: error.message });
    }
  }
  return attached;
}
