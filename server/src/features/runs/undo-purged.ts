import type { UndoItem } from "@wiki/contract/receipts";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import type { Reversal } from "./reversal.ts";

/** Call before a page's history is purged: afterwards nothing else tells which runs wrote it. */
export async function notePurge(tx: Tx, documentId: string): Promise<void> {
  await sql`insert into run_leftovers (owner_id, run_id, id, reason)
    select distinct runs.owner_id, runs.id, documents.id, 'history_purged'
    from documents
      join revisions on revisions.owner_id = documents.owner_id and revisions.document_id = documents.id
      join runs on runs.owner_id = revisions.owner_id and runs.id = revisions.run_id
    where documents.owner_id = ${tx.userId} and documents.id = ${documentId}
      and documents.kind = 'page' and runs.undone_at is null
    on conflict do nothing`.execute(tx.db);
}

/** The pages that Undo run has left alone. Before it has run, those are the purged ones. */
export async function pagesLeft(tx: Tx, runId: string): Promise<UndoItem[]> {
  const ofRun = tx.db
    .selectFrom("runLeftovers")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where("runId", "=", runId);
  const pages = await tx.db
    .selectFrom("documents")
    .select(["id", "title as text"])
    .where("ownerId", "=", tx.userId)
    .where("id", "in", ofRun)
    .orderBy("id")
    .execute();
  return pages.map((page) => ({ ...page, kind: "page" }));
}

export async function reversePurged(tx: Tx, runId: string): Promise<Reversal[]> {
  return (await pagesLeft(tx, runId)).map((item) => ({ item, left: ["history_purged"] }));
}
