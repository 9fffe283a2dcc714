import pg from "pg";
import { rewrapKeys } from "../keyring.ts";
import type { MasterKeys } from "../master-key.ts";
import {
  appliedMigrations,
  beginMigrating,
  knownMigrations,
  migrateTo,
  objectsMadeBy,
  requireKnown,
} from "../migrate.ts";
import { withClient } from "../pool.ts";
import { readBackupFile } from "./file.ts";
import { type Contents, storedRevocations } from "./write.ts";

/** A backup's first part, which is quick to read. */
export async function readContents(path: string, master: MasterKeys): Promise<Contents> {
  await using parts = readBackupFile(path, master);
  return JSON.parse((await parts.next()).value);
}

/**
 * Replaces the database with a backup, in one transaction. The rows go into the schema that they came
 * from, and the migrations since then do the rest. Returns the number of accounts.
 */
export function restoreBackup(
  path: string,
  pool: pg.Pool,
  master: MasterKeys,
  revokedElsewhere: string[],
): Promise<number> {
  return withClient(pool, async (client) => {
    await beginMigrating(client);
    const revokedHere = await storedRevocations(client);
    await dropEverything(client);
    const { revocations } = await loadBackup(client, path, master);
    await migrateTo(client, knownMigrations());
    await rewrapKeys(client, master);
    await revokeAgain(client, [revocations, revokedHere, revokedElsewhere].flat());
    const { rows } = await client.query("select count(*)::int as accounts from users");
    await client.query("commit; analyze");
    return rows[0].accounts;
  });
}

/** Makes an empty database what it was when the backup was taken. */
export async function loadBackup(client: pg.PoolClient, path: string, master: MasterKeys): Promise<Contents> {
  await using parts = readBackupFile(path, master);
  const contents: Contents = JSON.parse((await parts.next()).value);
  await migrateTo(client, requireKnown(contents.migrations));
  await loadRows(client, contents, parts);
  return contents;
}

async function dropEverything(client: pg.PoolClient): Promise<void> {
  const made = objectsMadeBy(await appliedMigrations(client));
  for (const { kind, name } of [...made, { kind: "table", name: "migrations" }]) {
    await client.query(`drop ${kind} if exists ${name} cascade`);
  }
}

/** Tables refer to each other in circles, so their foreign keys are checked once all rows are in. */
async function loadRows(
  client: pg.PoolClient,
  { migrations, sequences }: Contents,
  parts: AsyncIterable<string>,
): Promise<void> {
  const { rows: steps } = await client.query<{ lift: string; reinstate: string }>(
    `with ours as (select oid::regclass from pg_class
      where relkind = 'r' and oid in (select to_regclass(unnest($1::text[]))))
    select format('alter table %s disable trigger user', oid) as lift,
      format('alter table %s enable trigger user', oid) as reinstate from ours
    union all
    select format('alter table %s drop constraint %I', ours.oid, conname),
      format('alter table %s add constraint %I %s', ours.oid, conname, pg_get_constraintdef(c.oid))
    from ours join pg_constraint c on conrelid = ours.oid and contype = 'f'`,
    [objectsMadeBy(migrations).map(({ name }) => name)],
  );
  await client.query(steps.map(({ lift }) => lift).join(";"));
  for await (const part of parts) {
    const lineEnd = part.indexOf("\n");
    const table = pg.escapeIdentifier(part.slice(0, lineEnd));
    await client.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
      part.slice(lineEnd + 1),
    ]);
  }
  await client.query(steps.map(({ reinstate }) => reinstate).join(";"));
  for (const [name, value] of Object.entries(sequences))
    await client.query("select setval($1, $2)", [name, value]);
}

async function revokeAgain(client: pg.PoolClient, digests: string[]): Promise<void> {
  await client.query("insert into revocations select unnest($1::text[]) on conflict do nothing", [digests]);
  const revoked = (column: string): string =>
    `revocation_digest(${column}::text) in (select digest from revocations)`;
  await client.query(`
    delete from users where ${revoked("id")};
    update users set password_hash = null where ${revoked("password_hash")};
    update connections set revoked_at = now(), token_hash = null where revoked_at is null and ${revoked("id")};
    delete from oauth_tokens where ${revoked("connection_id")};
    delete from shares where ${revoked("id")};
    delete from releases r where not exists
      (select from shares s where s.owner_id = r.owner_id and s.document_id = r.document_id);
    -- An approval is used once, and these may have been used since.
    update outbound_requests set outcome = 'unknown' where state = 'approved' and outcome is null`);
}
