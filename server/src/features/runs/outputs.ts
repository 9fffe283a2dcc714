import type { Output } from "@wiki/contract/receipts";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";

/** The pages that a run wrote, from their history: what it did, whatever it claimed. */
export async function outputsOf(tx: Tx, runId: string): Promise<Output[]> {
  // Within a span, the count of everybody else's revisions so far stays the same.
  const { rows } = await sql<Output>`
    with written as (
      select document_id, min(version) as first, max(version) as last, min(created_at) as began
      from revisions where owner_id = ${tx.userId} and run_id = ${runId} group by document_id
    )
    select d.id, d.title, d.deleted_at is not null as in_trash, (
      select json_agg(json_build_object('firstVersion', first, 'lastVersion', last) order by first)
      from (
        select min(version) as first, max(version) as last
        from (
          select version, run_id,
            count(*) filter (where run_id is distinct from ${runId}) over (order by version) as others
          from revisions r
          where r.owner_id = d.owner_id and r.document_id = d.id
            and r.version between written.first and written.last
        ) history
        where run_id = ${runId} group by others
      ) spans
    ) as spans
    from written join documents d on d.owner_id = ${tx.userId} and d.id = written.document_id
    where d.kind = 'page' order by written.began, d.id`.execute(tx.db);
  return rows;
}

export function wasCreated({ spans }: Output): boolean {
  return spans[0]?.firstVersion === 1;
}
