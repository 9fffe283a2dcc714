import { deserialize, serialize } from "node:v8";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { OwnerCache } from "../../core/owner-cache.ts";
import { Postings } from "./postings.ts";
import { rank } from "./rank.ts";
import { TextIndex } from "./text-index.ts";

const word = fc.constantFrom("cat", "dog", "fox", "owl", "yak");
const id = fc.constantFrom(..."abcdefgh");
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ id, words: fc.array(word), group: fc.constantFrom("open", "shut") }) },
  fc.record({ id }),
  fc.constant("restart"),
);

test("after any edits and restarts, an index ranks like a new one of just the admitted records", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { size: "medium" }),
      fc.array(word, { minLength: 1 }),
      async (steps, asked) => {
        let index = new TextIndex();
        const open = new Map();
        for (const step of steps) {
          if (step === "restart") {
            index = new TextIndex(deserialize(serialize(await index.compacted())));
            continue;
          }
          open.delete(step.id);
          if (step.words) index.set(step.id, step.words.join(" "), step.group);
          else index.delete(step.id);
          if (step.group === "open") open.set(step.id, step.words);
        }
        const fresh = new TextIndex();
        for (const [id, words] of open) fresh.set(id, words.join(" "));
        const query = asked.join(" ");
        const { ids } = rank(fresh, query, { limit: 100 });
        const holders = [...open.keys()].filter((id) => asked.some((word) => open.get(id).includes(word)));
        expect(ids.toSorted()).toEqual(holders.toSorted());
        expect(rank(index, query, { limit: 2, admits: (group) => group === "open" }).ids).toEqual(
          ids.slice(0, 2),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("postings give back distant slots, and cap a count instead of wrapping it", () => {
  const postings = new Postings();
  const slots = [0, 63, 127, 9000, 3_000_000];
  for (const slot of slots) for (const term of ["one", "two"]) postings.append(term, slot, slot + 1);
  const read = [];
  postings.each("one", (slot, count) => read.push([slot, count]));
  expect(read).toEqual(slots.map((slot) => [slot, Math.min(slot + 1, 255)]));
});

test("an entry that grows pushes others out, and one that was deleted stays out", () => {
  const cache = new OwnerCache(100_000, () => ({ weight: 0 }));
  const [small, large] = [cache.of("small"), cache.of("large")];
  large.weight = 500_000;
  cache.reweigh("large");
  expect(cache.of("large")).toBe(large);
  cache.delete("large");
  cache.reweigh("large");
  expect(cache.of("large")).not.toBe(large);
  expect(cache.of("small")).not.toBe(small);
});
