import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { hashTitle } from "../documents/read.ts";
import { linksIn } from "../links/record.ts";
import { hashName } from "../links/resolve.ts";
import { insertRows, type NewRow } from "./insert-rows.ts";
import type { PageRows, PlannedPage, PreparedPage } from "./plan.ts";

export type ReadyPage = PlannedPage & PreparedPage & { folderId: string | null };

/** Does for a batch what `insertDocument` does for one page, in four statements. Returns the pages' ids. */
export async function storePages(tx: Tx, batch: ReadyPage[]): Promise<string[]> {
  const documents: NewRow<"documents">[] = [];
  const revisions: NewRow<"revisions">[][] = [];
  const links: NewRow<"links">[][] = [];
  const aliases: NewRow<"aliases">[] = [];
  for (const ready of batch) {
    const { title, body, folderId } = ready;
    const rows = ready.rows?.(tx) ?? newPage(tx);
    const { id: documentId, version, updatedByKind, updatedAt } = rows.page;
    const sealedTitle = tx.seal(title);
    documents.push({
      ...rows.page,
      folderId,
      title: sealedTitle,
      titleHash: hashTitle(tx, title),
      body: tx.seal(body),
    });
    const only = { documentId, version, title: sealedTitle, folderId, undo: null, undoIsSnapshot: false };
    revisions.push(
      rows.revisions.length > 0
        ? rows.revisions
        : [{ ...only, authorKind: updatedByKind, runId: null, createdAt: updatedAt }],
    );
    links.push((await linksIn(tx, body)).map((link) => ({ ...link, documentId })));
    for (const former of rows.formerTitles)
      aliases.push({ documentId, titleHash: hashTitle(tx, former), nameHash: hashName(tx, former) });
  }
  await insertRows(tx, "documents", documents);
  await insertRows(tx, "revisions", revisions.flat());
  await insertRows(tx, "links", links.flat());
  await insertRows(tx, "aliases", aliases);
  tx.hint("documents");
  return documents.map(({ id }) => id);
}

function newPage({ now }: Tx): PageRows {
  return {
    page: {
      id: newId(),
      kind: "page",
      authorKind: "user",
      updatedByKind: "user",
      version: 1,
      seenVersion: 1,
      createdAt: now,
      updatedAt: now,
    },
    revisions: [],
    formerTitles: [],
  };
}
