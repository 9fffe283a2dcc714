import { expect, test } from "vitest";
import { runSql } from "../testing/postgres.ts";
import { FULL, report } from "./lib/form.ts";
import { newLoad } from "./lib/load.ts";
import { newServer, newStorage } from "./lib/servers.ts";

// A stopped process closes no connection, like a machine that has lost its network. Noticing takes
// half a minute, so only the full form waits for it.
const fullOnLinux = test.runIf(FULL && process.platform === "linux");

function signal(pids, name) {
  for (const pid of pids) {
    try {
      process.kill(pid, name);
    } catch (error) {
      if (error.code !== "ESRCH") throw error;
    }
  }
}

fullOnLinux("a PostgreSQL that goes silent gives clear errors and no hang", async () => {
  const { env, postgres } = await newStorage("postgres");
  const load = await newLoad([await newServer(env).start()]);
  load.start();
  await load.progress();
  const pids = postgres.pids();
  signal(pids, "SIGSTOP");
  try {
    await expect.poll(() => load.outcomes.unavailable).toBeGreaterThan(6);
  } finally {
    signal(pids, "SIGCONT");
  }
  await load.progress(5);
  await load.stop();
  expect(await load.lost({ all: true })).toEqual([]);
  expect(Object.keys(load.outcomes).sort()).toEqual(["ok", "unavailable"]);
  report("Silent PostgreSQL", { ...load.outcomes, slowestMs: load.slowestMs });
});

fullOnLinux("a server that goes silent during a write does not keep its owner's turn", async () => {
  const { env } = await newStorage("postgres");
  const [silent, other] = await Promise.all([1, 2].map(() => newServer(env).start()));
  const load = await newLoad([silent]);
  const ada = await other.signIn(load.accounts[0].email);
  const holdsTurn = async () => {
    const turn = `select pg_try_advisory_xact_lock(hashtextextended('${ada.id}', 0)) as free`;
    return !(await runSql(env.DATABASE_URL, turn)).rows[0].free;
  };
  load.start();
  await expect
    .poll(async () => {
      signal([silent.process.pid], "SIGCONT");
      await load.progress();
      signal([silent.process.pid], "SIGSTOP");
      return (await holdsTurn()) && holdsTurn();
    })
    .toBe(true);

  const started = performance.now();
  await ada.writePage("Through the other server");
  const waitedMs = Math.round(performance.now() - started);
  signal([silent.process.pid], "SIGCONT");
  await load.progress(5);
  await load.stop();
  expect(await load.lost({ all: true })).toEqual([]);
  expect(load.outcomes).not.toHaveProperty("internal");
  expect(waitedMs).toBeLessThan(100_000);
  report("Silent server", { waitedMs });
});
