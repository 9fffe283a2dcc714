import type { Comment } from "@wiki/contract/comments";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

/** Taken from the page's history, so it shows what the run did and not what it claimed. */
const change = sql<Comment["change"]>`(
  select json_build_object('firstVersion', min(version), 'lastVersion', max(version))
  from revisions
  where revisions.owner_id = comments.owner_id and revisions.document_id = comments.document_id
    and revisions.run_id = comments.handled_by_run_id
  having count(*) > 0)`;

// Comments that were stored without an address have it from their share.
const authorEmail = sql<
  string | null
>`coalesce(comments.author_email, (select email from shares where shares.owner_id = comments.owner_id
  and shares.document_id = comments.document_id and shares.recipient_id = comments.author_id))`;

export function selectComments(tx: Tx): SelectQueryBuilder<Tables, "comments", Comment> {
  return tx.db
    .selectFrom("comments")
    .select(["id", "documentId", "authorId", "body", "quote", "state", "handledByRunId", "outcome", "reply"])
    .select([
      "createdAt",
      change.as("change"),
      authorEmail.as("authorEmail"),
      sql<boolean>`instructed_at is not null`.as("instructs"),
    ])
    .where("ownerId", "=", tx.userId);
}
