import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type pg from "pg";
import { withClient } from "./pool.ts";
import { StartError } from "./start-error.ts";

/** Each folder here is one migration, made of its SQL files in the order of their names. */
const MIGRATIONS = join(import.meta.dirname, "migrations");

export function migrate(pool: pg.Pool): Promise<void> {
  return withClient(pool, async (client) => {
    // The lock lets several servers start at the same moment.
    await client.query(`begin; select pg_advisory_xact_lock(1, 1);
      create table if not exists migrations (name text primary key)`);
    const { rows } = await client.query<{ name: string }>("select name from migrations");
    const applied = new Set(rows.map((row) => row.name));
    const known = readdirSync(MIGRATIONS).sort();
    if (!applied.isSubsetOf(new Set(known))) {
      throw new StartError("The data was stored by a newer release: upgrade to open it.");
    }
    if (applied.size === 0) await client.query("alter table migrations enable row level security");
    for (const name of known.filter((name) => !applied.has(name))) {
      for (const file of readdirSync(join(MIGRATIONS, name)).sort()) {
        await client.query(readFileSync(join(MIGRATIONS, name, file), "utf8"));
      }
      await client.query("insert into migrations values ($1)", [name]);
    }
    await client.query("commit");
  });
}
