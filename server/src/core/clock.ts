export interface Clock {
  /** The present, as an ISO 8601 string in UTC. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shifted(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
