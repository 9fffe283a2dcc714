import { setImmediate as letOthersIn } from "node:timers/promises";
import { attachmentLimits, FILE_TOO_LARGE_MESSAGE } from "@wiki/contract/attachments";
import { Body } from "@wiki/contract/documents";
import { comparable } from "@wiki/contract/fields";
import { limits, MB, TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import type { ImportReport } from "@wiki/contract/transfer";
import type { Person } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { storeAttachment } from "../attachments/store.ts";
import { hashTitle } from "../documents/read.ts";
import { insertDocument } from "../documents/write.ts";
import { FolderTree } from "../folders/tree.ts";
import { MANIFEST } from "./manifest.ts";
import { type Plan, type PlannedPage, Skip } from "./plan.ts";
import { HIDDEN, MARKDOWN, planMarkdown } from "./plan-markdown.ts";
import { type NewIds, planExport, readManifest, restoreRecords } from "./restore.ts";
import { type Archive, openArchive } from "./zip.ts";

const BATCH = { pages: 25, bytes: MB };
const DAMAGED = "It is damaged in the zip.";

type Write = <Result>(work: (tx: Tx<Person>) => Promise<Result>) => Promise<Result>;
type ReadyPage = PlannedPage & ReturnType<PlannedPage["prepare"]> & { folderId: string | null };

export async function importUpload(
  { services, actor }: Call<Person>,
  { name, bytes }: { name: string; bytes: Uint8Array },
  progress: { done: number; total: number },
): Promise<ImportReport> {
  const write: Write = async (work) => {
    // The embedded engine runs on this thread, so other requests get a turn between batches.
    await letOthersIn();
    return transact(services, actor, "writes", work);
  };
  const archive = MARKDOWN.test(name) ? singleFile(name, bytes) : await openArchive(bytes);
  const manifest = await readManifest(archive);
  const plan = manifest ? planExport(manifest) : planMarkdown(archive);
  progress.total = plan.pages.length;

  const folderIds = await makeFolders(write, plan);
  const present = await write(presentPages);
  const { skipped } = archive;
  const used = new Set<string>();
  const newIds: NewIds = new Map(
    manifest?.folders.map(({ id, names }) => [id, folderIds.get(JSON.stringify(names)) ?? null]),
  );
  let imported = 0;
  let batch: ReadyPage[] = [];

  const flush = async (): Promise<void> => {
    const stored = await write(async (tx) => {
      const ids: [ReadyPage, string][] = [];
      for (const page of batch) ids.push([page, await storePage(tx, page)]);
      return ids;
    });
    for (const [page, id] of stored) {
      if (page.exported) newIds.set(page.exported.id, id);
      for (const file of page.files) await attach(write, archive, id, file);
    }
    imported += batch.length;
    batch = [];
  };

  for (const page of plan.pages) {
    used.add(page.path);
    try {
      const ready = {
        ...page,
        ...(await readPage(archive, page)),
        folderId: folderIds.get(JSON.stringify(page.folder)) ?? null,
      };
      for (const file of ready.files) used.add(file.path);
      if (present(ready)) throw new Skip("A page with this title is already in that folder.");
      batch.push(ready);
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      skipped.push({ path: page.path, reason: error.message });
    }
    if (batch.length >= BATCH.pages || batch.reduce((sum, { body }) => sum + body.length, 0) > BATCH.bytes)
      await flush();
    progress.done += 1;
  }
  await flush();
  if (manifest) await restoreRecords(write, archive, newIds);

  const unused = [...archive.files.keys()].filter((path) => !used.has(path) && !HIDDEN.test(path));
  const reason = manifest
    ? `It is not listed in ${MANIFEST}.`
    : "It is not Markdown, and no page links to it.";
  return { imported, skipped: [...skipped, ...unused.map((path) => ({ path, reason }))] };
}

function singleFile(name: string, bytes: Uint8Array): Archive {
  const path = name.normalize("NFC").split(/[/\\]/).at(-1) ?? name;
  return {
    files: new Map([[path, { size: bytes.length, read: async () => bytes }]]),
    folders: [],
    skipped: [],
  };
}

async function readPage(archive: Archive, page: PlannedPage): Promise<ReturnType<PlannedPage["prepare"]>> {
  const file = archive.files.get(page.path);
  // UTF-16 with CRLF takes up to four times the stored size.
  if (file && file.size > 4 * limits.bodyBytes) throw new Skip(TOO_LARGE_MESSAGE);
  const bytes = await file?.read();
  if (!bytes) throw new Skip(DAMAGED);
  const prepared = page.prepare(bytes);
  const problem = Body.safeParse(prepared.body).error?.issues[0];
  if (problem) throw new Skip(problem.message);
  return { ...prepared, files: prepared.files.slice(0, attachmentLimits.perPage) };
}

async function storePage(tx: Tx, { title, body, folderId, exported }: ReadyPage): Promise<string> {
  const id = await insertDocument(tx, { title, body, folderId, kind: exported?.kind }, {});
  if (exported) {
    const { authorKind, createdAt, updatedAt, deletedAt } = exported;
    // Its time in Trash starts again, or an old export's Trash would be swept within the hour.
    const kept = { authorKind, createdAt, updatedAt, deletedAt: deletedAt && tx.now };
    await tx.db
      .updateTable("documents")
      .set(kept)
      .where("ownerId", "=", tx.userId)
      .where("id", "=", id)
      .execute();
  }
  return id;
}

async function attach(
  write: Write,
  archive: Archive,
  pageId: string,
  { path, name }: ReadyPage["files"][number],
): Promise<void> {
  const file = archive.files.get(path);
  const tooLarge = file !== undefined && file.size > attachmentLimits.bytes;
  const bytes = tooLarge ? null : await file?.read();
  if (bytes) await write((tx) => storeAttachment(tx, pageId, name, bytes));
  else archive.skipped.push({ path, reason: tooLarge ? FILE_TOO_LARGE_MESSAGE : DAMAGED });
}

/** Returns each folder's id by the JSON of its names. */
async function makeFolders(write: Write, plan: Plan): Promise<Map<string, string | null>> {
  const wanted = [
    ...new Map(
      [...plan.folders, ...plan.pages.map((page) => page.folder)].map((names) => [
        JSON.stringify(names),
        names,
      ]),
    ),
  ];
  const ids = new Map<string, string | null>();
  while (wanted.length > 0) {
    await write(async (tx) => {
      const tree = await FolderTree.load(tx);
      for (const [key, names] of wanted.splice(0, 100)) {
        let id: string | null = null;
        for (const name of names) {
          const existing: { id: string } | undefined = tree
            .childrenOf(id)
            .find((folder) => comparable(folder.name) === comparable(name));
          id = (existing ?? (await tree.make(name, id))).id;
        }
        ids.set(key, id);
      }
    });
  }
  return ids;
}

/** Tells whether a page was there before this import, so that importing again makes no duplicates. */
async function presentPages(tx: Tx): Promise<(page: ReadyPage) => boolean> {
  const rows = await tx.db
    .selectFrom("documents")
    .select(["folderId", "titleHash", "deletedAt"])
    .where("ownerId", "=", tx.userId)
    .execute();
  const keys = new Set(
    rows.map(({ folderId, titleHash, deletedAt }) => `${folderId} ${titleHash} ${Boolean(deletedAt)}`),
  );
  return ({ folderId, title, exported }) =>
    keys.has(`${folderId} ${hashTitle(tx, title)} ${Boolean(exported?.deletedAt)}`);
}
