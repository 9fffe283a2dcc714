import type { Tx } from "../../core/transaction.ts";
import { type Content, loadDocument } from "../documents/read.ts";
import { reviseDocument } from "../documents/write.ts";
import { folderExists } from "../folders/require.ts";

/** Makes earlier content the page's next revision. If its folder is gone, the page stays where it is. */
export async function restoreContent(
  tx: Tx,
  id: string,
  { title, body, folderId }: Content,
): Promise<{ version: number }> {
  const placeIsThere = folderId === null || (await folderExists(tx, folderId));
  const change = { title, body, ...(placeIsThere && { folderId }) };
  return { version: await reviseDocument(tx, await loadDocument(tx, id), change, {}) };
}
