import { randomBytes } from "node:crypto";
import { cpSync, mkdtempSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, inject } from "vitest";
import { createLog } from "../server/src/core/log.ts";
import { readSettings } from "../server/src/core/settings.ts";
import { features } from "../server/src/features/index.ts";
import { startServer } from "../server/src/main.ts";
import { httpClient, signIn } from "./clients.ts";
import { createDatabase } from "./postgres.ts";

/** The settings for an empty database on the engine under test. */
export async function emptyStorage() {
  const { folder, blankCluster, postgresUrl } = inject("storage");
  const DATA_DIR = join(mkdtempSync(join(folder, "workspace-")), "data");
  const MASTER_KEY = randomBytes(32).toString("base64");
  if (postgresUrl) return { DATA_DIR, MASTER_KEY, DATABASE_URL: await createDatabase(postgresUrl) };
  cpSync(blankCluster, join(DATA_DIR, "postgres"), { recursive: true });
  return { DATA_DIR, MASTER_KEY };
}

/** A real server for this test file. Tests keep apart by each signing in as somebody new. */
export function testWorkspace(env = {}) {
  const workspace = newWorkspace();
  beforeAll(async () =>
    workspace.start({ ...(await emptyStorage()), ...(typeof env === "function" ? await env() : env) }),
  );
  afterAll(() => workspace.stop());
  return workspace;
}

export function newWorkspace() {
  let server;
  let aheadMs = 0;
  const clock = { now: () => new Date(Date.now() + aheadMs).toISOString() };
  const workspace = {
    env: {},
    url: "",
    services: undefined,
    logLines: [],
    async start(env = workspace.env) {
      workspace.env = env;
      const settings = readSettings({ PORT: "0", RATE_LIMITS: "off", ...env });
      const log = createLog((line) => {
        workspace.logLines.push(line);
        if (line.includes('"level":"error"')) console.error(line);
      });
      server = await startServer(settings, { log, clock, chores: false });
      workspace.url = `http://localhost:${server.port}`;
      workspace.services = server.services;
      return workspace;
    },
    stop: () => server.stop(),
    async restart() {
      await workspace.stop();
      await workspace.start();
    },
    advanceClock(milliseconds) {
      aheadMs += milliseconds;
    },
    runChore: (name) =>
      features
        .flatMap((feature) => feature.chores ?? [])
        .find((chore) => chore.name === name)
        .run(server.services),
    /** Raw SQL as the tables' owner, with sealed values left sealed. */
    sql: async (text, values?) => (await server.services.database.engine.pool.query(text, values)).rows,
    lastMailTo: async (email) => server.services.mailer.newestFirst.find((mail) => mail.to === email),
    signIn: (email?) => signIn(workspace, email),
    visitor: () => httpClient(workspace),
  };
  return workspace;
}
