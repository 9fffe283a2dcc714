import { type Dashboard, getDashboard } from "@wiki/contract/dashboard";
import { sql } from "kysely";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { awaitsApproval } from "../approvals/read.ts";

export const dashboard: Feature = {
  operations: [
    operation(getDashboard, "owner", async (tx) => {
      const { db, userId } = tx;
      const own = sql`owner_id = ${userId}`;
      const { rows } = await sql<Dashboard>`select
        (select count(*) from memories where ${own} and state = 'pending') as pending_memories,
        (select count(*) from suggestions where ${own} and state = 'pending') as pending_suggestions,
        (select count(*) from outbound_requests where ${own} and ${awaitsApproval(tx)}) as pending_approvals,
        (select count(*) from comments where ${own} and state = 'open' and exists (
          select from documents where ${own} and id = comments.document_id and deleted_at is null
        )) as open_comments,
        (select min(next_run_at) from tasks where ${own}) as next_run_at,
        exists (select from connections where ${own} and kind != 'builtin' and revoked_at is null) as has_connection,
        exists (select from brief_versions where ${own}) as has_brief`.execute(db);
      return rows[0] as Dashboard;
    }),
  ],
};
