import type { Span } from "@wiki/contract/receipts";
import { sql } from "kysely";
import { diff3Merge } from "node-diff3";
import { found } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import { type Content, loadDocument } from "../documents/read.ts";
import { applyUndos } from "../documents/undo-record.ts";

/** What a page was before and after one span of a run. */
export interface Edit {
  before: Content;
  after: Content;
}

/** Undefined when no earlier revision exists: the span made the page, or its history was purged. */
export async function readEdit(
  tx: Tx,
  id: string,
  { firstVersion, lastVersion }: Span,
): Promise<Edit | undefined> {
  const earlier = await tx.db
    .selectFrom("revisions")
    .select("version")
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", id)
    .where("version", "<", firstVersion)
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();
  return (
    earlier && {
      before: await readRevision(tx, id, earlier.version),
      after: await readRevision(tx, id, lastVersion),
    }
  );
}

export async function readRevision(tx: Tx, id: string, version: number): Promise<Content> {
  const current = await loadDocument(tx, id);
  const ofPage = tx.db.selectFrom("revisions").where("ownerId", "=", tx.userId).where("documentId", "=", id);
  const nextSnapshot = ofPage
    .select(sql<number>`min(version)`.as("version"))
    .where("version", ">", version)
    .where("undoIsSnapshot", "=", true);
  const chain = await ofPage
    .select(["version", "title", "folderId", "undo"])
    .where("version", ">=", version)
    .where("version", "<=", sql<number>`coalesce(${nextSnapshot}, ${current.version})`)
    .orderBy("version", "desc")
    .execute();
  const { title, folderId } = found(
    chain.find((revision) => revision.version === version),
    "version of the page",
  );
  return {
    title,
    folderId,
    body: applyUndos(
      current.body,
      chain.slice(0, -1).flatMap(({ undo }) => (undo ? [undo] : [])),
    ),
  };
}

/** Both sides' changes to `base`, or null where they overlap. */
export function mergeText(base: string, mine: string, theirs: string): string | null {
  if (mine === base) return theirs;
  if (theirs === base) return mine;
  const regions = diff3Merge(mine.split("\n"), base.split("\n"), theirs.split("\n"));
  return regions.some(({ conflict }) => conflict) ? null : regions.flatMap(({ ok }) => ok ?? []).join("\n");
}

export async function trashDocument(tx: Tx, id: string): Promise<void> {
  await tx.db
    .updateTable("documents")
    .set({ deletedAt: tx.now, changeNumber: sql`default` })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .execute();
  tx.hint("documents", id);
}
