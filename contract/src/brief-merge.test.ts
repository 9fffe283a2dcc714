import * as fc from "fast-check";
import { expect, test } from "vitest";
import { mergeBriefs } from "./brief-merge.ts";

const brief = (rules, behaviour = "") => ({ name: "", rules, behaviour });

test("a merge keeps each side's new rules, and drops what either removed", async () => {
  const rules = fc.shuffledSubarray([..."abcdefg"]);
  await fc.assert(
    fc.property(rules, rules, rules, (base, mine, theirs) => {
      const expected = [...new Set([...mine, ...theirs])].filter(
        (rule) => !base.includes(rule) || (mine.includes(rule) && theirs.includes(rule)),
      );
      expect(mergeBriefs(brief(base), brief(mine), brief(theirs)).rules.sort()).toEqual(expected.sort());
    }),
    { seed: 4 },
  );
});

test("a reworded rule keeps its place, and a new order holds", () => {
  const merged = mergeBriefs(brief(["a", "b", "c"]), brief(["A", "b", "c"]), brief(["a", "c", "b"]));
  expect(merged.rules).toEqual(["A", "c", "b"]);
});

test("two changes to the same word do not merge", () => {
  expect(mergeBriefs(brief([], "Be kind."), brief([], "Be warm."), brief([], "Be blunt."))).toBeNull();
});
