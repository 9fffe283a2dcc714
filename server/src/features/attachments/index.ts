import { attachFile, deleteAttachment, getAttachment, listAttachments } from "@wiki/contract/attachments";
import { reachableDocuments } from "../../core/access.ts";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { loadDocument } from "../documents/read.ts";
import { findShare } from "../shares/recipient-view.ts";
import { hashFileName, storeAttachment } from "./store.ts";

export const attachments: Feature = {
  operations: [
    operation(listAttachments, "owner", async (tx, { id }) => {
      await loadDocument(tx, id);
      const query = tx.db.selectFrom("attachments").select(["id", "name", "size", "createdAt"]);
      return wholeList(
        await query.where("ownerId", "=", tx.userId).where("documentId", "=", id).orderBy("id").execute(),
      );
    }),

    operation(attachFile, "owner", async (tx, { id, name, bytes }) => {
      await loadDocument(tx, id);
      return storeAttachment(tx, id, name, bytes);
    }),

    operation(getAttachment, "person", async (tx, { id, name }) => {
      const { content } = found((await ownFile(tx, id, name)) ?? (await sharedFile(tx, id, name)), "file");
      // Never the file's own type, so that a browser cannot be led to run it.
      return {
        fileName: name,
        contentType: "application/octet-stream",
        content: content as Uint8Array<ArrayBuffer>,
      };
    }),

    operation(deleteAttachment, "owner", async (tx, { id, name }) => {
      const deleted = await tx.db
        .deleteFrom("attachments")
        .where("ownerId", "=", tx.userId)
        .where("documentId", "=", id)
        .where("nameHash", "=", hashFileName(tx, name))
        .returning("id")
        .executeTakeFirst();
      found(deleted, "file");
      tx.hint("documents", id);
      return {};
    }),
  ],
};

function ownFile(tx: Tx, id: string, name: string): Promise<{ content: Uint8Array } | undefined> {
  return tx.db
    .selectFrom("attachments")
    .innerJoin("documents", "documents.id", "attachments.documentId")
    .select("attachments.content")
    .where(reachableDocuments(tx))
    .where("attachments.ownerId", "=", tx.userId)
    .where("attachments.documentId", "=", id)
    .where("attachments.nameHash", "=", hashFileName(tx, name))
    .executeTakeFirst();
}

async function sharedFile(tx: Tx, id: string, name: string): Promise<{ content: Uint8Array } | undefined> {
  const share = await findShare(tx, id);
  if (!share) return undefined;
  const nameHash = hashFileName(await tx.keyOf(share.ownerId), name);
  return tx.db
    .selectFrom("sharedAttachments")
    .select("content")
    .where("documentId", "=", id)
    .where("nameHash", "=", nameHash)
    .executeTakeFirst();
}
