import { setImmediate as letOthersIn } from "node:timers/promises";
import { attachmentLimits, FILE_TOO_LARGE_MESSAGE } from "@wiki/contract/attachments";
import { Body } from "@wiki/contract/documents";
import { limits, MB, TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import type { Tx } from "../../core/transaction.ts";
import { storeAttachment } from "../attachments/store.ts";
import { hashTitle } from "../documents/read.ts";
import type { Write } from "./insert-rows.ts";
import type { FindFolder } from "./make-folders.ts";
import { type PlannedPage, type PreparedPage, Skip } from "./plan.ts";
import { type ReadyPage, storePages } from "./store-pages.ts";
import type { Archive } from "./zip.ts";

const BATCH = { pages: 50, characters: MB / 4 };
const DAMAGED = "It is missing from the zip, or damaged.";
const TOO_MANY_FILES = `A page holds at most ${attachmentLimits.perPage} files.`;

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
  const whyPresent = await write(presentPages);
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
      const reason = whyPresent(ready);
      if (reason) throw new Skip(reason);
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

async function attachFiles(
  { write, archive }: Importing,
  pageId: string,
  files: PreparedPage["files"],
): Promise<void> {
  for (const [index, { path, name }] of files.entries()) {
    const file = archive.files.get(path);
    let refusal = index < attachmentLimits.perPage ? undefined : TOO_MANY_FILES;
    if (file && file.size > attachmentLimits.bytes) refusal = FILE_TOO_LARGE_MESSAGE;
    const bytes = refusal ? null : await file?.read();
    if (bytes) await write((tx) => storeAttachment(tx, pageId, name, bytes));
    else archive.skipped.push({ path, reason: refusal ?? DAMAGED });
  }
}

/** Tells whether a page was there before this import, so that importing again makes no duplicates. */
async function presentPages(tx: Tx): Promise<(page: ReadyPage) => string | undefined> {
  const rows = await tx.db
    .selectFrom("documents")
    .select(["id", "folderId", "titleHash", "deletedAt"])
    .where("ownerId", "=", tx.userId)
    .execute();
  const ids = new Set(rows.map(({ id }) => id));
  const places = Map.groupBy(rows, (row) => `${row.folderId} ${row.titleHash} ${Boolean(row.deletedAt)}`);
  return ({ id, folderId, title, inTrash = false }) => {
    if (id && ids.has(id)) return "It is already in your wiki.";
    const taken = places.has(`${folderId} ${hashTitle(tx, title)} ${inTrash}`);
    return taken ? "A page with this title is already in that folder." : undefined;
  };
}
