import type { Schedule } from "@wiki/contract/schedule";
import { hasOffset } from "@wiki/contract/schedule";
import { deviceZone } from "./schedule-text.ts";

const DAY_MS = 86_400_000;

/** Every field of every kind of schedule, so that switching kinds loses nothing. */
export interface ScheduleDraft {
  type: Schedule["type"];
  time: string;
  minute: string;
  weekday: number;
  /** The date of a "once". */
  at: string;
  timeZone: string;
}

export function draftOf(schedule?: Schedule): ScheduleDraft {
  const timeZone = schedule?.timeZone ?? deviceZone();
  const tomorrow = wallClock(new Date(Date.now() + DAY_MS), timeZone).slice(0, 10);
  const usual: ScheduleDraft = {
    type: "daily",
    time: "07:30",
    minute: "00",
    weekday: 1,
    at: tomorrow,
    timeZone,
  };
  if (schedule?.type === "hourly")
    return { ...usual, type: "hourly", minute: schedule.time?.slice(3) ?? "00" };
  if (schedule?.type !== "once") return { ...usual, ...schedule };
  const local = hasOffset(schedule.at) ? wallClock(new Date(schedule.at), timeZone) : schedule.at;
  return { ...usual, type: "once", at: local.slice(0, 10), time: local.slice(11, 16) };
}

export function scheduleOf({ type, minute, weekday, at, time, timeZone }: ScheduleDraft): Schedule {
  if (type === "hourly") return { type, time: `00:${minute}`, timeZone };
  if (type === "daily") return { type, time, timeZone };
  return type === "weekly" ? { type, weekday, time, timeZone } : { type, at: `${at}T${time}`, timeZone };
}

/** Swedish writes dates the ISO way: 2027-01-06 07:30. */
function wallClock(instant: Date, timeZone: string): string {
  const digits = { month: "2-digit", day: "2-digit", hour: "2-digit", minute: "2-digit" } as const;
  return new Intl.DateTimeFormat("sv-SE", { year: "numeric", ...digits, timeZone }).format(instant);
}
