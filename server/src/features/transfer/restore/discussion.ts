import { hashDraft } from "../../history/set-aside.ts";
import { type Restoring, restoreRows, sealOrNull } from "./restoring.ts";

/** Comments, and the drafts that conflicts set aside. */
export async function restoreDiscussion(restoring: Restoring): Promise<void> {
  const { records, ids } = restoring;
  const addresses = new Map(records.shares.map(({ recipientId, email }) => [recipientId, email]));
  await restoreRows(
    restoring,
    "comments",
    records.comments,
    (tx, { ownerId, authorId, authorEmail, ...row }) => {
      const documentId = ids.stored("documents", row.documentId);
      if (!documentId) return null;
      // An import cannot write as somebody else, so a recipient's comment keeps only their address.
      const isOwn = authorId === ownerId;
      const address = authorEmail ?? (authorId && addresses.get(authorId)) ?? null;
      return {
        ...row,
        id: ids.of(row.id),
        documentId,
        authorId: isOwn ? tx.userId : null,
        authorEmail: isOwn ? null : sealOrNull(tx, address),
        body: tx.seal(row.body),
        quote: sealOrNull(tx, row.quote),
        reply: sealOrNull(tx, row.reply),
        heldByRunId: row.state === "open" ? null : ids.stored("runs", row.heldByRunId),
        handledByRunId: ids.stored("runs", row.handledByRunId),
      };
    },
  );
  await restoreRows(restoring, "setAsideDrafts", records.set_aside_drafts, (tx, row) => {
    const documentId = ids.stored("documents", row.documentId);
    if (!documentId) return null;
    const folderId = ids.orNull(row.folderId);
    return {
      ...row,
      id: ids.of(row.id),
      documentId,
      folderId,
      title: tx.seal(row.title),
      body: tx.seal(row.body),
      contentHash: hashDraft(tx, { ...row, folderId }),
    };
  });
}
