import { expect, test } from "vitest";
import { draftOf, scheduleOf } from "./schedule-draft.ts";

test("an instant is shown as the wall clock of the schedule's zone", () => {
  const draft = draftOf({ type: "once", at: "2030-06-30T22:15:00Z", timeZone: "Europe/Berlin" });
  expect(scheduleOf(draft)).toEqual({ type: "once", at: "2030-07-01T00:15", timeZone: "Europe/Berlin" });
});
