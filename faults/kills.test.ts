import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { chance, FULL, report, sized } from "./lib/form.ts";
import { newLoad } from "./lib/load.ts";
import { ENGINES, newServer, newStorage } from "./lib/servers.ts";
import { runOneTask } from "./lib/tasks.ts";

const KILLS = sized(2, 100);
const KILL_A_START_EVERY = sized(2, 5);
const FIRST_STARTS = sized(1, 8);

/** Kills a starting server at some moment of `startMs`. It must not have given up by itself. */
async function killWhileStarting(server, startMs) {
  server.spawn();
  await sleep(chance.random() * startMs);
  expect(server.process.isRunning(), server.process.output).toBe(true);
  await server.kill();
}

async function timedStart(server) {
  const started = performance.now();
  await server.start();
  return performance.now() - started;
}

test.each(ENGINES)(
  "hard kills lose no acknowledged write on %s, and every restart is clean",
  async (engine) => {
    let server;
    let startMs = 1500;
    for (let first = 0; first < FIRST_STARTS; first++) {
      await server?.kill();
      server = newServer((await newStorage(engine, { fromNothing: FULL })).env);
      // A little past the start, because the job queue makes its tables in the background.
      await killWhileStarting(server, 1.2 * startMs);
      startMs = Math.max(startMs, await timedStart(server));
      expect(await runOneTask(await server.signIn())).toBe("succeeded");
      expect(server.loggedErrors()).toEqual([]);
    }

    const load = await newLoad([server]);
    const restarts = [];
    for (let kill = 1; kill <= KILLS; kill++) {
      load.start();
      await load.progress();
      await sleep(chance.random() * 400);
      expect(server.loggedErrors()).toEqual([]);
      await Promise.all([server.kill(), load.stop()]);
      if (kill % KILL_A_START_EVERY === 0) await killWhileStarting(server, restarts.at(-1));
      restarts.push(await timedStart(server));
      expect(await load.lost({ all: kill === KILLS }), `after kill ${kill}`).toEqual([]);
    }

    expect(await runOneTask(load.accounts[0])).toBe("succeeded");
    expect(server.loggedErrors()).toEqual([]);
    expect(Object.keys(load.outcomes).sort()).toEqual(["no answer", "ok"]);
    expect(load.outcomes["no answer"]).toBeGreaterThanOrEqual(KILLS);
    report(`Hard kills, ${engine}`, {
      duringWrites: KILLS,
      duringRestarts: KILLS / KILL_A_START_EVERY,
      duringFirstStarts: FIRST_STARTS,
      ...load.outcomes,
      slowestRestartMs: Math.round(Math.max(...restarts)),
    });
  },
);
