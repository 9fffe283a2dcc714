import * as fc from "fast-check";
import { expect, test } from "vitest";
import { applyUndos, recordUndo } from "./undo-record.ts";

test("undo records lead back to every earlier text", async () => {
  const text = fc.string({
    unit: fc.constantFrom("a", "é", "è", "😀", "😁", "\n", "long ".repeat(60)),
    maxLength: 12,
  });
  await fc.assert(
    fc.property(fc.array(fc.tuple(text, fc.boolean()), { minLength: 2 }), (history) => {
      const undos = history
        .slice(1)
        .map(([later, snapshot], index) => recordUndo(later, history[index][0], snapshot));
      history.forEach(([earlier], index) => {
        expect(applyUndos(history.at(-1)[0], undos.slice(index).reverse())).toBe(earlier);
      });
    }),
    { seed: 1 },
  );
});
