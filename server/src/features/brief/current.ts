import type { Brief } from "@wiki/contract/brief";
import type { Tx } from "../../core/transaction.ts";

export async function currentBrief(tx: Tx): Promise<Brief> {
  const newest = await tx.db
    .selectFrom("briefVersions")
    .select(["version", "snapshot"])
    .where("ownerId", "=", tx.userId)
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();
  return newest
    ? { ...newest.snapshot, version: newest.version }
    : { name: "", rules: [], behaviour: "", version: 0 };
}
