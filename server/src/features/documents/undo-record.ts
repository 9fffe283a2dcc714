import { deflateRawSync, inflateRawSync } from "node:zlib";
import { limits } from "@wiki/contract/limits";

const HEADER_BYTES = 9;
const WORTH_COMPRESSING = 200;

/**
 * Records how to get from a text back to the one before it: how many bytes they share at each end,
 * and the earlier bytes in between. A snapshot shares nothing, so it needs no later text.
 */
export function recordUndo(later: string, earlier: string, snapshot: boolean): Uint8Array {
  const from = Buffer.from(snapshot ? "" : later);
  const to = Buffer.from(earlier);
  const { head, tail } = sharedEnds(from, to);
  const middle = to.subarray(head, to.length - tail);
  const compressed = middle.length > WORTH_COMPRESSING;
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt8(Number(compressed), 0);
  header.writeUInt32BE(head, 1);
  header.writeUInt32BE(tail, 5);
  return Buffer.concat([header, compressed ? deflateRawSync(middle, { level: 3 }) : middle]);
}

/** Steps back from a text through undo records, newest first. */
export function applyUndos(later: string, undos: readonly Uint8Array[]): string {
  let text = Buffer.from(later);
  for (const undo of undos) {
    const record = Buffer.from(undo);
    const stored = record.subarray(HEADER_BYTES);
    text = Buffer.concat([
      text.subarray(0, record.readUInt32BE(1)),
      record.readUInt8(0) ? inflateRawSync(stored) : stored,
      text.subarray(text.length - record.readUInt32BE(5)),
    ]);
  }
  return text.toString();
}

/** The size of the text that an untrusted record leads back to, or null if it does not fit a text of `laterBytes`. */
export function checkUndo(record: Buffer, laterBytes: number): number | null {
  try {
    const stored = record.subarray(HEADER_BYTES);
    const middle = record.readUInt8(0)
      ? inflateRawSync(stored, { maxOutputLength: limits.bodyBytes })
      : stored;
    const shared = record.readUInt32BE(1) + record.readUInt32BE(5);
    const size = shared + middle.length;
    return shared <= laterBytes && size <= limits.bodyBytes && !middle.includes(0) ? size : null;
  } catch {
    return null;
  }
}

/** How many bytes two texts have in common at their start, and then at their end. */
export function sharedEnds(one: Buffer, other: Buffer): { head: number; tail: number } {
  const most = Math.min(one.length, other.length);
  let head = one.compare(other, 0, most, 0, most) === 0 ? most : 0;
  while (head < most && one[head] === other[head]) head += 1;
  let tail = 0;
  while (tail < most - head && one[one.length - 1 - tail] === other[other.length - 1 - tail]) tail += 1;
  return { head, tail };
}
