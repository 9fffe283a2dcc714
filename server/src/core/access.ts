import { type Expression, type SqlBool, sql } from "kysely";
import type { Tx } from "./transaction.ts";

/**
 * The rows of `documents` that the actor may reach, Trash aside. Every query for documents starts
 * from this, so what is forbidden looks like what is missing.
 */
export function reachableDocuments(tx: Tx): Expression<SqlBool> {
  const { actor } = tx;
  const live = sql`documents.owner_id = ${tx.userId} and documents.deleted_at is null`;
  if (actor.kind === "person" || !actor.folderIds) return sql`${live}`;
  return sql`${live} and case documents.kind
    when 'runlog' then documents.created_by_connection_id = ${actor.connectionId}
    else documents.folder_id in ${withinFolders(tx, actor.folderIds)} end`;
}

/** The rows of `folders` that the actor may reach. */
export function reachableFolders(tx: Tx): Expression<SqlBool> {
  const { actor } = tx;
  const own = sql`folders.owner_id = ${tx.userId}`;
  if (actor.kind === "person" || !actor.folderIds) return sql`${own}`;
  return sql`${own} and folders.id in ${withinFolders(tx, actor.folderIds)}`;
}

/** The ids of these folders and of all below them. */
export function withinFolders(tx: Tx, folderIds: readonly string[]): Expression<string> {
  return sql`(with recursive subtree as (
      select id from folders where owner_id = ${tx.userId} and id = any(${folderIds})
      union
      select child.id from folders child
      join subtree on child.owner_id = ${tx.userId} and child.parent_id = subtree.id
    ) select id from subtree)`;
}

export function isLimitedToFolders({ actor }: Tx): boolean {
  return actor.kind === "agent" && actor.folderIds !== null;
}
