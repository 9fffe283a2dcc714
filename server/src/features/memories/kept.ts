import { countCodePoints } from "@wiki/contract/fields";
import type { MemoryKind } from "@wiki/contract/memories";
import type { Tx } from "../../core/transaction.ts";
import { cacheByOwner } from "../search/page-index.ts";
import { newTextIndex, type TextIndex } from "../search/text-index.ts";

export interface KeptMemory {
  id: string;
  kind: MemoryKind;
  text: string;
  pinned: boolean;
  length: number;
}

export interface KeptMemories {
  stamp: string | undefined;
  /** Newest first. */
  byId: Map<string, KeptMemory>;
  index: TextIndex;
}

export const keptByOwner = cacheByOwner<KeptMemories>();

/** The owner's kept memories, read and opened again only after one of them has changed. */
export async function keptMemories({ db, userId, services }: Tx): Promise<KeptMemories> {
  const stamp = (
    await db.selectFrom("memoryStamps").select("stamp").where("ownerId", "=", userId).executeTakeFirst()
  )?.stamp;
  const cache = keptByOwner(services);
  const kept = cache.get(userId) ?? {
    stamp: undefined,
    byId: new Map<string, KeptMemory>(),
    index: newTextIndex(),
  };
  if (kept.stamp === stamp) return kept;

  const rows = await db
    .selectFrom("memories")
    .select(["id", "kind", "text", "pinned"])
    .where("ownerId", "=", userId)
    .where("state", "=", "kept")
    .orderBy("id", "desc")
    .execute();
  const byId = new Map(rows.map((row) => [row.id, { ...row, length: countCodePoints(row.text) }]));
  for (const old of kept.byId.values()) if (byId.get(old.id)?.text !== old.text) kept.index.remove(old);
  for (const row of rows) if (!kept.index.has(row.id)) kept.index.add(row);
  cache.set(userId, Object.assign(kept, { stamp, byId }));
  return kept;
}
