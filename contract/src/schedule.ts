import * as z from "zod";

const TimeOfDay = z.string("Enter a time.").regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time such as 07:30.");

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const zone = {
  timeZone: z
    .string()
    .trim()
    .max(80)
    .refine(isTimeZone, "Enter a time zone such as Europe/Berlin.")
    .default("UTC"),
};

export const Schedule = z.discriminatedUnion("type", [
  /** Only the minutes of `time` count. Without it, the task runs on the hour. */
  z.object({ type: z.literal("hourly"), time: TimeOfDay.optional(), ...zone }),
  z.object({ type: z.literal("daily"), time: TimeOfDay, ...zone }),
  /** Weekdays count from 1, which is Monday. */
  z.object({
    type: z.literal("weekly"),
    weekday: z.int("Give a weekday from 1 (Monday) to 7.").min(1).max(7),
    time: TimeOfDay,
    ...zone,
  }),
  /** An `at` without an offset is local time in the zone. */
  z.object({
    type: z.literal("once"),
    at: z.iso.datetime({ offset: true, local: true, error: "Enter a date such as 2030-12-31, and a time." }),
    ...zone,
  }),
]);
export type Schedule = z.infer<typeof Schedule>;

export function hasOffset(at: string): boolean {
  return /(Z|[+-]\d\d:\d\d)$/.test(at);
}
