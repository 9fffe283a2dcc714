import pLimit, { type LimitFunction } from "p-limit";
import type { Actor } from "./actor.ts";
import { AppError } from "./errors.ts";
import { perServer, type Services } from "./services.ts";

const AT_ONCE = 3;
export const MOST_WAITING = 1000;

const linesOf = perServer(() => new Map<string, LimitFunction>());

/**
 * An account's agents, and its people, each get a few of the database's connections at a time. However
 * many calls one of them sends, everyone else waits behind those few alone.
 */
export async function inTurn<Result>(
  services: Services,
  { userId, kind }: Actor,
  work: () => Promise<Result>,
): Promise<Result> {
  const lines = linesOf(services);
  const key = kind + userId;
  const line = lines.get(key) ?? pLimit(AT_ONCE);
  if (line.pendingCount >= MOST_WAITING) {
    throw new AppError(
      "rate_limited",
      "Too many calls are under way at once. Wait for their answers first.",
      {
        retryAfterSeconds: 1,
      },
    );
  }
  lines.set(key, line);
  return line(async () => {
    try {
      return await work();
    } finally {
      if (line.activeCount === 1 && line.pendingCount === 0) lines.delete(key);
    }
  });
}
