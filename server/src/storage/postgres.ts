import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { type Engine, HINT_CHANNEL } from "./engine.ts";
import { StartError } from "./start-error.ts";

const OLDEST_VERSION = 150_000;
const RECONNECT_MS = 500;

export async function openPostgres(url: string, onError: (error: unknown) => void): Promise<Engine> {
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...config, max: 10 }).on("error", onError);
  // A connection that drops between two queries of a transaction emits an error of its own.
  pool.on("connect", (client) => client.on("error", onError));
  await requireUsable(pool);

  let listener: pg.Client | undefined;
  let closed = false;

  async function listen(onPayload: (payload: string) => void, onGap: () => void): Promise<void> {
    const client = new pg.Client(config).on("error", onError);
    listener = client;
    client.on("notification", ({ payload }) => onPayload(payload ?? ""));
    await client.connect();
    await client.query(`listen ${HINT_CHANNEL}`);
    client.once("end", () => void listenAgain(onPayload, onGap));
  }

  async function listenAgain(onPayload: (payload: string) => void, onGap: () => void): Promise<void> {
    while (!closed) {
      try {
        await listen(onPayload, onGap);
        return onGap();
      } catch (error) {
        onError(error);
        await sleep(RECONNECT_MS);
      }
    }
  }

  return {
    kind: "postgres",
    pool,
    listen,
    async close() {
      closed = true;
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}

async function requireUsable(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query("show server_version_num").catch((cause) => {
    throw new StartError(`The database in DATABASE_URL cannot be used: ${cause.message || cause.code}.`);
  });
  if (Number(rows[0].server_version_num) < OLDEST_VERSION) {
    throw new StartError("The database in DATABASE_URL is too old: use PostgreSQL 15 or later.");
  }
}
