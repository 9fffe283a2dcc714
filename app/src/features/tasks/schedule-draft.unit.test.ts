import { expect, test } from "vitest";
import { draftOf, scheduleOf } from "./schedule-draft.ts";

test.each([
  ["7", "07:00"],
  ["17", "17:00"],
  ["730", "07:30"],
  ["1730", "17:30"],
  [" 7.30 ", "07:30"],
  ["7:30 PM", "19:30"],
  ["12am", "00:00"],
  ["soon", "soon"],
])("the time %j is read as %s", (time, expected) =>
  expect(scheduleOf({ ...draftOf(), time }).time).toBe(expected),
);

test("an instant is shown as the wall clock of the schedule's zone", () => {
  const draft = draftOf({ type: "once", at: "2030-06-30T22:15:00Z", timeZone: "Europe/Berlin" });
  expect(scheduleOf(draft)).toEqual({ type: "once", at: "2030-07-01T00:15", timeZone: "Europe/Berlin" });
});
