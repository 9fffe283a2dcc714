import { paced } from "./pace.ts";
import { Postings, type StoredPostings } from "./postings.ts";
import { eachTerm } from "./terms.ts";

const BYTES_A_RECORD = 160;

/** Records that a search takes or leaves together, such as a folder's pages. */
export interface Group {
  name: string;
  records: number;
  terms: number;
}

export interface StoredIndex {
  postings: StoredPostings;
  ids: string[];
  lengths: number[];
  groupOf: number[];
  groups: Group[];
}

/** An inverted index. Each text takes the next slot, and a removed one only leaves its group. */
export class TextIndex {
  readonly postings: Postings;
  /** These three go by slot. `groupOf` is a place in `groups`; the first is for removed records. */
  readonly ids: string[];
  readonly lengths: number[];
  readonly groupOf: number[];
  readonly groups: Group[];
  readonly #slots = new Map<string, number>();
  readonly #groupNumbers = new Map<string, number>();

  constructor(stored?: StoredIndex) {
    this.postings = new Postings(stored?.postings);
    this.ids = stored?.ids ?? [];
    this.lengths = stored?.lengths ?? [];
    this.groupOf = stored?.groupOf ?? [];
    this.groups = stored?.groups ?? [{ name: "", records: 0, terms: 0 }];
    for (const [slot, id] of this.ids.entries()) this.#slots.set(id, slot);
    for (const [number, { name }] of this.groups.entries())
      if (number > 0) this.#groupNumbers.set(name, number);
  }

  get size(): number {
    return this.#slots.size;
  }

  /** Roughly the bytes that it holds. */
  get weight(): number {
    return this.postings.weight + this.ids.length * BYTES_A_RECORD;
  }

  keys(): Iterable<string> {
    return this.#slots.keys();
  }

  set(id: string, text: string, groupName = ""): void {
    this.delete(id);
    const slot = this.ids.length;
    const counts = new Map<string, number>();
    let length = 0;
    eachTerm(text, (term) => {
      counts.set(term, (counts.get(term) ?? 0) + 1);
      length++;
    });
    for (const [term, count] of counts) this.postings.append(term, slot, count);
    const group =
      this.#groupNumbers.get(groupName) ?? this.groups.push({ name: groupName, records: 0, terms: 0 }) - 1;
    this.#groupNumbers.set(groupName, group);
    this.#slots.set(id, slot);
    this.ids.push(id);
    this.lengths.push(length);
    this.groupOf.push(group);
    this.#tally(slot, 1);
  }

  delete(id: string): void {
    const slot = this.#slots.get(id);
    if (slot === undefined) return;
    this.#tally(slot, -1);
    this.groupOf[slot] = 0;
    this.#slots.delete(id);
  }

  /** Its content with no trace of removed records. It must not change meanwhile. */
  async compacted(): Promise<StoredIndex> {
    let next = 0;
    const newSlots = Int32Array.from(this.groupOf, (group) => (group > 0 ? next++ : -1));
    const postings = new Postings();
    await paced(this.postings.terms(), (term) => postings.copyFrom(this.postings, term, newSlots));
    const isLive = (_: unknown, slot: number): boolean => this.groupOf[slot] !== 0;
    return {
      postings: postings.stored(),
      ids: this.ids.filter(isLive),
      lengths: this.lengths.filter(isLive),
      groupOf: this.groupOf.filter(isLive),
      groups: structuredClone(this.groups),
    };
  }

  #tally(slot: number, sign: 1 | -1): void {
    const group = this.groups[this.groupOf[slot] as number] as Group;
    group.records += sign;
    group.terms += sign * (this.lengths[slot] as number);
  }
}
