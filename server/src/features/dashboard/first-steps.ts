import { getFirstSteps, hideFirstSteps } from "@wiki/contract/dashboard";
import { sql } from "kysely";
import { type Operation, operation } from "../../core/operation.ts";

const KEY = "firstSteps";

export const firstStepsOperations: Operation[] = [
  operation(getFirstSteps, "owner", async (tx) => {
    const dismissal = await sql`select 1 from notice_dismissals
      where owner_id = ${tx.userId} and notice_key = ${KEY}`.execute(tx.db);
    if (dismissal.rows.length > 0) return { hidden: true, firstPage: null };
    const { rows } = await sql<{ id: string; title: string; read: boolean }>`
      select d.id, d.title, d.seen_version > 0 as read
      from runs r
        join connections c on c.owner_id = r.owner_id and c.id = r.connection_id and c.kind != 'builtin'
        join revisions v on v.owner_id = r.owner_id and v.run_id = r.id and v.version = 1
        join documents d on d.owner_id = r.owner_id and d.id = v.document_id
      where r.owner_id = ${tx.userId} and d.kind = 'page' and d.deleted_at is null
      order by r.started_at, d.id limit 1`.execute(tx.db);
    return { hidden: false, firstPage: rows[0] ?? null };
  }),

  operation(hideFirstSteps, "owner", async (tx) => {
    await sql`insert into notice_dismissals values (${tx.userId}, ${KEY}, ${tx.now})
      on conflict do nothing`.execute(tx.db);
    tx.hint("notifications");
    return {};
  }),
];
