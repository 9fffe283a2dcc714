import { setImmediate as letOthersIn } from "node:timers/promises";
import { type Insertable, sql } from "kysely";
import type { Person } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { snakeCase } from "../../storage/query-builder.ts";
import type { Tables } from "../../storage/tables/index.ts";

export type Write = <Result>(work: (tx: Tx<Person>) => Promise<Result>) => Promise<Result>;
export type NewRow<Table extends keyof Tables> = Omit<Insertable<Tables[Table]>, "ownerId">;

export function writerFor({ services, actor }: Call<Person>): Write {
  return async (work) => {
    // The embedded engine runs on this thread, so other requests get a turn between batches.
    await letOthersIn();
    return transact(services, actor, "writes", work);
  };
}

/** One prepared statement for any number of rows, which all have the same fields. Rows that exist are left alone. */
export async function insertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: NewRow<Table>[],
): Promise<void> {
  const fields = Object.keys(rows[0] ?? {});
  if (fields.length === 0) return;
  const names = fields.map(snakeCase);
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(fields.map((field, index) => [names[index], inJson(row[field])])),
  );
  const columns = sql.raw(names.join(", "));
  const target = sql.raw(snakeCase(table));
  await sql`insert into ${target} (owner_id, ${columns})
    select ${tx.userId}::uuid, ${columns} from json_populate_recordset(null::${target}, ${JSON.stringify(records)})
    on conflict do nothing`.execute(tx.db);
}

function inJson(value: unknown): unknown {
  return Buffer.isBuffer(value) ? `\\x${value.toString("hex")}` : value;
}
