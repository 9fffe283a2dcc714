const [START, USED, ROOM, LAST_SLOT, FIELDS] = [0, 1, 2, 3, 4];
const LONGEST_ENTRY = 6;
const MOST_COUNTED = 255;
const BYTES_A_TERM = 80;

export interface StoredPostings {
  terms: Map<string, number>;
  lists: Uint32Array;
  bytes: Uint8Array;
}

/**
 * For each term, the slots of the records that hold it and how often they do. An entry is the step
 * from the slot before as a varint, whose lowest bit says that a count follows: under two bytes on
 * average. All lists share one buffer, and a full one moves to its end.
 */
export class Postings {
  /** Where each term's fields are in `#lists`. */
  readonly #terms: Map<string, number>;
  #lists: Uint32Array;
  #bytes: Uint8Array;
  #end: number;

  constructor(stored?: StoredPostings) {
    this.#terms = stored?.terms ?? new Map();
    // Copies, so that the buffer which they were read from can be freed.
    this.#lists = new Uint32Array(stored?.lists ?? []);
    this.#bytes = new Uint8Array(stored?.bytes ?? []);
    this.#end = this.#bytes.length;
  }

  get weight(): number {
    return this.#bytes.length + this.#lists.byteLength + this.#terms.size * BYTES_A_TERM;
  }

  terms(): Iterable<string> {
    return this.#terms.keys();
  }

  stored(): StoredPostings {
    return {
      terms: this.#terms,
      lists: this.#lists.subarray(0, this.#terms.size * FIELDS),
      bytes: this.#bytes.subarray(0, this.#end),
    };
  }

  /** A term's slots must arrive in rising order. */
  append(term: string, slot: number, count: number): void {
    const list = this.#terms.get(term) ?? this.#newList(term, LONGEST_ENTRY);
    const lists = this.#lists;
    const used = lists[list + USED] as number;
    if (used + LONGEST_ENTRY > (lists[list + ROOM] as number)) this.#move(list, 2 * used + LONGEST_ENTRY);
    const bytes = this.#bytes;
    const start = lists[list + START] as number;
    let at = start + used;
    let step = ((slot - (lists[list + LAST_SLOT] as number)) << 1) | (count > 1 ? 1 : 0);
    for (; step > 127; step >>>= 7) bytes[at++] = (step & 127) | 128;
    bytes[at++] = step;
    if (count > 1) bytes[at++] = Math.min(count, MOST_COUNTED);
    lists[list + USED] = at - start;
    lists[list + LAST_SLOT] = slot;
  }

  each(term: string, visit: (slot: number, count: number) => void): void {
    const list = this.#terms.get(term);
    if (list === undefined) return;
    const bytes = this.#bytes;
    let at = this.#lists[list + START] as number;
    const end = at + (this.#lists[list + USED] as number);
    for (let slot = 0; at < end; ) {
      let step = 0;
      for (let shift = 0, byte = 128; byte > 127; shift += 7) {
        byte = bytes[at++] as number;
        step |= (byte & 127) << shift;
      }
      slot += step >>> 1;
      visit(slot, step & 1 ? (bytes[at++] as number) : 1);
    }
  }

  /** Takes over a term's list, with its slots renumbered. A slot that becomes -1 is left out. */
  copyFrom(source: Postings, term: string, newSlots: Int32Array): void {
    const size = source.#lists[(source.#terms.get(term) as number) + USED] as number;
    let started = false;
    source.each(term, (slot, count) => {
      const newSlot = newSlots[slot] as number;
      if (newSlot < 0) return;
      if (!started) this.#newList(term, size + LONGEST_ENTRY);
      started = true;
      this.append(term, newSlot, count);
    });
  }

  #newList(term: string, room: number): number {
    const list = this.#terms.size * FIELDS;
    this.#terms.set(term, list);
    if (list === this.#lists.length)
      this.#lists = filledFrom(this.#lists, new Uint32Array(2 * list + FIELDS));
    this.#move(list, room);
    return list;
  }

  #move(list: number, room: number): void {
    const needed = this.#end + room;
    if (needed > this.#bytes.length)
      this.#bytes = filledFrom(this.#bytes, new Uint8Array(Math.ceil(1.5 * needed)));
    const start = this.#lists[list + START] as number;
    this.#bytes.copyWithin(this.#end, start, start + (this.#lists[list + USED] as number));
    this.#lists[list + START] = this.#end;
    this.#lists[list + ROOM] = room;
    this.#end = needed;
  }
}

function filledFrom<Numbers extends Uint8Array | Uint32Array>(old: Numbers, larger: Numbers): Numbers {
  larger.set(old);
  return larger;
}
