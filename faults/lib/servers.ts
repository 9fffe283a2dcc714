import { randomBytes } from "node:crypto";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inject, onTestFinished } from "vitest";
import { signIn } from "../../testing/clients.ts";
import { createDatabase, startPostgres } from "../../testing/postgres.ts";
import { spawnProcess } from "../../testing/process.ts";

export const ENGINES = ["embedded", "postgres"];

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), "wiki-faults-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for a database that has never been started, with its files under `parent`. */
export async function newStorage(engine, { parent = undefined, fromNothing = false } = {}) {
  const MASTER_KEY = randomBytes(32).toString("base64");
  if (engine === "embedded") {
    const DATA_DIR = join(parent ?? tempFolder(), "data");
    // The server then makes its key file and its cluster itself, which takes seconds.
    if (fromNothing) return { env: { DATA_DIR } };
    cpSync(inject("storage").blankCluster, join(DATA_DIR, "postgres"), { recursive: true });
    return { env: { DATA_DIR, MASTER_KEY } };
  }
  const postgres = await startPostgres({ parent });
  onTestFinished(() => postgres.remove());
  const DATABASE_URL = await createDatabase(postgres.url);
  return { postgres, env: { DATA_DIR: tempFolder(), DATABASE_URL, MASTER_KEY } };
}

/** A server that keeps its identity, and so its clients, while its process is killed and started again. */
export function newServer(env) {
  const server = {
    process: undefined,
    url: "",
    spawn() {
      server.process = spawnProcess(env);
    },
    async start() {
      server.spawn();
      server.url = (await server.process.ready).url;
      return server;
    },
    async kill() {
      // Another program may get its port. Until the next start, calls fail without leaving this process.
      const dying = server.process?.stop("SIGKILL");
      server.url = "";
      await dying;
    },
    loggedErrors: () => server.process.output.split("\n").filter((line) => line.includes('"level":"error"')),
    lastMailTo: (email) => server.process.lastMailTo(email),
    signIn: (email?) => signIn(server, email),
    /** How long its main thread has waited for a core that other programs held. */
    queuedMs() {
      const path = `/proc/${server.process.pid}/schedstat`;
      return existsSync(path) ? readFileSync(path, "utf8").split(" ")[1] / 1e6 : 0;
    },
    /** In MB, now (`VmRSS`) or at its highest (`VmHWM`). Only Linux tells. */
    memory(kind = "VmRSS") {
      if (process.platform !== "linux") return 0;
      const status = readFileSync(`/proc/${server.process.pid}/status`, "utf8");
      return Math.round(new RegExp(`${kind}:\\s+(\\d+)`).exec(status)[1] / 1024);
    },
  };
  onTestFinished(() => server.kill());
  return server;
}
