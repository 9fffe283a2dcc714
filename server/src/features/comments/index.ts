import {
  createComment,
  deleteComment,
  editComment,
  listComments,
  reopenComment,
  resolveComment,
  sendCommentToAi,
} from "@wiki/contract/comments";
import type { Updateable } from "kysely";
import { AppError, found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { newId } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";
import { readUser } from "../account/user.ts";
import { requireDocument } from "../documents/read.ts";
import { findShare, selectSharedComments, withdrawComment } from "../shares/recipient-view.ts";
import { selectComments } from "./read.ts";

const OPEN = { state: "open", heldByRunId: null, handledByRunId: null, outcome: null, reply: null } as const;

export const comments: Feature = {
  operations: [
    operation(listComments, "person", async (tx, { id, cursor }) => {
      if (await findShare(tx, id))
        return newestFirst(selectSharedComments(tx, id), "sharedComments.createdAt", cursor);
      await requireDocument(tx, id);
      return newestFirst(selectComments(tx).where("documentId", "=", id), "comments.createdAt", cursor);
    }),

    operation(createComment, "person", async (tx, { id: documentId, body, quote }) => {
      const share = await findShare(tx, documentId);
      if (!share) await requireDocument(tx, documentId);
      if (share?.role === "read")
        throw new AppError("forbidden", "This page is shared with you for reading only.");
      const ownerId = share?.ownerId ?? tx.userId;
      const key = await tx.keyOf(ownerId);
      const id = newId();
      await tx.db
        .insertInto("comments")
        .values({
          ownerId,
          id,
          documentId,
          authorId: tx.userId,
          authorEmail: share ? key.seal((await readUser(tx)).email) : null,
          body: key.seal(body),
          quote: quote ? key.seal(quote) : null,
          // A recipient's comment is discussion until the owner sends it to AI.
          instructedAt: share ? null : tx.now,
          createdAt: tx.now,
        })
        .execute();
      tx.hint("comments", documentId);
      return share
        ? selectSharedComments(tx, documentId).where("id", "=", id).executeTakeFirstOrThrow()
        : selectComments(tx).where("id", "=", id).executeTakeFirstOrThrow();
    }),

    operation(editComment, "owner", async (tx, { id, body }) => {
      if ((await load(tx, id)).authorId !== tx.userId)
        throw new AppError("forbidden", "You can edit only your own comments.");
      return change(tx, id, { ...OPEN, body: tx.seal(body), instructedAt: tx.now });
    }),

    operation(resolveComment, "owner", (tx, { id }) =>
      change(tx, id, { state: "handled", heldByRunId: null }),
    ),

    operation(reopenComment, "owner", async (tx, { id }) =>
      change(tx, id, { ...OPEN, instructedAt: (await load(tx, id)).instructedAt && tx.now }),
    ),

    operation(sendCommentToAi, "owner", (tx, { id }) => change(tx, id, { ...OPEN, instructedAt: tx.now })),

    operation(deleteComment, "person", async (tx, { id }) => {
      if (await withdrawComment(tx, id)) return {};
      tx.hint("comments", (await load(tx, id)).documentId);
      await tx.db.deleteFrom("comments").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
      return {};
    }),
  ],
};

async function load(
  tx: Tx,
  id: string,
): Promise<{ documentId: string; authorId: string | null; instructedAt: string | null }> {
  const query = tx.db.selectFrom("comments").select(["documentId", "authorId", "instructedAt"]);
  return found(
    await query.where("ownerId", "=", tx.userId).where("id", "=", id).executeTakeFirst(),
    "comment",
  );
}

async function change(
  tx: Tx,
  id: string,
  values: Updateable<Tables["comments"]>,
): Promise<Record<string, never>> {
  const query = tx.db
    .updateTable("comments")
    .set(values)
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id);
  tx.hint("comments", found(await query.returning("documentId").executeTakeFirst(), "comment").documentId);
  return {};
}
