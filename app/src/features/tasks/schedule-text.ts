import type { Schedule } from "@wiki/contract/schedule";
import type { Task } from "@wiki/contract/tasks";
import { formatClock, formatMoment } from "../../ui/time.ts";

export const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "New York" for America/New_York. */
export function zoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function rhythm(schedule: Schedule): string {
  const zone = schedule.timeZone === deviceZone() ? "" : ` (${zoneName(schedule.timeZone)})`;
  switch (schedule.type) {
    case "hourly":
      return "Every hour";
    case "daily":
      return `Every day at ${formatClock(schedule.time)}${zone}`;
    case "weekly":
      return `${WEEKDAYS[schedule.weekday - 1]}s at ${formatClock(schedule.time)}${zone}`;
    case "once":
      return "Once";
  }
}

/** Such as "Every day at 07:30 · Next 7 Jan, 07:30". */
export function describeTask({ schedule, origin, enabled, nextRunAt, lastRun }: Task): string {
  const last = lastRun && formatMoment(lastRun.startedAt);
  const when = nextRunAt ? `Next ${formatMoment(nextRunAt)}` : enabled ? last : "Off";
  return [origin === "mail" ? "From a forwarded mail" : rhythm(schedule), when].filter(Boolean).join(" · ");
}
