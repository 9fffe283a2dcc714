import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { testModelServer } from "../testing/model-server.ts";
import { runSql } from "../testing/postgres.ts";
import { openSocket } from "../testing/socket.ts";
import { chance, FULL, report, sized } from "./lib/form.ts";
import { newLoad } from "./lib/load.ts";
import { newServer, newStorage } from "./lib/servers.ts";
import { runOneTask, taskStream } from "./lib/tasks.ts";

const ROUNDS = sized(1, 8);
const models = testModelServer();

test("PostgreSQL restarts and a killed server give clear errors, and all recovers with no task run twice", async () => {
  const { env, postgres } = await newStorage("postgres");
  const tasks = await taskStream(models);
  const servers = await Promise.all([1, 2].map(() => newServer({ ...env, ...tasks.env }).start()));
  const load = await newLoad(servers);
  const [ada] = load.accounts;
  const recoveries = [];

  /** What a device does after losing its socket. The hint comes from the other server, or from this one. */
  async function expectLiveUpdates() {
    for (const server of servers) {
      await expect
        .poll(async () => {
          const socket = await openSocket(server, ada.token);
          const id = await ada.writePage("Live");
          // The socket is closed if the server was not yet listening again.
          await Promise.race([socket.hinted(id), socket.closed]);
          return socket.messages.some((message) => message.id === id);
        })
        .toBe(true);
    }
  }

  const restartPostgres = (mode) => async () => {
    const sockets = await Promise.all(servers.map((server) => openSocket(server, ada.token)));
    const refused = load.outcomes.unavailable ?? 0;
    await postgres.stop(mode);
    await expect.poll(() => load.outcomes.unavailable).toBeGreaterThan(refused + 12);
    await postgres.start();
    const back = performance.now();
    await load.progress();
    // Closing tells a device that it may have missed hints, and must not sign it out.
    expect(await Promise.all(sockets.map((socket) => socket.closed))).not.toContain(4401);
    await expectLiveUpdates();
    recoveries.push(performance.now() - back);
  };

  async function killServer() {
    await servers[1].kill();
    await load.progress(3);
    await servers[1].start();
    await expectLiveUpdates();
  }

  load.start();
  for (let round = 0; round < ROUNDS; round++) {
    for (const fault of [restartPostgres("fast"), restartPostgres("immediate"), killServer]) {
      await ada.refresh();
      await tasks.addSome(ada);
      await sleep(chance.random() * 300);
      await fault();
      expect(servers.map((server) => server.process.isRunning())).toEqual([true, true]);
    }
  }
  await load.stop();
  const calm = performance.now();

  expect(await load.lost({ all: true })).toEqual([]);
  expect(Object.keys(load.outcomes).sort()).toEqual(["no answer", "ok", "unavailable"]);
  expect(
    [...load.errors].filter((error) => !/^(200|503) The database cannot be reached/.test(error)),
  ).toEqual([]);
  expect(await runOneTask(ada)).toBe("succeeded");

  const runs = async () => {
    const query = `select count(runs.id)::int as runs, max(status) as status from tasks
      left join runs on runs.task_id = tasks.id group by tasks.id`;
    return (await runSql(env.DATABASE_URL, query)).rows;
  };
  const count = async (...statuses) =>
    (await runs()).filter(({ status }) => statuses.includes(status)).length;
  // A run that was cut off is closed after two minutes, which only the full form waits for.
  if (FULL)
    await expect.poll(() => count(null, "queued", "running"), { timeout: 360_000, interval: 1000 }).toBe(0);
  expect((await runs()).filter((task) => task.runs > 1)).toEqual([]);
  expect(tasks.begun.length).toBeGreaterThanOrEqual(3 * ROUNDS);
  expect(tasks.begun).toEqual([...new Set(tasks.begun)]);
  report("Outages", {
    postgresRestarts: 2 * ROUNDS,
    serverKills: ROUNDS,
    ...load.outcomes,
    slowestMs: load.slowestMs,
    slowestRecoveryMs: Math.round(Math.max(...recoveries)),
    tasksSucceeded: await count("succeeded"),
    tasksFailed: await count("failed"),
    tasksSettledS: Math.round((performance.now() - calm) / 1000),
  });
});
