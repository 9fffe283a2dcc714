const time = new Intl.DateTimeFormat(undefined, { hour: "2-digit", minute: "2-digit" });
const dayAndTime = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  hour: "2-digit",
  minute: "2-digit",
});
const date = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short", year: "numeric" });

/** As short as is still clear: the time today, the day and time this year, and the date otherwise. */
export function formatMoment(instant: string): string {
  const moment = new Date(instant);
  const now = new Date();
  if (moment.toDateString() === now.toDateString()) return time.format(moment);
  return (moment.getFullYear() === now.getFullYear() ? dayAndTime : date).format(moment);
}

/** A time of day such as "16:00", as this device writes it. */
export function formatClock(clock: string): string {
  return time.format(new Date(`2001-01-01T${clock}`));
}
