import type { Output } from "@wiki/contract/receipts";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";

/** The pages that a run wrote, from their history: what it did, whatever it claimed. */
export async function outputsOf(tx: Tx, runId: string): Promise<Output[]> {
  const { rows: revisions } = await sql<{ documentId: string; version: number; continues: boolean | null }>`
    select document_id, version, (
      select earlier.run_id = r.run_id from revisions earlier
      where earlier.owner_id = r.owner_id and earlier.document_id = r.document_id and earlier.version < r.version
      order by earlier.version desc limit 1
    ) as continues
    from revisions r where owner_id = ${tx.userId} and run_id = ${runId}
    order by created_at, document_id, version`.execute(tx.db);
  if (revisions.length === 0) return [];
  const byPage = Map.groupBy(revisions, ({ documentId }) => documentId);
  const { rows: pages } = await sql<Omit<Output, "spans">>`
    select id, title, deleted_at is not null as in_trash from documents
    where owner_id = ${tx.userId} and id = any(${[...byPage.keys()]}) and kind = 'page'`.execute(tx.db);
  const pageById = new Map(pages.map((page) => [page.id, page]));
  return [...byPage].flatMap(([id, written]) => {
    const page = pageById.get(id);
    return page ? { ...page, spans: spansOf(written) } : [];
  });
}

/** A span ends where somebody else wrote. */
function spansOf(revisions: { version: number; continues: boolean | null }[]): Output["spans"] {
  const spans: Output["spans"] = [];
  for (const { version, continues } of revisions.toSorted((a, b) => a.version - b.version)) {
    const last = spans.at(-1);
    if (last && continues) last.lastVersion = version;
    else spans.push({ firstVersion: version, lastVersion: version });
  }
  return spans;
}

export function wasCreated({ spans }: Output): boolean {
  return spans[0]?.firstVersion === 1;
}
