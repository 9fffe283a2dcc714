import { saveDocument, UNTITLED } from "@wiki/contract/documents";
import { AppError } from "../../core/errors.ts";
import { operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { requireFolders } from "../folders/require.ts";
import { loadDocument, readDocument } from "./read.ts";
import { insertDocument, reviseDocument } from "./write.ts";

export const saveOperation = operation(saveDocument, "owner", async (tx, input) => {
  const { id, version, body, title, folderId, saveId } = input;
  const repeated = saveId && (await versionSavedBy(tx, id, saveId));
  if (repeated) return { version: repeated };
  await requireFolders(tx, [folderId]);

  if (version === 0 && !(await exists(tx, id))) {
    await insertDocument(tx, { id, title: title ?? UNTITLED, body, folderId: folderId ?? null }, { saveId });
    return { version: 1 };
  }
  const current = await loadDocument(tx, id);
  if (current.version !== version) {
    throw new AppError("conflict", "This page was changed since you opened it.", {
      current: await readDocument(tx, id),
    });
  }
  return { version: await reviseDocument(tx, current, { title, body, folderId }, { saveId }) };
});

async function versionSavedBy(tx: Tx, id: string, saveId: string): Promise<number | undefined> {
  const revision = await tx.db
    .selectFrom("revisions")
    .select("version")
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", id)
    .where("saveId", "=", saveId)
    .executeTakeFirst();
  return revision?.version;
}

async function exists(tx: Tx, id: string): Promise<boolean> {
  const query = tx.db
    .selectFrom("documents")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id);
  return Boolean(await query.executeTakeFirst());
}
