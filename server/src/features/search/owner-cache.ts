import { LRUCache } from "lru-cache";
import { MINUTE } from "../../core/clock.ts";

const IDLE = 30 * MINUTE;
const EMPTY_ENTRY_BYTES = 4096;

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
}
