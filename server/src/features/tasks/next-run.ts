import type { Schedule } from "@wiki/contract/schedule";
import { hasOffset } from "@wiki/contract/schedule";
import { Temporal } from "temporal-polyfill";

/**
 * The first run strictly after an instant, or null when there is none. Temporal's default rule
 * moves a skipped local time forward by the gap, and takes a repeated one the first time.
 */
export function nextRun(schedule: Schedule, after: string): string | null {
  const now = Temporal.Instant.from(after).toZonedDateTimeISO(schedule.timeZone);
  const next = candidates(schedule, now).find((time) => time.epochMilliseconds > now.epochMilliseconds);
  return next ? new Date(next.epochMilliseconds).toISOString() : null;
}

export function nextRuns(schedule: Schedule, after: string, count: number): string[] {
  const next = count > 0 ? nextRun(schedule, after) : null;
  return next ? [next, ...nextRuns(schedule, next, count - 1)] : [];
}

/** The date and time on the wall in a zone, such as `2027-01-06 07:30`. */
export function localTime(instant: string, timeZone: string): string {
  const time = Temporal.Instant.from(instant).toZonedDateTimeISO(timeZone).toPlainDateTime();
  return time.toString({ smallestUnit: "minute" }).replace("T", " ");
}

function candidates(schedule: Schedule, now: Temporal.ZonedDateTime): { epochMilliseconds: number }[] {
  const { timeZone } = schedule;
  if (schedule.type === "once") {
    const { at } = schedule;
    return [
      hasOffset(at) ? Temporal.Instant.from(at) : Temporal.PlainDateTime.from(at).toZonedDateTime(timeZone),
    ];
  }
  const plainTime = Temporal.PlainTime.from(schedule.time ?? "00:00");
  if (schedule.type === "hourly") {
    const thisMinute = now.toInstant().round({ smallestUnit: "minute", roundingMode: "floor" });
    const thisHour = thisMinute.add({ minutes: plainTime.minute - now.minute });
    return [thisHour, thisHour.add({ hours: 1 })];
  }
  // From yesterday, because a gap at midnight can move its run into today.
  return Array.from({ length: 9 }, (_, index) => now.toPlainDate().add({ days: index - 1 }))
    .filter((date) => schedule.type === "daily" || date.dayOfWeek === schedule.weekday)
    .map((date) => date.toZonedDateTime({ timeZone, plainTime }));
}
