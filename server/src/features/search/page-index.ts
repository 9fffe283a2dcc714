import { setImmediate as letOthersIn } from "node:timers/promises";
import { MB } from "@wiki/contract/limits";
import { sql } from "kysely";
import { onBehalfOf } from "../../core/actor.ts";
import { SECOND } from "../../core/clock.ts";
import { ownerCaches } from "../../core/owner-cache.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { paced } from "./pace.ts";
import { placeOf } from "./places.ts";
import { type Progress, readProgress } from "./progress.ts";
import { readSnapshot, writeSnapshot } from "./snapshot.ts";
import { TextIndex } from "./text-index.ts";

const PAGES_AT_A_TIME = 50;
const IDS_AT_A_TIME = 2000;
const SNAPSHOT_AFTER_CHANGES = 500;
const SNAPSHOT_IN_A_LULL_AFTER_CHANGES = 200;
const LULL = 30 * SECOND;

type Read = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export const pageIndexes = ownerCaches(128 * MB, () => new PageIndex());

/** One owner's pages. It exists only in memory, and on disk only sealed. */
export class PageIndex {
  text = new TextIndex();
  /** The last change taken in; -1 until the snapshot has been looked for. */
  #changeNumber = -1;
  #erasure = -1;
  #unsavedChanges = 0;
  #lull: NodeJS.Timeout | undefined;
  #turn: Promise<unknown> = Promise.resolve();

  get weight(): number {
    return this.text.weight;
  }

  isCurrent({ pages, erasure }: Progress): boolean {
    return this.#changeNumber >= pages && this.#erasure >= erasure;
  }

  /** Takes in every change so far. It holds the database only for moments, and callers take turns. */
  catchUp(services: Services, ownerId: string, progress: Progress): Promise<void> {
    const read: Read = (work) => transact(services, onBehalfOf(ownerId), "reads", work);
    const done = this.#turn.then(async () => {
      if (this.isCurrent(progress)) return;
      if (this.#changeNumber < 0) await read((tx) => this.#load(tx));
      await this.#takeInChanges(read);
      if (this.#erasure < progress.erasure) await this.#dropErased(read, progress.erasure);
    });
    this.#snapshotAfter(done, services, ownerId, Math.max(SNAPSHOT_AFTER_CHANGES, this.text.size / 10));
    // Every change since the snapshot delays the first search after a restart.
    clearTimeout(this.#lull);
    this.#lull = setTimeout(() => {
      if (this.#unsavedChanges < SNAPSHOT_IN_A_LULL_AFTER_CHANGES) return;
      this.#snapshotAfter(this.#turn, services, ownerId, SNAPSHOT_IN_A_LULL_AFTER_CHANGES);
      // Sealing leaves several copies of the index behind, which an idle server would never collect.
      void this.#turn.then(() => globalThis.gc?.());
    }, LULL).unref();
    return done;
  }

  #snapshotAfter(turn: Promise<unknown>, services: Services, ownerId: string, changes: number): void {
    this.#turn = turn
      .then(() => (this.#unsavedChanges < changes ? undefined : this.#snapshot(services, ownerId)))
      .catch((error) => services.log.failure("search_index_failed", error))
      .finally(() => pageIndexes(services).reweigh(ownerId));
  }

  async #load(tx: Tx): Promise<void> {
    // An erasure deletes the snapshot, so one that is read afterwards holds nothing erased.
    const { erasure } = await readProgress(tx);
    const snapshot = await readSnapshot(tx);
    this.text = new TextIndex(snapshot?.index);
    this.#changeNumber = snapshot?.changeNumber ?? 0;
    this.#erasure = erasure;
  }

  async #takeInChanges(read: Read): Promise<void> {
    for (;;) {
      const changed = await read(({ db, userId }) =>
        db
          .selectFrom("documents")
          .select([
            "id",
            "title",
            "body",
            "folderId",
            "kind",
            "createdByConnectionId",
            "deletedAt",
            "changeNumber",
          ])
          .where("ownerId", "=", userId)
          .where("changeNumber", ">", this.#changeNumber)
          .orderBy("changeNumber")
          .limit(sql.lit(PAGES_AT_A_TIME))
          .execute(),
      );
      await paced(changed, (page) => {
        if (page.deletedAt) this.text.delete(page.id);
        // The title counts twice.
        else this.text.set(page.id, `${page.title}\n${page.title}\n${page.body}`, placeOf(page));
        this.#changeNumber = page.changeNumber;
        this.#unsavedChanges += 1;
      });
      if (changed.length < PAGES_AT_A_TIME) return;
      await letOthersIn();
    }
  }

  /** An erased page leaves no row to catch up from, so it is found by its absence. */
  async #dropErased(read: Read, erasure: number): Promise<void> {
    const indexed = [...this.text.keys()];
    while (indexed.length > 0) {
      const ids = indexed.splice(0, IDS_AT_A_TIME);
      const { rows } = await read(({ db, userId }) =>
        sql<{ id: string }>`select unnest(${ids}::uuid[]) as id
          except select id from documents where owner_id = ${userId} and id = any(${ids})`.execute(db),
      );
      for (const { id } of rows) this.text.delete(id);
      await letOthersIn();
    }
    this.#erasure = erasure;
    this.#unsavedChanges += this.text.size;
  }

  async #snapshot(services: Services, ownerId: string): Promise<void> {
    if (services.database.engine.pool.ending) return;
    this.#unsavedChanges = 0;
    await letOthersIn();
    const index = await this.text.compacted();
    this.text = new TextIndex(index);
    await transact(services, onBehalfOf(ownerId), "writes", (tx) =>
      writeSnapshot(tx, { changeNumber: this.#changeNumber, index }, this.#erasure),
    );
  }
}
