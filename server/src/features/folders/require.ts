import { reachableFolders } from "../../core/access.ts";
import { notFound } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";

/** Fails unless the actor may reach each of these folders. Null, the root, is passed over. */
export async function requireFolders(
  tx: Tx,
  folderIds: readonly (string | null | undefined)[],
): Promise<void> {
  const wanted = [...new Set(folderIds)].filter((id) => typeof id === "string");
  if (wanted.length === 0) return;
  const reached = await tx.db
    .selectFrom("folders")
    .select("id")
    .where(reachableFolders(tx))
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(wanted))))
    .execute();
  if (reached.length < wanted.length) throw notFound("folder");
}

export async function folderExists(tx: Tx, id: string): Promise<boolean> {
  const query = tx.db.selectFrom("folders").select("id").where(reachableFolders(tx)).where("id", "=", id);
  return Boolean(await query.executeTakeFirst());
}
