import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type pg from "pg";
import { withClient } from "./pool.ts";
import { StartError } from "./start-error.ts";

/** Each folder here is one migration, made of its SQL files in the order of their names. */
const MIGRATIONS = join(import.meta.dirname, "migrations");
const CREATES = /^create (?:unlogged |or replace )?(table|sequence|function|procedure) (\w+)/gm;

/** By PostgreSQL's error code. */
const ADVICE: Record<string, string> = {
  "42501": "its role needs CREATEROLE and, if wiki_person and wiki_agent already exist, ADMIN OPTION on both",
  "42P07": "give this server a database of its own",
};

type Queries = Pick<pg.ClientBase, "query">;

export function knownMigrations(): string[] {
  return readdirSync(MIGRATIONS).sort();
}

/** Reads without writing, so that data from a newer release is refused untouched. */
export async function appliedMigrations(client: Queries): Promise<string[]> {
  const { rows: tables } = await client.query("select to_regclass('migrations') as found");
  if (!tables[0].found) return [];
  const { rows } = await client.query<{ name: string }>("select name from migrations order by name");
  return requireKnown(rows.map(({ name }) => name));
}

export function requireKnown(names: string[]): string[] {
  if (new Set(names).isSubsetOf(new Set(knownMigrations()))) return names;
  throw new StartError("The data was stored by a newer release: upgrade to open it.");
}

export function migrate(pool: pg.Pool): Promise<void> {
  return withClient(pool, async (client) => {
    await beginMigrating(client);
    await migrateTo(client, knownMigrations());
    await client.query("commit");
  });
}

/** The lock lets several servers start at the same moment. */
export async function beginMigrating(client: Queries): Promise<void> {
  await client.query("begin; select pg_advisory_xact_lock(1, 1)");
}

export async function migrateTo(client: Queries, names: string[]): Promise<void> {
  const applied = await appliedMigrations(client);
  if (applied.length === 0) {
    await client.query(`create table migrations (name text primary key);
      alter table migrations enable row level security`);
  }
  for (const name of names.filter((name) => !applied.includes(name))) {
    for (const statements of sqlOf(name)) await client.query(statements).catch(explainRefusal);
    await client.query("insert into migrations values ($1)", [name]);
  }
}

function explainRefusal(error: pg.DatabaseError): never {
  const advice = ADVICE[error.code ?? ""];
  if (!advice) throw error;
  throw new StartError(`The database in DATABASE_URL cannot be set up (${error.message}): ${advice}.`);
}

/** What these migrations make. Backups and restores touch nothing else that may share the database. */
export function objectsMadeBy(names: string[]): { kind: string; name: string }[] {
  const matches = names.flatMap(sqlOf).flatMap((statements) => [...statements.matchAll(CREATES)]);
  return matches.map(([, kind = "", name = ""]) => ({ kind, name }));
}

function sqlOf(migration: string): string[] {
  const folder = join(MIGRATIONS, migration);
  return readdirSync(folder)
    .sort()
    .map((file) => readFileSync(join(folder, file), "utf8"));
}
