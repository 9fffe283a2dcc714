import { randomBytes } from "node:crypto";
import pg from "pg";
import type { Engine } from "../engine.ts";
import type { MasterKeys } from "../master-key.ts";
import { appliedMigrations, objectsMadeBy } from "../migrate.ts";
import { withClient } from "../pool.ts";
import { writeBackupFile } from "./file.ts";

type Queries = Pick<pg.ClientBase, "query">;

/** A backup's first part. Each later one is a table's name, a line feed, and some of its rows as JSON. */
export interface Contents {
  migrations: string[];
  sequences: Record<string, string>;
  revocations: string[];
}

interface Cursor {
  table: string;
  name: string;
  rowsAtOnce: number;
}

/** Sign-ins, which a restore ends; what can be rebuilt; and what the first part holds. */
export const LEFT_OUT = [
  ...["sessions", "sign_in_links", "oauth_codes", "oauth_requests"],
  ...["rate_counts", "search_snapshots"],
  "revocations",
];
const PART_BYTES = 2 * 1024 * 1024;
const { BYTEA, TIMESTAMPTZ } = pg.types.builtins;

/** Keeps Postgres's own text for what JSON would change, such as microseconds. */
const types = {
  getTypeParser: (type: number) =>
    type === BYTEA || type === TIMESTAMPTZ ? String : pg.types.getTypeParser(type),
} as pg.CustomTypesConfig;

/** Writes the whole database as it is at one moment, while other requests go on. */
export async function writeBackup(
  path: string,
  { kind, pool }: Engine,
  master: MasterKeys,
  now: string,
): Promise<void> {
  const write = (source: Queries, snapshot: Snapshot): Promise<void> =>
    writeBackupFile(path, master.current, now, partsOf(source, snapshot));
  if (kind === "postgres") {
    return withClient(pool, async (client) => {
      await write(client, await openSnapshot(client, "without hold"));
      await client.query("commit");
    });
  }
  // The one connection cannot be held for long, so Postgres copies the rows aside as this commits.
  const snapshot = await withClient(pool, async (client) => {
    const opened = await openSnapshot(client, "with hold");
    await client.query("commit");
    return opened;
  });
  await write(pool, snapshot).finally(() =>
    pool.query(snapshot.cursors.map(({ name }) => `close ${name};`).join("")),
  );
}

export async function holdsAccounts(client: Queries): Promise<boolean> {
  if ((await appliedMigrations(client)).length === 0) return false;
  return (await client.query("select from users limit 1")).rows.length > 0;
}

export async function storedRevocations(client: Queries): Promise<string[]> {
  const { rows: tables } = await client.query("select to_regclass('revocations') as found");
  if (!tables[0].found) return [];
  return (await client.query("select digest from revocations")).rows.map(({ digest }) => digest);
}

interface Snapshot {
  contents: Contents;
  cursors: Cursor[];
}

async function openSnapshot(client: Queries, hold: "with hold" | "without hold"): Promise<Snapshot> {
  await client.query("begin isolation level repeatable read read only; set local datestyle = iso");
  const migrations = await appliedMigrations(client);
  const made = objectsMadeBy(migrations);
  const { rows: existing } = await client.query<{ name: string; kind: string; sealed: string[] }>(
    `select relname as name, relkind as kind,
      array(select attname::text from pg_attribute where attrelid = pg_class.oid and atttypid = ${BYTEA}) as sealed
    from pg_class where oid in (select to_regclass(unnest($1::text[]))) order by relname`,
    [made.map(({ name }) => name).filter((name) => !LEFT_OUT.includes(name))],
  );
  const contents: Contents = { migrations, sequences: {}, revocations: await storedRevocations(client) };
  const cursors: Cursor[] = [];
  const prefix = `backup_${randomBytes(4).toString("hex")}`;
  for (const { name: table, kind, sealed } of existing) {
    if (kind === "S") {
      contents.sequences[table] = (await client.query(`select last_value from ${table}`)).rows[0].last_value;
      continue;
    }
    const rowBytes = ["500", ...sealed.map((column) => `coalesce(octet_length(${column}), 0)`)].join(" + ");
    const { rows } = await client.query(`select max(${rowBytes}) as largest from ${table}`);
    if (!rows[0].largest) continue;
    const name = `${prefix}_${table}`;
    await client.query(`declare ${name} no scroll cursor ${hold} for select * from ${table}`);
    cursors.push({ table, name, rowsAtOnce: Math.ceil(PART_BYTES / rows[0].largest) });
  }
  return { contents, cursors };
}

async function* partsOf(source: Queries, { contents, cursors }: Snapshot): AsyncGenerator<string> {
  yield JSON.stringify(contents);
  for (const { table, name, rowsAtOnce } of cursors) {
    for (;;) {
      const { rows } = await source.query({ text: `fetch ${rowsAtOnce} from ${name}`, types });
      if (rows.length === 0) break;
      yield `${table}\n${JSON.stringify(rows)}`;
    }
  }
}
