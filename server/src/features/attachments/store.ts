import { hash } from "node:crypto";
import { type Attachment, attachmentLimits, TOO_MANY_FILES_MESSAGE } from "@wiki/contract/attachments";
import { comparable } from "@wiki/contract/fields";
import { AppError } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

export function hashFileName(key: Pick<Tx, "hash">, name: string): string {
  return key.hash("attachment", comparable(name));
}

/** Attaching the same file again gives the first; another file of that name gets a number. */
export async function storeAttachment(
  tx: Tx,
  documentId: string,
  wanted: string,
  bytes: Uint8Array,
): Promise<Attachment> {
  const contentHash = tx.hash("file", hash("sha256", bytes));
  const existing = await tx.db
    .selectFrom("attachments")
    .select(["id", "name", "size", "createdAt", "contentHash"])
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", documentId)
    .execute();
  const byName = new Map(existing.map((file) => [comparable(file.name), file]));
  let name = wanted;
  for (let number = 2, other = byName.get(comparable(name)); other; other = byName.get(comparable(name))) {
    if (other.contentHash === contentHash)
      return { id: other.id, name: other.name, size: other.size, createdAt: other.createdAt };
    name = wanted.replace(/(\.[^.]*)?$/, ` ${number++}$1`);
  }
  if (existing.length >= attachmentLimits.perPage) {
    throw new AppError("too_large", TOO_MANY_FILES_MESSAGE);
  }
  const attachment = { id: newId(), name, size: bytes.length, createdAt: tx.now };
  await tx.db
    .insertInto("attachments")
    .values({
      ...attachment,
      ownerId: tx.userId,
      documentId,
      name: tx.seal(name),
      nameHash: hashFileName(tx, name),
      content: tx.seal(bytes),
      contentHash,
    })
    .execute();
  tx.hint("documents", documentId);
  return attachment;
}
