import { crc32, deflateRawSync } from "node:zlib";
import { MB } from "@wiki/contract/limits";
import { MANIFEST } from "../../server/src/features/transfer/manifest.ts";
import { zipOf } from "../../testing/zips.ts";

function fields(...values) {
  return Buffer.concat(
    values.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );
}

/** A zip whose every name points at one stored file, whatever `size` it claims. No library would write it. */
function overlapping(names, content, size = content.length) {
  const packed = deflateRawSync(content);
  const facts = fields(
    [2, 20],
    [2, 0x800],
    [2, 8],
    [4, 0],
    [4, crc32(content)],
    [4, packed.length],
    [4, size],
  );
  const named = (name) => [facts, fields([2, Buffer.byteLength(name)], [2, 0])];
  const file = Buffer.concat([fields([4, 0x04034b50]), ...named(names[0]), Buffer.from(names[0]), packed]);
  const directory = Buffer.concat(
    names.flatMap((name) => [
      fields([4, 0x02014b50], [2, 20]),
      ...named(name),
      Buffer.alloc(14),
      Buffer.from(name),
    ]),
  );
  const count = [2, Math.min(names.length, 0xffff)];
  const end = fields([4, 0x06054b50], [4, 0], count, count, [4, directory.length], [4, file.length], [2, 0]);
  return Buffer.concat([file, directory, end]);
}

const names = (count, name = (at) => `${at}.md`) => Array.from({ length: count }, (_, at) => name(at));
const blank = (bytes) => Buffer.alloc(bytes, " ");

export const zips = {
  "50 MB in one page": () => overlapping(["a.md"], blank(50 * MB)),
  "200 MB that claims 10 bytes": () => overlapping(["a.md"], blank(200 * MB), 10),
  "10 bytes that claim 1 GB": () => overlapping(["a.md"], blank(10), 1000 * MB),
  "50 MB as the manifest": () => overlapping([MANIFEST], blank(50 * MB)),
  "50 MB as an inner zip": () => overlapping(["a.zip"], blank(50 * MB)),
  "2,000 names for one page": () => overlapping(names(2000), blank(400_000)),
  "20 GB of overlapping files": () => overlapping(names(50_000), blank(400_000)),
  "a path 30,000 folders deep": () => overlapping([`${"a/".repeat(30_000)}a.md`], blank(1)),
  "a name of 60,000 spaces": () => overlapping([`a${" ".repeat(60_000)}b.md`], blank(1)),
  "a name of 30,000 accents": () => overlapping([`a${"\u0301\u0316".repeat(15_000)}.md`], blank(1)),
  "a path that leads outside": () => overlapping(["../a.md"], blank(1)),
  "zips within zips": async () => {
    let zip = await zipOf({ "a.md": "a" });
    for (let depth = 0; depth < 20; depth++) zip = await zipOf({ "a.zip": zip });
    return zip;
  },
  "a deeply nested manifest": () => zipOf({ [MANIFEST]: "[".repeat(MB) }),
  "end markers alone": () => Buffer.alloc(4 * MB, "PK\x05\x06"),
};
