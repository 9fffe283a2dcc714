import { getDocument, listDocuments, markRead, refileDocument } from "@wiki/contract/documents";
import { reachableDocuments } from "../../core/access.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { requireFolders } from "../folders/require.ts";
import { readSharedPage } from "../shares/recipient-view.ts";
import { sweepTrash } from "./privileged.ts";
import { loadDocument, readDocument, requireDocument, selectSummaries, withAuthor } from "./read.ts";
import { saveOperation } from "./save.ts";
import { documentTools } from "./tools.ts";
import { trashOperations } from "./trash.ts";
import { reviseDocument } from "./write.ts";

export const documents: Feature = {
  chores: [{ name: "sweep-trash", cron: "23 * * * *", run: sweepTrash }],
  operations: [
    ...documentTools,
    ...trashOperations,
    saveOperation,
    operation(
      getDocument,
      "person",
      async (tx, { id }) => (await readSharedPage(tx, id)) ?? readDocument(tx, id),
    ),

    operation(listDocuments, "owner", async (tx, { folderId, authorKind, cursor }) => {
      let query = selectSummaries(tx, reachableDocuments(tx));
      if (folderId === "root") query = query.where("folderId", "is", null).where("kind", "=", "page");
      else if (folderId) {
        await requireFolders(tx, [folderId]);
        query = query.where("folderId", "=", folderId);
      }
      if (authorKind) query = query.where("authorKind", "=", authorKind);
      const { items, nextCursor } = await newestFirst(query, "documents.updatedAt", cursor);
      return { items: items.map(withAuthor), nextCursor };
    }),

    operation(refileDocument, "owner", async (tx, { id, title, folderId }) => {
      await requireFolders(tx, [folderId]);
      return { version: await reviseDocument(tx, await loadDocument(tx, id), { title, folderId }, {}) };
    }),

    operation(markRead, "owner", async (tx, { id, version }) => {
      await requireDocument(tx, id);
      const marked = await tx.db
        .updateTable("documents")
        .set({ seenVersion: version })
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id)
        .where("seenVersion", "<", version)
        .where("version", ">=", version)
        .returning("id")
        .executeTakeFirst();
      if (marked) tx.hint("documents", id);
      return {};
    }),
  ],
};
