import * as fc from "fast-check";
import { expect, test } from "vitest";
import { dragged, pinched, UNMAGNIFIED } from "./magnify.ts";

const frame = { width: 360, height: 740 };

test("what lies between the fingers stays there", () => {
  const focus = { x: 100, y: 200 };
  const twice = pinched(UNMAGNIFIED, 2, focus, frame);
  expect(twice).toEqual({ scale: 2, x: -100, y: -200 });
  expect(pinched(twice, 10, focus, frame)).toEqual({ scale: 4, x: -300, y: -600 });
});

test("no gesture leaves 100% to 400%, or shows past an edge", async () => {
  const place = fc.integer({ min: -1000, max: 1000 });
  const gesture = fc.record({ by: fc.double({ min: 0.1, max: 10, noNaN: true }), x: place, y: place });
  await fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      const { scale, x, y } = gestures.reduce(
        (lens, { by, x, y }) => dragged(pinched(lens, by, { x, y }, frame), y, x, frame),
        UNMAGNIFIED,
      );
      const fills = (start, length) => start <= 0 && start + length * scale >= length - 1e-9;
      return scale >= 1 && scale <= 4 && fills(x, frame.width) && fills(y, frame.height);
    }),
    { seed: 1 },
  );
});
