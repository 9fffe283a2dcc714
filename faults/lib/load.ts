import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished } from "vitest";
import { newAccount } from "./calls.ts";
import { chance } from "./form.ts";
import { appender, creator, saver } from "./writers.ts";

const PAUSE_AFTER_FAILURE_MS = 25;

/** Six writers of two accounts. Each call goes to one of `servers` by chance. */
export async function newLoad(servers, { mostBytes = 12_000 } = {}) {
  const accounts = [await newAccount(servers[0]), await newAccount(servers[0])];
  const writers = await Promise.all(
    accounts.flatMap((account) => [appender, creator, saver].map((kind) => kind(account, mostBytes))),
  );
  const acknowledged = writers.map(() => 0);
  let running = false;
  let loops = [];

  async function keepWriting(writer, index) {
    while (running) {
      const { outcome, status, value, ms } = await writer.write(
        servers[Math.floor(chance.random() * servers.length)],
      );
      load.outcomes[outcome] = (load.outcomes[outcome] ?? 0) + 1;
      load.slowestMs = Math.max(load.slowestMs, Math.round(ms));
      if (value.error) load.errors.add(`${status} ${value.error.message}`);
      if (outcome === "ok") acknowledged[index] += 1;
      else await sleep(PAUSE_AFTER_FAILURE_MS);
    }
  }

  const load = {
    accounts,
    outcomes: { ok: 0 },
    errors: new Set(),
    slowestMs: 0,
    summary: () => ({ ...load.outcomes, errors: [...load.errors] }),
    start() {
      running = true;
      loops = writers.map(keepWriting);
    },
    async stop() {
      running = false;
      await Promise.all(loops);
    },
    /** Waits until every writer has had `count` more writes acknowledged. */
    async progress(count = 1) {
      const before = [...acknowledged];
      const stuck = () =>
        acknowledged.every((now, at) => now >= before[at] + count) ? null : load.summary();
      await expect.poll(stuck, { interval: 10 }).toBeNull();
    },
    /** Call it while the load is stopped. */
    async lost({ all = false } = {}) {
      // A long scenario outlasts an access token.
      for (const account of accounts) await account.refresh();
      return (await Promise.all(writers.map((writer) => writer.lost(all)))).flat();
    },
  };
  onTestFinished(() => load.stop());
  return load;
}
