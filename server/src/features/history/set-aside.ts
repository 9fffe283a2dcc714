import { getSetAside, listSetAside, restoreSetAside, setAside } from "@wiki/contract/history";
import { found } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { keepRevision } from "../documents/collapse.ts";
import { type Content, requireDocument } from "../documents/read.ts";
import { restoreContent } from "./restore.ts";

export const setAsideOperations: Operation[] = [
  operation(setAside, "owner", async (tx, { id, title, body, folderId = null }) => {
    await requireDocument(tx, id);
    await keepRevision(tx, id);
    await tx.db
      .insertInto("setAsideDrafts")
      .values({
        ownerId: tx.userId,
        id: newId(),
        documentId: id,
        title: tx.seal(title),
        body: tx.seal(body),
        folderId,
        contentHash: hashDraft(tx, { title, body, folderId }),
        createdAt: tx.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tx.hint("documents", id);
    return {};
  }),

  operation(listSetAside, "owner", async (tx, { id }) => {
    await requireDocument(tx, id);
    const drafts = tx.db
      .selectFrom("setAsideDrafts")
      .select(["id", "createdAt"])
      .where("ownerId", "=", tx.userId)
      .where("documentId", "=", id);
    return wholeList(await drafts.orderBy("id", "desc").execute());
  }),

  operation(getSetAside, "owner", (tx, { id, draftId }) => readDraft(tx, id, draftId)),

  operation(restoreSetAside, "owner", async (tx, { id, draftId }) =>
    restoreContent(tx, id, await readDraft(tx, id, draftId)),
  ),
];

export function hashDraft(tx: Tx, { title, body, folderId }: Content): string {
  return tx.hash("draft", JSON.stringify([title, body, folderId]));
}

async function readDraft(tx: Tx, documentId: string, id: string): Promise<Content> {
  const draft = await tx.db
    .selectFrom("setAsideDrafts")
    .select(["title", "body", "folderId"])
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", documentId)
    .where("id", "=", id)
    .executeTakeFirst();
  return found(draft, "draft");
}
