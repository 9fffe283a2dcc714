import { KB } from "@wiki/contract/limits";
import type { Route } from "@wiki/contract/route";
import { LRUCache } from "lru-cache";
import type { Actor } from "./actor.ts";
import { DAY, MINUTE } from "./clock.ts";
import { addToCount, type RateLimit, tooMany } from "./rate-limit/privileged.ts";
import { perServer, type Services } from "./services.ts";

export const allowances = {
  calls: { name: "calls", most: 3000, windowMs: MINUTE, of: "calls" },
  agentWrites: { name: "agent-writes", most: 1000, windowMs: MINUTE, of: "writes" },
  agentKilobytes: { name: "agent-kilobytes", most: 500 * 1024, windowMs: DAY, of: "kilobytes written" },
  uploadKilobytes: {
    name: "upload-kilobytes",
    most: 5 * 1024 * 1024,
    windowMs: DAY,
    of: "kilobytes uploaded",
  },
} satisfies Record<string, RateLimit>;

/** Each server draws this part of a limit at a time, so that few calls wait for the count. */
const DRAWS_A_WINDOW = 100;

interface Draw {
  left: number;
  resetsAt: string;
  /** The shared count has nothing more to give until it resets. */
  last: boolean;
}

const drawsOf = perServer(() => new LRUCache<string, Promise<Draw>>({ max: 20_000 }));

/** Each connection has an allowance of its own, so a runaway agent holds up neither its owner nor other agents. */
export async function spendAllowance(
  services: Services,
  actor: Actor,
  { tool, upload }: Pick<Route, "tool" | "upload">,
  input: { bytes?: Uint8Array },
): Promise<void> {
  if (!services.settings.rateLimits) return;
  const subject = actor.kind === "agent" ? actor.connectionId : actor.userId;
  await spend(services, allowances.calls, subject, 1);
  if (upload)
    await spend(services, allowances.uploadKilobytes, subject, Math.ceil((input.bytes?.length ?? 0) / KB));
  if (!tool || tool.effect === "reads") return;
  await spend(services, allowances.agentWrites, subject, 1);
  await spend(
    services,
    allowances.agentKilobytes,
    subject,
    Math.ceil(Buffer.byteLength(JSON.stringify(input)) / KB),
  );
}

async function spend(services: Services, limit: RateLimit, subject: string, cost: number): Promise<void> {
  const draws = drawsOf(services);
  const key = `${limit.name} ${subject}`;
  for (;;) {
    const pending = draws.get(key);
    const draw = await pending;
    const now = services.clock.now();
    const live = draw && draw.resetsAt > now ? draw : undefined;
    if (live && live.left >= cost) {
      live.left -= cost;
      return;
    }
    if (live?.last) throw tooMany(limit, live.resetsAt, now);
    // Calls that ran out together share one new draw.
    if (draws.get(key) !== pending) continue;
    const next = drawMore(services, limit, subject, cost, live);
    draws.set(key, next);
    next.catch(() => draws.delete(key));
  }
}

async function drawMore(
  services: Services,
  limit: RateLimit,
  subject: string,
  cost: number,
  before: Draw | undefined,
): Promise<Draw> {
  const amount = Math.max(cost, Math.ceil(limit.most / DRAWS_A_WINDOW));
  const { count, resetsAt } = await addToCount(services, limit, subject, amount);
  const granted = Math.max(0, amount - Math.max(0, count - limit.most));
  return { left: granted + (before?.left ?? 0), resetsAt, last: count >= limit.most };
}
