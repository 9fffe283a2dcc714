import type { Schedule } from "@wiki/contract/schedule";
import { deviceZone } from "./schedule-text.ts";

const DAY_MS = 86_400_000;

/** Every field of every kind of schedule, as typed, so that switching kinds loses nothing. */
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
  const local = /(Z|[+-]\d\d:\d\d)$/.test(schedule.at)
    ? wallClock(new Date(schedule.at), timeZone)
    : schedule.at;
  return { ...usual, type: "once", at: local.slice(0, 10), time: local.slice(11, 16) };
}

export function scheduleOf({ type, minute, weekday, at, timeZone, ...draft }: ScheduleDraft): Schedule {
  const time = tidyTime(draft.time);
  if (type === "hourly") return { type, time: `00:${minute}`, timeZone };
  if (type === "daily") return { type, time, timeZone };
  return type === "weekly"
    ? { type, weekday, time, timeZone }
    : { type, at: `${at.trim()}T${time}`, timeZone };
}

/** Takes 7, 730, 7.30 and 7:30 pm as people mean them. Anything else is left for the schema to name. */
function tidyTime(typed: string): string {
  const [, hour, minute = "00", half] =
    /^(\d\d??)[:.h ]?(\d\d)? *(?:([ap])\.?m\.?)?$/i.exec(typed.trim()) ?? [];
  if (!hour || (half && Number(hour) > 12)) return typed;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, "0")}:${minute}`;
}

/** Swedish writes dates the ISO way: 2027-01-06 07:30. */
function wallClock(instant: Date, timeZone: string): string {
  const digits = { month: "2-digit", day: "2-digit", hour: "2-digit", minute: "2-digit" } as const;
  return new Intl.DateTimeFormat("sv-SE", { year: "numeric", ...digits, timeZone }).format(instant);
}
