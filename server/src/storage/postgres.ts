import pg from "pg";
import type { Engine } from "./engine.ts";
import { PostgresListener } from "./postgres-listener.ts";
import { StartError } from "./start-error.ts";

const OLDEST_VERSION = 150_000;

export async function openPostgres(url: string, onError: (error: unknown) => void): Promise<Engine> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const clients = new Set<pg.PoolClient>();
  const pool = new pg.Pool({
    ...config,
    max: 10,
    async onConnect(client) {
      // A connection that drops between two queries of a transaction emits an error of its own.
      client.on("error", onError);
      // A server that vanishes in the middle of a write would otherwise keep its owner's turn for hours.
      await client.query("set idle_in_transaction_session_timeout = '30s'");
    },
  });
  pool.on("error", onError);
  pool.on("connect", (client) => clients.add(client)).on("remove", (client) => clients.delete(client));
  await requireUsable(pool).catch((error) => pool.end().then(() => Promise.reject(error)));

  const listener = new PostgresListener(config).on("failure", onError).on("silence", () => {
    for (const client of clients) client.connection.stream.destroy();
  });

  return {
    kind: "postgres",
    pool,
    listen: (onPayload, onGap) => listener.on("payload", onPayload).on("gap", onGap).start(),
    close() {
      listener.close();
      return pool.end();
    },
  };
}

async function requireUsable(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query(`select current_setting('server_version_num')::int as version,
      has_schema_privilege(current_schema(), 'create')
        and (has_database_privilege(current_database(), 'create') or to_regnamespace('pgboss') is not null) as creates`)
    .catch((cause) => {
      throw new StartError(`The database in DATABASE_URL cannot be used: ${cause.message || cause.code}.`);
    });
  if (rows[0].version < OLDEST_VERSION) {
    throw new StartError("The database in DATABASE_URL is too old: use PostgreSQL 15 or later.");
  }
  if (!rows[0].creates) {
    throw new StartError(
      "The role in DATABASE_URL may not make tables and schemas: make it the database's owner.",
    );
  }
}
