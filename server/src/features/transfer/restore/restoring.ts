import { MB } from "@wiki/contract/limits";
import { sql } from "kysely";
import type { Tx } from "../../../core/transaction.ts";
import type { Cipher, Sealable } from "../../../storage/sealing.ts";
import type { Tables } from "../../../storage/tables/index.ts";
import type { Importing } from "../import-pages.ts";
import { insertRows, type NewRow } from "../insert-rows.ts";
import type { Ids } from "./ids.ts";
import type { Records } from "./records.ts";

const BATCH = { rows: 200, characters: MB / 2 };

export interface Restoring extends Importing {
  records: Records;
  ids: Ids;
}

/** Writes in short transactions. `toRow` leaves a record out by returning null. */
export async function restoreRows<Table extends keyof Tables, Exported>(
  { write }: Restoring,
  table: Table,
  exported: Exported[],
  toRow: (tx: Tx, record: Exported) => NewRow<Table> | null,
): Promise<void> {
  for (let next = 0; next < exported.length; ) {
    await write(async (tx) => {
      const rows: NewRow<Table>[] = [];
      let characters = 0;
      for (const record of exported.slice(next, next + BATCH.rows)) {
        const row = toRow(tx, record);
        if (row) rows.push(row);
        next += 1;
        characters += JSON.stringify(record).length;
        if (characters > BATCH.characters) break;
      }
      await insertRows(tx, table, rows);
    });
  }
}

export function sealOrNull<Value extends Sealable>(tx: Tx, value: Value | null): Cipher<Value> | null {
  return value === null ? null : tx.seal(value);
}

/** Fills a foreign key whose target came in later than its row. */
export async function linkRows(
  { write, ids }: Restoring,
  table: string,
  column: string,
  links: [exportedId: string, target: string | null][],
): Promise<void> {
  const waiting = links.filter(([, target]) => target);
  while (waiting.length > 0) {
    const batch = waiting.splice(0, BATCH.rows);
    const [rows, targets] = [batch.map(([id]) => ids.of(id)), batch.map(([, target]) => target)];
    await write((tx) =>
      sql`update ${sql.table(table)} set ${sql.raw(column)} = (${targets}::uuid[])[array_position(${rows}::uuid[], id)]
        where owner_id = ${tx.userId} and id = any(${rows}::uuid[]) and ${sql.raw(column)} is null`.execute(
        tx.db,
      ),
    );
  }
}
