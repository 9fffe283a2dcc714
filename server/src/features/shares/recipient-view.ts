import type { Comment } from "@wiki/contract/comments";
import type { Document } from "@wiki/contract/documents";
import type { Role } from "@wiki/contract/shares";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

export function findShare(tx: Tx, documentId: string): Promise<{ ownerId: string; role: Role } | undefined> {
  return tx.db
    .selectFrom("sharedPages")
    .select(["ownerId", "role"])
    .where("id", "=", documentId)
    .executeTakeFirst();
}

/** The released text, with nothing of the owner's folders, runs or history. */
export async function readSharedPage(tx: Tx, id: string): Promise<Document | undefined> {
  const page = await tx.db
    .selectFrom("sharedPages")
    .select(["ownerId", "title", "body", "version", "updatedAt", "sharedAt", "sharedBy", "role"])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!page) return undefined;
  const { sharedAt, sharedBy, role, ...released } = page;
  return {
    ...released,
    id,
    folderId: null,
    kind: "page",
    authorKind: "user",
    updatedBy: { kind: "user", runId: null, label: null },
    seenVersion: page.version,
    unseenAgentEdit: false,
    createdAt: sharedAt,
    deletedAt: null,
    shared: { by: sharedBy, role },
  };
}

/** The comments since the share began, without their state or agents' replies. */
export function selectSharedComments(
  tx: Tx,
  documentId: string,
): SelectQueryBuilder<Tables, "sharedComments", Comment> {
  return tx.db
    .selectFrom("sharedComments")
    .select(["id", "documentId", "authorId", "authorEmail", "body", "quote", "createdAt"])
    .select([sql<"open">`'open'`.as("state"), sql<boolean>`false`.as("instructs")])
    .select(
      (["handledByRunId", "outcome", "reply", "change"] as const).map((name) => sql<null>`null`.as(name)),
    )
    .where("documentId", "=", documentId);
}

/** Deletes a recipient's own comment on somebody else's page. */
export async function withdrawComment(tx: Tx, id: string): Promise<boolean> {
  const { rows } = await sql<{ done: true | null }>`select withdraw_comment(${id}) as done`.execute(tx.db);
  return Boolean(rows[0]?.done);
}
