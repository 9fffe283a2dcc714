import { MB } from "@wiki/contract/limits";
import { sql } from "kysely";
import { isLimitedToFolders, reachableFolders } from "../../core/access.ts";
import { ownerCaches } from "../../core/owner-cache.ts";
import type { Tx } from "../../core/transaction.ts";
import { Outline } from "./outline.ts";

/** An outline, and the change that it reflects. No number is used twice, not even after a rollback. */
export interface KnownFolders {
  outline: Outline;
  stamp: number | null;
}

class Remembered {
  known: KnownFolders = { outline: Outline.of([]), stamp: null };

  get weight(): number {
    return this.known.outline.weight;
  }
}

const rememberedOn = ownerCaches(32 * MB, () => new Remembered());

/** Names are sealed, so each server opens an owner's once and afterwards asks only whether they changed. */
export async function knownFolders(tx: Tx): Promise<KnownFolders> {
  if (isLimitedToFolders(tx)) return { outline: await readOutline(tx), stamp: null };
  const { stamp } = await readStamps(tx);
  const { known } = rememberedOn(tx.services).of(tx.userId);
  return known.stamp === stamp ? known : remember(tx, { outline: await readOutline(tx), stamp });
}

/** To be called after one change to one folder, which turned `before` into `outline`. */
export async function noteFolderChange(
  tx: Tx,
  before: KnownFolders,
  outline: Outline,
): Promise<KnownFolders> {
  const stamps = before.stamp === null ? undefined : await readStamps(tx);
  // Otherwise something else changed them too, and the next request reads them afresh.
  return stamps?.previous === before.stamp
    ? remember(tx, { outline, stamp: stamps.stamp })
    : { outline, stamp: null };
}

function remember({ services, userId }: Tx, known: KnownFolders): KnownFolders {
  const cache = rememberedOn(services);
  cache.of(userId).known = known;
  cache.reweigh(userId);
  return known;
}

async function readStamps({ db, userId }: Tx): Promise<{ stamp: number; previous: number }> {
  const { rows } = await sql<{ stamp: number; previous: number }>`
    select stamp, previous from folder_stamps where owner_id = ${userId}`.execute(db);
  return rows[0] ?? { stamp: 0, previous: 0 };
}

async function readOutline(tx: Tx): Promise<Outline> {
  const folders = await tx.db
    .selectFrom("folders")
    .select(["id", "name", "parentId", "createdAt", "updatedAt"])
    .where(reachableFolders(tx))
    .execute();
  return Outline.of(folders);
}
