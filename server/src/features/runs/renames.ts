import type { Receipt } from "@wiki/contract/receipts";
import type { Tx } from "../../core/transaction.ts";

type Rename = Receipt["renamedFolders"][number];

/** A run that renames a folder twice keeps the name from before it began. */
export async function noteRename(tx: Tx, runId: string, { id, formerName, name }: Rename): Promise<void> {
  const sealedName = tx.seal(name);
  await tx.db
    .insertInto("runRenames")
    .values({ ownerId: tx.userId, runId, folderId: id, formerName: tx.seal(formerName), name: sealedName })
    .onConflict((conflict) =>
      conflict.columns(["ownerId", "runId", "folderId"]).doUpdateSet({ name: sealedName }),
    )
    .execute();
}

export async function renamesOf(tx: Tx, runId: string): Promise<Rename[]> {
  const renames = await tx.db
    .selectFrom("runRenames")
    .select(["folderId as id", "formerName", "name"])
    .where("ownerId", "=", tx.userId)
    .where("runId", "=", runId)
    .orderBy("folderId")
    .execute();
  return renames.filter(({ formerName, name }) => formerName !== name);
}
