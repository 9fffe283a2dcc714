import {
  type Dashboard,
  dismissNotice,
  getDashboard,
  listWaitingComments,
  NoticeKey,
  noteVisit,
} from "@wiki/contract/dashboard";
import { sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import { DAY, HOUR, MINUTE, shifted } from "../../core/clock.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { awaitsApproval } from "../approvals/read.ts";
import { firstStepsOperations } from "./first-steps.ts";

const DISMISSED_FOR = 6 * HOUR;
const NEW_VISIT_AFTER = 30 * MINUTE;
const UNANSWERED_SHOWN_FOR = 14 * DAY;

export const dashboard: Feature = {
  operations: [
    ...firstStepsOperations,

    operation(getDashboard, "owner", async (tx) => {
      const own = sql`owner_id = ${tx.userId}`;
      const { rows } = await sql<Omit<Dashboard, "notices"> & { dismissed: string[] }>`select
        (select count(*) from memories where ${own} and state = 'pending') as pending_memories,
        (select count(*) from suggestions where ${own} and state = 'pending') as pending_suggestions,
        (select count(*) from outbound_requests where ${own} and ${awaitsApproval(tx)}) as pending_approvals,
        (select count(*) from comments where ${own} and state = 'open' and (
          -- Not a join, for which the planner may walk through all the pages.
          select deleted_at is null from documents where ${own} and id = comments.document_id
        )) as open_comments,
        (select min(next_run_at) from tasks where ${own}) as next_run_at,
        exists (select from connections where ${own} and kind != 'builtin' and revoked_at is null) as has_connection,
        exists (select from brief_versions where ${own}) as has_brief,
        exists (select from runs where ${own}) as has_run,
        array(select notice_key from notice_dismissals
          where ${own} and dismissed_at > ${shifted(tx.now, -DISMISSED_FOR)}) as dismissed`.execute(tx.db);
      const { dismissed, ...counts } = rows[0] as (typeof rows)[number];
      return {
        ...counts,
        notices: NoticeKey.options.filter((key) => counts[key] > 0 && !dismissed.includes(key)),
      };
    }),

    operation(dismissNotice, "owner", async (tx, { key }) => {
      await sql`insert into notice_dismissals values (${tx.userId}, ${key}, ${tx.now})
        on conflict (owner_id, notice_key) do update set dismissed_at = excluded.dismissed_at`.execute(tx.db);
      tx.hint("notifications");
      return {};
    }),

    operation(noteVisit, "owner", async (tx) => {
      const { rows } = await sql<{
        previousVisitAt: string | null;
      }>`insert into visits values (${tx.userId}, ${tx.now})
        on conflict (owner_id) do update set last_seen_at = excluded.last_seen_at,
          previous_visit_at = case when visits.last_seen_at < ${shifted(tx.now, -NEW_VISIT_AFTER)}
            then visits.last_seen_at else visits.previous_visit_at end
        returning previous_visit_at`.execute(tx.db);
      return { previousVisitAt: rows[0]?.previousVisitAt ?? null };
    }),

    operation(listWaitingComments, "owner", (tx, { kind, cursor }) => {
      // Without a model the built-in runner declines every comment, which is no real answer.
      const unanswered = sql<boolean>`exists (select from runs where runs.owner_id = comments.owner_id
        and runs.id = comments.handled_by_run_id and runs.ended_at > ${shifted(tx.now, -UNANSWERED_SHOWN_FOR)}
        and (comments.outcome = 'unanswered' or (runs.connection_id = runs.task_id and runs.usage is null)))`;
      const comments = tx.db
        .selectFrom("comments")
        .innerJoin("documents", "documents.id", "comments.documentId")
        .select(["comments.id", "documentId", "documents.title", "comments.body", "comments.createdAt"])
        .where("comments.ownerId", "=", tx.userId)
        .where(reachableDocuments(tx))
        .where(kind === "open" ? sql<boolean>`comments.state = 'open'` : unanswered);
      return newestFirst(comments, "comments.createdAt", cursor);
    }),
  ],
};
