import { getRevision, listRevisions, purgeHistory, restoreRevision } from "@wiki/contract/history";
import { limits } from "@wiki/contract/limits";
import { found, notFound } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { loadDocument, requireDocument } from "../documents/read.ts";
import { forgetUnusedTitles } from "../links/former-titles.ts";
import { notePurge } from "../runs/undo-purged.ts";
import { noteErasure } from "../search/progress.ts";
import { contentAt } from "./content.ts";
import { restoreContent } from "./restore.ts";
import { setAsideOperations } from "./set-aside.ts";

export const history: Feature = {
  operations: [
    ...setAsideOperations,

    operation(listRevisions, "owner", async (tx, { id, cursor }) => {
      await requireDocument(tx, id);
      const all = tx.db
        .selectFrom("revisions")
        .leftJoin("runs", (join) =>
          join.onRef("runs.ownerId", "=", "revisions.ownerId").onRef("runs.id", "=", "revisions.runId"),
        )
        .select([
          "version",
          "title",
          "revisions.folderId",
          "revisions.createdAt",
          "authorKind",
          "runId",
          "label",
        ])
        .where("revisions.ownerId", "=", tx.userId)
        .where("documentId", "=", id);
      const rows = await (cursor === undefined ? all : all.where("version", "<=", cursor))
        .orderBy("version", "desc")
        .limit(limits.pageSize + 1)
        .execute();
      return {
        items: rows.slice(0, limits.pageSize).map(({ authorKind: kind, runId, label, ...revision }) => ({
          ...revision,
          author: { kind, runId, label },
        })),
        nextCursor: rows[limits.pageSize]?.version.toString() ?? null,
      };
    }),

    // Pages in Trash too, so that a run's changes can still be read after it was undone.
    operation(getRevision, "owner", async (tx, { id, version }) => {
      const own = tx.db.selectFrom("documents").select("id").where("ownerId", "=", tx.userId);
      found(await own.where("id", "=", id).executeTakeFirst(), "page");
      return contentAt(tx, id, version);
    }),

    operation(restoreRevision, "owner", async (tx, { id, version }) => {
      const content = await contentAt(tx, id, version);
      if (version === 0 || content.version !== version) throw notFound("version of the page");
      return restoreContent(tx, id, content);
    }),

    operation(purgeHistory, "owner", async (tx, { id }) => {
      const { version } = await loadDocument(tx, id);
      await notePurge(tx, id);
      await tx.db
        .deleteFrom("revisions")
        .where("ownerId", "=", tx.userId)
        .where("documentId", "=", id)
        .where("version", "<", version)
        .execute();
      // With nothing before it, the last revision is no longer a change that its run could show or undo.
      await tx.db
        .updateTable("revisions")
        .set({ undo: null, undoIsSnapshot: false, runId: null, openUntil: null })
        .where("ownerId", "=", tx.userId)
        .where("documentId", "=", id)
        .execute();
      await tx.db
        .deleteFrom("setAsideDrafts")
        .where("ownerId", "=", tx.userId)
        .where("documentId", "=", id)
        .execute();
      await forgetUnusedTitles(tx, id);
      await noteErasure(tx);
      tx.hint("documents", id);
      return {};
    }),
  ],
};
