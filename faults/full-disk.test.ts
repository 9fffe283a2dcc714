import { KB, MB } from "@wiki/contract/limits";
import { expect, test } from "vitest";
import { openSocket } from "../testing/socket.ts";
import { send } from "./lib/calls.ts";
import { report, sized } from "./lib/form.ts";
import { newLoad } from "./lib/load.ts";
import { ENGINES, newServer, newStorage } from "./lib/servers.ts";
import { smallDisk } from "./lib/small-disk.ts";
import { runOneTask } from "./lib/tasks.ts";

// How much is left decides what is refused first: a table's next block, or the write-ahead log.
const ROOM_LEFT = sized([64 * KB], [0, 64 * KB, MB, 3 * MB, 6 * MB, 10 * MB, 14 * MB, 20 * MB]);
const REFUSALS = sized(12, 100);

test.for(ENGINES)("a full disk gives a clear error and loses nothing on %s", async (engine, { skip }) => {
  const disk = smallDisk();
  if (!disk) skip("It needs the right to mount a tmpfs, or prlimit.");
  const { env, postgres } = await newStorage(engine, { parent: disk.folder });
  const server = await newServer(env).start();
  const load = await newLoad([server], { mostBytes: 400 * KB });
  const [ada] = load.accounts;
  expect(await runOneTask(ada)).toBe("succeeded");
  const writingPids = () => (postgres ? postgres.pids() : [server.process.pid]);
  const refused = () => (load.outcomes.storage_full ?? 0) + (load.outcomes.unavailable ?? 0);
  let postgresStopped = 0;

  for (const room of ROOM_LEFT) {
    const before = refused();
    load.start();
    await load.progress();
    disk.fill(writingPids(), room);
    await expect.poll(() => (refused() >= before + REFUSALS ? null : load.summary())).toBeNull();
    // PostgreSQL exits when it cannot write its log, and is started again by whatever supervises it.
    const isDown = async () => postgres && !(await postgres.isRunning());
    disk.free((await isDown()) ? [] : writingPids());
    await expect
      .poll(async () => {
        if (await isDown()) await postgres.start().then(() => postgresStopped++);
        return (await send(server, null, "GET", "/api/health")).outcome;
      })
      .toBe("ok");
    await load.progress();
    await load.stop();
    expect(await load.lost(), `with ${room} bytes left`).toEqual([]);
  }

  const socket = await openSocket(server, ada.token);
  await socket.hinted(await ada.writePage("Room again"));
  expect(await runOneTask(ada)).toBe("succeeded");
  await server.kill();
  await server.start();
  expect(await load.lost({ all: true })).toEqual([]);
  report(`Full disk, ${engine}`, {
    disk: disk.kind,
    times: ROOM_LEFT.length,
    ...load.outcomes,
    postgresStopped,
    slowestMs: load.slowestMs,
  });
  const clear = postgres
    ? /^(200|50[37]) The (server's disk is full|database cannot)/
    : /^(200|507) The server's disk is full/;
  expect([...load.errors].filter((error) => !clear.test(error))).toEqual([]);
  expect(load.outcomes).not.toHaveProperty("hang");
  expect(load.outcomes).not.toHaveProperty("no answer");
});
