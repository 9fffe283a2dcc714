import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import type { Actor } from "./actor.ts";
import { AppError } from "./errors.ts";
import { perServer, type Services } from "./services.ts";

const AT_ONCE = 3;
export const MOST_WAITING = 1000;

// Dropping a line that is in use only lets its account start a second one.
const linesOf = perServer(
  () => new LRUCache<string, LimitFunction>({ max: 5000, memoMethod: () => pLimit(AT_ONCE) }),
);

/**
 * An account's agents, and its people, each get a few of the database's connections at a time. However
 * many calls one of them sends, everyone else waits behind those few alone.
 */
export async function inTurn<Result>(
  services: Services,
  { userId, kind }: Actor,
  work: () => Promise<Result>,
  lane: "database" | "uploads" = "database",
): Promise<Result> {
  const line = linesOf(services).memo(lane + kind + userId);
  if (line.pendingCount >= MOST_WAITING) {
    throw new AppError(
      "rate_limited",
      "Too many calls are under way at once. Wait for their answers first.",
      {
        retryAfterSeconds: 1,
      },
    );
  }
  return line(work);
}
