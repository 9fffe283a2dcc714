import { LRUCache } from "lru-cache";
import { MINUTE } from "./clock.ts";
import { onErasure } from "./hints.ts";
import { perServer, type Services } from "./services.ts";

const IDLE = 30 * MINUTE;
const EMPTY_ENTRY_BYTES = 4096;

/** A cache on each server. It holds plain text, so an erased account leaves every one of them at once. */
export function ownerCaches<Entry extends { readonly weight: number }>(
  mostBytes: number,
  create: () => Entry,
): (services: Services) => OwnerCache<Entry> {
  return perServer(({ database, log }) => {
    const cache = new OwnerCache(mostBytes, create);
    onErasure(
      database.engine,
      (userId) => cache.delete(userId),
      () => cache.clear(),
    ).catch((error) => log.failure("listen_failed", error));
    return cache;
  });
}

/** One entry an owner. Idle ones are dropped, and so are the least recently used past `mostBytes`. */
export class OwnerCache<Entry extends { readonly weight: number }> {
  // Wrapped, because the cache weighs a value again only when it is another one.
  readonly #entries: LRUCache<string, { entry: Entry }>;
  readonly #create: () => Entry;

  constructor(mostBytes: number, create: () => Entry) {
    this.#create = create;
    this.#entries = new LRUCache({
      maxSize: mostBytes,
      // An entry larger than the whole allowance is held alone, not built anew for every search.
      sizeCalculation: ({ entry }) => Math.min(mostBytes, EMPTY_ENTRY_BYTES + entry.weight),
      ttl: IDLE,
      ttlAutopurge: true,
      updateAgeOnGet: true,
    });
  }

  of(ownerId: string): Entry {
    const held = this.#entries.get(ownerId);
    if (held) return held.entry;
    const entry = this.#create();
    this.#entries.set(ownerId, { entry });
    return entry;
  }

  /** To be called after an entry has grown. */
  reweigh(ownerId: string): void {
    const held = this.#entries.peek(ownerId);
    if (held) this.#entries.set(ownerId, { ...held });
  }

  delete(ownerId: string): void {
    this.#entries.delete(ownerId);
  }

  clear(): void {
    this.#entries.clear();
  }
}
