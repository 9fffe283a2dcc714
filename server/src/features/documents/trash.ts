import {
  deleteDocument,
  deleteForGood,
  emptyTrash,
  listTrash,
  restoreDocument,
} from "@wiki/contract/documents";
import { type Expression, type SqlBool, sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import { found } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { selectSummaries, withAuthor } from "./read.ts";

export const trashOperations: Operation[] = [
  operation(deleteDocument, "owner", async (tx, { id }) => {
    await trashDocument(tx, id);
    return {};
  }),

  operation(restoreDocument, "owner", async (tx, { id }) => {
    await setDeletedAt(tx, id, sql`owner_id = ${tx.userId}`, null);
    return {};
  }),

  operation(listTrash, "owner", async (tx, { cursor }) => {
    const { items, nextCursor } = await newestFirst(
      selectSummaries(tx, inTrash(tx)),
      "documents.deletedAt",
      cursor,
    );
    return { items: items.map(withAuthor), nextCursor };
  }),

  operation(deleteForGood, "owner", async (tx, { id }) => {
    const erase = tx.db.deleteFrom("documents").where(inTrash(tx)).where("id", "=", id).returning("id");
    found(await erase.executeTakeFirst(), "page", "Only a page in Trash can be deleted for good.");
    tx.hint("documents", id);
    return {};
  }),

  operation(emptyTrash, "owner", async (tx) => {
    await tx.db.deleteFrom("documents").where(inTrash(tx)).execute();
    tx.hint("documents");
    return {};
  }),
];

export function trashDocument(tx: Tx, id: string): Promise<void> {
  return setDeletedAt(tx, id, reachableDocuments(tx), tx.now);
}

async function setDeletedAt(
  tx: Tx,
  id: string,
  among: Expression<SqlBool>,
  deletedAt: string | null,
): Promise<void> {
  const changed = await tx.db
    .updateTable("documents")
    .set({ deletedAt, changeNumber: sql`default` })
    .where(among)
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirst();
  found(changed, "page");
  tx.hint("documents", id);
  tx.hint("comments", id);
}

function inTrash(tx: Tx): Expression<SqlBool> {
  return sql`documents.owner_id = ${tx.userId} and documents.deleted_at is not null`;
}
