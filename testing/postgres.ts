import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { ensurePostgres } from "../scripts/programs.ts";

const NOBODY = 65_534;

/** A private PostgreSQL. Its URL is for a role that is no superuser, as managed providers give. */
export async function startPostgres({ durable = true, parent = tmpdir() } = {}) {
  const programs = await ensurePostgres();
  const folder = mkdtempSync(join(parent, "wiki-postgres-"));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, NOBODY, NOBODY);
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ["-D", join(folder, "data"), ...args], {
      ...user,
      cwd: folder,
    });

  const port = await freePort();
  const options = `-p ${port} -k "" -h 127.0.0.1 -c max_connections=300 ${durable ? "" : "-F"}`;
  const start = () => run("pg_ctl", "-w", "-l", join(folder, "log"), "-o", options, "start");
  const stop = (mode = "immediate") => run("pg_ctl", "-w", "-m", mode, "stop");
  const isRunning = () => run("pg_ctl", "status").then(Boolean, () => false);
  await run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await start();
  await runSql(
    `postgres://postgres@127.0.0.1:${port}/postgres`,
    "create role wiki login createdb createrole",
  );
  return {
    url: `postgres://wiki@127.0.0.1:${port}/postgres`,
    folder,
    start,
    stop,
    isRunning,
    /** Its processes, on Linux. */
    pids() {
      const pid = readFileSync(join(folder, "data/postmaster.pid"), "utf8").split("\n")[0];
      return `${pid} ${readFileSync(`/proc/${pid}/task/${pid}/children`, "utf8")}`
        .trim()
        .split(" ")
        .map(Number);
    },
    async remove() {
      if (await isRunning()) await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database and returns its URL. */
export async function createDatabase(serverUrl) {
  const name = `wiki_${randomUUID().replaceAll("-", "")}`;
  await runSql(serverUrl, `create database ${name}`);
  return serverUrl.replace(/\w+$/, name);
}

export async function runSql(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}
