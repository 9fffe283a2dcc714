import { deserialize, serialize } from "node:v8";
import type { Tx } from "../../core/transaction.ts";
import { readProgress } from "./progress.ts";
import type { StoredIndex } from "./text-index.ts";

/** Raise the first number whenever terms or the index's layout change. V8 cannot read a later V8's bytes. */
const FORMAT = 2000 + (serialize(null)[1] as number);

export interface Snapshot {
  changeNumber: number;
  index: StoredIndex;
}

export async function readSnapshot({ db, userId }: Tx): Promise<Snapshot | undefined> {
  const row = await db
    .selectFrom("searchSnapshots")
    .select(["changeNumber", "content"])
    .where("ownerId", "=", userId)
    .where("format", "=", FORMAT)
    .executeTakeFirst();
  return row && { changeNumber: row.changeNumber, index: deserialize(row.content) };
}

/** Stores nothing if there was an erasure after `lastErasure`, since the index may hold what it erased. */
export async function writeSnapshot(
  tx: Tx,
  { changeNumber, index }: Snapshot,
  lastErasure: number,
): Promise<void> {
  if ((await readProgress(tx)).erasure !== lastErasure) return;
  await tx.db.deleteFrom("searchSnapshots").where("ownerId", "=", tx.userId).execute();
  await tx.db
    .insertInto("searchSnapshots")
    .values({
      ownerId: tx.userId,
      format: FORMAT,
      changeNumber,
      content: tx.seal<Uint8Array>(serialize(index)),
    })
    .execute();
}
