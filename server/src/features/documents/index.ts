import { getDocument, listDocuments } from "@wiki/contract/documents";
import { reachableDocuments } from "../../core/access.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { requireFolders } from "../folders/require.ts";
import { readDocument, selectSummaries, withAuthor } from "./read.ts";
import { saveOperation } from "./save.ts";
import { documentTools } from "./tools.ts";

export const documents: Feature = {
  operations: [
    ...documentTools,
    saveOperation,
    operation(getDocument, "owner", (tx, { id }) => readDocument(tx, id)),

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
  ],
};
