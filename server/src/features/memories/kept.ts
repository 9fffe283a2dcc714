import { countCodePoints } from "@wiki/contract/fields";
import { MB } from "@wiki/contract/limits";
import type { MemoryKind } from "@wiki/contract/memories";
import { ownerCaches } from "../../core/owner-cache.ts";
import type { Tx } from "../../core/transaction.ts";
import { type Progress, readProgress } from "../search/progress.ts";
import { TextIndex } from "../search/text-index.ts";

const BYTES_BESIDE_TEXT = 200;

export interface KeptMemory {
  id: string;
  kind: MemoryKind;
  text: string;
  pinned: boolean;
  length: number;
}

export class KeptMemories {
  changeNumber = 0;
  readonly byId = new Map<string, KeptMemory>();
  newestFirst: KeptMemory[] = [];
  index = new TextIndex();

  get weight(): number {
    return this.newestFirst.reduce(
      (sum, { length }) => sum + 2 * length + BYTES_BESIDE_TEXT,
      this.index.weight,
    );
  }

  takeIn({ changed, stillKept }: Changes, changeNumber: number): void {
    for (const memory of changed) {
      this.byId.set(memory.id, { ...memory, length: countCodePoints(memory.text) });
      this.index.set(memory.id, memory.text);
    }
    for (const id of this.byId.keys()) {
      if (!stillKept || stillKept.has(id)) continue;
      this.byId.delete(id);
      this.index.delete(id);
    }
    if (this.index.ids.length > 2 * this.byId.size) {
      this.index = new TextIndex();
      for (const { id, text } of this.byId.values()) this.index.set(id, text);
    }
    this.newestFirst = [...this.byId.values()].sort((a, b) => (a.id < b.id ? 1 : -1));
    this.changeNumber = changeNumber;
  }
}

interface Changes {
  changed: Omit<KeptMemory, "length">[];
  /** Read only when the count shows that some memory is no longer kept. */
  stillKept: Set<string> | undefined;
}

export const keptByOwner = ownerCaches(32 * MB, () => new KeptMemories());

/** The owner's kept memories. Only those that changed since the last call are read and opened. */
export async function keptMemories(tx: Tx, progress?: Progress): Promise<KeptMemories> {
  const { memories: latest } = progress ?? (await readProgress(tx));
  const cache = keptByOwner(tx.services);
  const kept = cache.of(tx.userId);
  while (kept.changeNumber < latest) {
    const before = kept.changeNumber;
    const changes = await readChanges(tx, kept);
    // Otherwise another request got there first, perhaps with newer rows.
    if (kept.changeNumber === before) kept.takeIn(changes, latest);
    cache.reweigh(tx.userId);
  }
  return kept;
}

async function readChanges({ db, userId }: Tx, { changeNumber, byId }: KeptMemories): Promise<Changes> {
  const kept = db.selectFrom("memories").where("ownerId", "=", userId).where("state", "=", "kept");
  const { count } = await kept.select((eb) => eb.fn.countAll<number>().as("count")).executeTakeFirstOrThrow();
  const changed = await kept
    .select(["id", "kind", "text", "pinned"])
    .where("changeNumber", ">", changeNumber)
    .orderBy("changeNumber")
    .execute();
  const noneLeft = count === byId.size + changed.filter(({ id }) => !byId.has(id)).length;
  return {
    changed,
    stillKept: noneLeft ? undefined : new Set((await kept.select("id").execute()).map(({ id }) => id)),
  };
}
