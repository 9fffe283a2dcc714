import type { Brief, BriefContent, BriefVersion } from "@wiki/contract/brief";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

export async function writeBrief(
  tx: Tx,
  current: Brief,
  content: BriefContent,
  source: BriefVersion["source"],
): Promise<Brief> {
  const version = current.version + 1;
  await tx.db
    .insertInto("briefVersions")
    .values({
      ownerId: tx.userId,
      id: newId(),
      version,
      snapshot: tx.seal(content),
      source,
      createdAt: tx.now,
    })
    .execute();
  tx.hint("brief");
  return { ...content, version };
}
