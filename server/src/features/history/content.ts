import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import type { Content } from "../documents/read.ts";
import { applyUndos } from "../documents/undo-record.ts";

type Step = Omit<Content, "body"> & { version: number; body: string | null; undo: Uint8Array | null };

/**
 * An owner's page as it was at `version`, or at the nearest earlier revision if that one collapsed.
 * Before the first it is empty, as version 0. The caller checks that the actor may see the page.
 */
export async function contentAt(
  tx: Tx,
  documentId: string,
  version: number,
): Promise<Content & { version: number }> {
  // One statement, so that a save cannot come between reading the text and its undo records.
  const { rows } = await sql<Step>`
    with history as not materialized (
      select * from revisions where owner_id = ${tx.userId} and document_id = ${documentId}
    ), wanted as (
      select version, title, folder_id from history where version <= ${version} order by version desc limit 1
    ), snapshot as (
      select min(version) as version from history where version > ${version} and undo_is_snapshot
    )
    select version, title, folder_id, null::bytea as undo, (
      select body from documents
      where owner_id = ${tx.userId} and id = ${documentId} and (select version from snapshot) is null
    ) as body from wanted
    union all
    select version, null, null, undo, null from history
    where undo is not null and exists (select from wanted)
      and version > ${version} and version <= coalesce((select version from snapshot), 2147483647)
    order by version desc`.execute(tx.db);
  const wanted = rows.at(-1);
  if (!wanted) return { version: 0, title: "", body: "", folderId: null };
  const body = applyUndos(
    wanted.body ?? "",
    rows.flatMap(({ undo }) => (undo ? [undo] : [])),
  );
  return { version: wanted.version, title: wanted.title, folderId: wanted.folderId, body };
}
