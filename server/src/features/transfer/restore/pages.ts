import { hash } from "node:crypto";
import { UNTITLED } from "@wiki/contract/documents";
import { DAY, shifted } from "../../../core/clock.ts";
import type { Tx } from "../../../core/transaction.ts";
import { checkUndo } from "../../documents/undo-record.ts";
import { type Manifest, RECORDS } from "../manifest.ts";
import type { PageRows, PlannedPage } from "../plan.ts";
import { decodeText } from "../plan-markdown.ts";
import type { Records } from "./records.ts";
import { type Restoring, sealOrNull } from "./restoring.ts";

type Page = Manifest["pages"][number];
type History = Records["revisions"];

/** Trash is swept after 30 days, and an old export's should last a week. */
const LONGEST_IN_TRASH = 23 * DAY;
const MOST_STEPS_TO_A_SNAPSHOT = 1000;
const LINK_IN_LOG = /\]\(https?:\/\/[^\s()]{1,500}\/(documents|runs)\/([0-9a-f-]{36})\)/g;
const HISTORY_LEFT = "The page came in without its history, which no longer fits its text.";

export function planPages({ services }: Tx, restoring: Restoring, manifest: Manifest): PlannedPage[] {
  const { archive, records, ids } = restoring;
  const folders = new Map<string | null, string[]>(manifest.folders.map(({ id, names }) => [id, names]));
  const histories = Map.groupBy(records.revisions, ({ documentId }) => documentId);
  const aliases = Map.groupBy(records.aliases, ({ documentId }) => documentId);
  const listsAliases = archive.files.has(`${RECORDS}/aliases.json`);

  return manifest.pages.map((page) => ({
    path: page.path.normalize("NFC"),
    title: page.title,
    folder: folders.get(page.folderId) ?? [],
    id: ids.of(page.id),
    inTrash: page.deletedAt !== null,
    prepare(bytes) {
      const isEdited = page.sha256 !== undefined && page.sha256 !== hash("sha256", bytes);
      // A page that is saved while the export runs has revisions that are newer than its file.
      const all = (histories.get(page.id) ?? []).filter(
        ({ version }) => version <= (page.version ?? version),
      );
      const history = !isEdited && leadsBack(page, all, bytes.length) ? all : [];
      if (history.length === 0 && all.length > 1)
        archive.skipped.push({ path: page.path, reason: HISTORY_LEFT });

      let body = isEdited ? decodeText(bytes) : Buffer.from(bytes).toString();
      if (page.kind === "runlog" && history.length <= 1)
        body = body.replace(LINK_IN_LOG, (_, kind, id) => `](${services.publicUrl}/${kind}/${ids.of(id)})`);
      const formerTitles = listsAliases
        ? (aliases.get(page.id) ?? []).map(({ title }) => title)
        : all.map(({ title }) => title).filter((title) => title !== page.title && title !== UNTITLED);
      return {
        body,
        files: page.files.map(({ path, name }) => ({ path: path.normalize("NFC"), name })),
        rows: (tx) => ({ ...rowsOf(tx, restoring, page, history), formerTitles }),
      };
    },
  }));
}

/** Whether each revision can be read, in bounded time and within a page's size. */
function leadsBack(page: Page, history: History, bytes: number): boolean {
  if (page.version !== undefined && history.at(-1)?.version !== page.version) return false;
  let size: number | null = bytes;
  let steps = 0;
  let later = Number.POSITIVE_INFINITY;
  for (const { version, undo, undoIsSnapshot } of history.toReversed()) {
    if (undo !== null) size = checkUndo(Buffer.from(undo, "base64"), undoIsSnapshot ? 0 : size);
    steps = undoIsSnapshot ? 0 : steps + 1;
    if (size === null || version >= later || steps > MOST_STEPS_TO_A_SNAPSHOT) return false;
    later = version;
  }
  return true;
}

function rowsOf(tx: Tx, { ids }: Restoring, page: Page, history: History): Omit<PageRows, "formerTitles"> {
  const { kind, authorKind, createdAt, updatedAt, deletedAt } = page;
  const id = ids.of(page.id);
  const last = history.at(-1);
  const version = last?.version ?? 1;
  const earliestDeletion = shifted(tx.now, -LONGEST_IN_TRASH);
  return {
    page: {
      id,
      kind,
      authorKind,
      createdAt,
      updatedAt,
      deletedAt: deletedAt && [deletedAt, earliestDeletion].sort().at(-1),
      createdByConnectionId: ids.orNull(page.createdByConnectionId),
      updatedByKind: last?.authorKind ?? authorKind,
      updatedByRunId: ids.stored("runs", last?.runId ?? null),
      version,
      seenVersion: Math.min(page.seenVersion ?? version, version),
      agentVersion: history.findLast((revision) => revision.authorKind === "agent")?.version ?? 0,
    },
    revisions: history.map((row) => ({
      ...row,
      documentId: id,
      title: tx.seal(row.title),
      folderId: ids.orNull(row.folderId),
      undo: sealOrNull<Uint8Array>(tx, row.undo === null ? null : Buffer.from(row.undo, "base64")),
      runId: ids.stored("runs", row.runId),
    })),
  };
}
