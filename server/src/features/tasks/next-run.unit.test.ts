import { readFileSync } from "node:fs";
import { join } from "node:path";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { hasOutsideData, outsideData } from "../../../../testing/outside-data.ts";
import { HOUR, shifted } from "../../core/clock.ts";
import { localTime, nextRun, nextRuns } from "./next-run.ts";

test.skipIf(!hasOutsideData)(
  "every clock change of 2027 gives the right instant, and only one that day",
  () => {
    const rows = JSON.parse(readFileSync(join(outsideData, "clock-changes-2027.json"), "utf8"));
    expect(rows).toHaveLength(10);
    for (const { zone: timeZone, date, time, utc } of rows) {
      const expected = new Date(utc).toISOString();
      const weekday = new Date(date).getUTCDay() || 7;
      for (const fields of [
        { type: "daily" },
        { type: "weekly", weekday },
        { type: "once", at: `${date}T${time}` },
      ]) {
        const [first, second] = nextRuns({ ...fields, time, timeZone }, shifted(expected, -12 * HOUR), 2);
        expect(first, `${fields.type} ${timeZone} ${date}`).toBe(expected);
        expect(second === undefined || second > shifted(expected, 22 * HOUR)).toBe(true);
      }
    }
  },
);

test("an hourly task runs every real hour while the clocks go back", () => {
  const schedule = { type: "hourly", time: "00:15", timeZone: "Europe/Berlin" };
  expect(nextRuns(schedule, "2027-10-30T23:15:00Z", 3).map((run) => run.slice(11, 16))).toEqual([
    "00:15",
    "01:15",
    "02:15",
  ]);
});

test("a repeating schedule always has a later run, on the minute asked for", async () => {
  const schedules = fc.record({
    type: fc.constantFrom("hourly", "daily", "weekly"),
    weekday: fc.integer({ min: 1, max: 7 }),
    time: fc.constantFrom("00:00", "02:30", "23:59"),
    timeZone: fc.constantFrom(
      "UTC",
      "Asia/Kathmandu",
      "America/Santiago",
      "America/Nuuk",
      "Pacific/Kiritimati",
    ),
  });
  const dates = fc.date({ min: new Date("2027-01-01"), max: new Date("2029-01-01"), noInvalidDate: true });
  const holds = fc.property(schedules, dates, (schedule, date) => {
    const next = nextRun(schedule, date.toISOString());
    const hours = (Date.parse(next) - date.getTime()) / HOUR;
    expect(hours).toBeGreaterThan(0);
    expect(hours).toBeLessThanOrEqual({ hourly: 1, daily: 25, weekly: 169 }[schedule.type]);
    expect(localTime(next, schedule.timeZone).slice(-2)).toBe(schedule.time.slice(-2));
  });
  await fc.assert(holds, { seed: 5, numRuns: 300 });
});
