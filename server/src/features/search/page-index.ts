import { setImmediate as letOthersIn } from "node:timers/promises";
import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import MiniSearch from "minisearch";
import { onBehalfOf } from "../../core/actor.ts";
import { MINUTE } from "../../core/clock.ts";
import { perServer, type Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { serialize } from "./serialize.ts";
import { TERMS_FORMAT } from "./terms.ts";
import { INDEX_OPTIONS, newTextIndex, type TextIndex } from "./text-index.ts";

const PAGES_AT_A_TIME = 50;
const LONGEST_STALL_MS = 10;
const SNAPSHOT_AFTER_PAGES = 1000;
const IDLE = 30 * MINUTE;

/** Where a page is, for filtering: its folder's id, "" at the top, or "log:" and its connection's id. */
type Place = string;

/** One owner's pages. It exists only in memory, and on disk only sealed. */
export class PageIndex {
  text: TextIndex = newTextIndex();
  places = new Map<string, Place>();
  /** The last change taken in; -1 until the snapshot has been looked for. */
  changeNumber = -1;
  #sinceSnapshot = 0;
  #turn: Promise<unknown> = Promise.resolve();

  /** Takes in every change so far. It holds the database only for moments, and callers take turns. */
  catchUp(services: Services, ownerId: string): Promise<void> {
    const inTransaction: InTransaction = (work) => transact(services, onBehalfOf(ownerId), "reads", work);
    const done = this.#turn.then(() => this.#catchUp(inTransaction));
    this.#turn = done
      .then(() => this.#snapshotIfDue(inTransaction))
      .catch((error) => services.log.failure("search_index_failed", error));
    return done;
  }

  async #catchUp(inTransaction: InTransaction): Promise<void> {
    if (this.changeNumber < 0) await this.#loadSnapshot(inTransaction);
    for (let more = true; more; ) {
      const changed = await inTransaction(({ db, userId }) =>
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
          .where("changeNumber", ">", this.changeNumber)
          .orderBy("changeNumber")
          .limit(sql.lit(PAGES_AT_A_TIME))
          .execute(),
      );
      let since = performance.now();
      for (const { id, title, body, ...page } of changed) {
        if (this.places.delete(id)) this.text.discard(id);
        if (!page.deletedAt) {
          // The title counts twice.
          this.text.add({ id, text: `${title}\n${title}\n${body}` });
          this.places.set(
            id,
            page.kind === "runlog" ? `log:${page.createdByConnectionId}` : (page.folderId ?? ""),
          );
        }
        this.changeNumber = page.changeNumber;
        this.#sinceSnapshot += 1;
        if (performance.now() - since < LONGEST_STALL_MS) continue;
        await letOthersIn();
        since = performance.now();
      }
      more = changed.length === PAGES_AT_A_TIME;
      if (more) await letOthersIn();
    }
  }

  async #loadSnapshot(inTransaction: InTransaction): Promise<void> {
    const snapshot = await inTransaction(({ db, userId }) =>
      db
        .selectFrom("searchSnapshots")
        .select(["changeNumber", "content"])
        .where("ownerId", "=", userId)
        .where("format", "=", TERMS_FORMAT)
        .executeTakeFirst(),
    );
    if (snapshot) {
      const [places = "", text = ""] = (await promisify(gunzip)(snapshot.content)).toString().split("\n");
      this.text = await MiniSearch.loadJSONAsync(text, INDEX_OPTIONS);
      this.places = new Map(JSON.parse(places));
    }
    this.changeNumber = snapshot?.changeNumber ?? 0;
  }

  async #snapshotIfDue(inTransaction: InTransaction): Promise<void> {
    if (this.#sinceSnapshot < Math.max(SNAPSHOT_AFTER_PAGES, this.places.size / 4)) return;
    this.#sinceSnapshot = 0;
    await letOthersIn();
    const content = await promisify(gzip)(
      `${JSON.stringify([...this.places])}\n${await serialize(this.text)}`,
      { level: 1 },
    );
    await inTransaction((tx) => {
      const snapshot = {
        format: TERMS_FORMAT,
        changeNumber: this.changeNumber,
        content: tx.seal<Uint8Array>(content),
      };
      return tx.db
        .insertInto("searchSnapshots")
        .values({ ownerId: tx.userId, ...snapshot })
        .onConflict((conflict) => conflict.column("ownerId").doUpdateSet(snapshot))
        .execute();
    });
  }
}

type InTransaction = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

/** An owner's entry is dropped when idle. */
export function cacheByOwner<Entry extends object>(): (services: Services) => LRUCache<string, Entry> {
  return perServer(
    () => new LRUCache<string, Entry>({ max: 100, ttl: IDLE, ttlAutopurge: true, updateAgeOnGet: true }),
  );
}

export const pageIndexes = cacheByOwner<PageIndex>();
