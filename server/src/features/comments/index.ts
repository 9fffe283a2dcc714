import { createComment, listComments } from "@wiki/contract/comments";
import { reachableDocuments } from "../../core/access.ts";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { newId } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { selectComments } from "./read.ts";

export const comments: Feature = {
  operations: [
    operation(listComments, "owner", async (tx, { id, cursor }) => {
      await requireDocument(tx, id);
      return newestFirst(selectComments(tx).where("documentId", "=", id), "comments.createdAt", cursor);
    }),

    operation(createComment, "owner", async (tx, { id: documentId, body, quote }) => {
      await requireDocument(tx, documentId);
      const id = newId();
      await tx.db
        .insertInto("comments")
        .values({
          ownerId: tx.userId,
          id,
          documentId,
          authorId: tx.userId,
          body: tx.seal(body),
          quote: quote ? tx.seal(quote) : null,
          instructedAt: tx.now,
          createdAt: tx.now,
        })
        .execute();
      tx.hint("comments", documentId);
      return selectComments(tx).where("id", "=", id).executeTakeFirstOrThrow();
    }),
  ],
};

async function requireDocument(tx: Tx, id: string): Promise<void> {
  const query = tx.db.selectFrom("documents").select("id").where(reachableDocuments(tx)).where("id", "=", id);
  found(await query.executeTakeFirst(), "page");
}
