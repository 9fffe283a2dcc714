import { type SaveObstacle, saveDocument, UNTITLED } from "@wiki/contract/documents";
import type { ParsedInputOf } from "@wiki/contract/route";
import { AppError } from "../../core/errors.ts";
import { operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { folderExists } from "../folders/require.ts";
import { keepRevision } from "./collapse.ts";
import { readDocument } from "./read.ts";
import { insertDocument, reviseDocument } from "./write.ts";

const obstacles: Record<SaveObstacle, string> = {
  trashed: "This page is in Trash. Restore it to save your changes.",
  page_deleted: "That page was not found. It may have been deleted for good.",
  folder_deleted: "That folder was not found. Choose another one.",
};

export const saveOperation = operation(saveDocument, "owner", async (tx, input) => {
  const { id: documentId, saveId } = input;
  if (!saveId) return { version: await save(tx, input) };
  const answered = await tx.db
    .selectFrom("saveAnswers")
    .select("version")
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", documentId)
    .where("saveId", "=", saveId)
    .executeTakeFirst();
  if (answered) return answered;
  const version = await save(tx, input);
  await tx.db
    .insertInto("saveAnswers")
    .values({ ownerId: tx.userId, documentId, saveId, version, createdAt: tx.now })
    .execute();
  return { version };
});

async function save(tx: Tx, input: ParsedInputOf<typeof saveDocument>): Promise<number> {
  const { id, version, body, title, folderId, auto } = input;
  const current = await tx.db
    .selectFrom("documents")
    .select(["id", "title", "body", "folderId", "kind", "version", "deletedAt"])
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!current && version > 0) throw blockedBy("page_deleted");
  if (current?.deletedAt) throw blockedBy("trashed");
  if (current && current.version !== version) {
    throw new AppError("conflict", "This page was changed since you opened it.", {
      current: await readDocument(tx, id),
    });
  }
  if (folderId && folderId !== current?.folderId && !(await folderExists(tx, folderId))) {
    throw blockedBy("folder_deleted");
  }
  if (!current) {
    await insertDocument(tx, { id, title: title ?? UNTITLED, body, folderId: folderId ?? null }, { auto });
    return 1;
  }
  const saved = await reviseDocument(tx, current, { title, body, folderId }, { auto });
  // Pressing Save marks a point in history even when an auto-save got there first.
  if (saved === version && !auto) await keepRevision(tx, id);
  return saved;
}

function blockedBy(reason: SaveObstacle): AppError {
  return new AppError("not_found", obstacles[reason], { reason });
}
