import pg from "pg";
import { camelCase, type RunQuery } from "./query-builder.ts";
import { type OwnerKey, ownerHexOf } from "./sealing.ts";

/** Gives the key of the owner whom a sealed value names, or fails if this transaction has no right to it. */
export type FindKey = (ownerHex: string) => OwnerKey | Promise<OwnerKey>;

const { BYTEA, INT8, TIMESTAMPTZ } = pg.types.builtins;
const MOST_PREPARED = 1000;
const statementNames = new Map<string, string>();

/** The one place where sealed values are opened: every bytea in a result comes back plain. */
export function queryRunner(client: pg.PoolClient, role: string, findKey: FindKey): RunQuery {
  return async (text, parameters) => {
    const { fields, rows, rowCount } = await client.query({
      name: statementName(role, text),
      text,
      values: parameters as unknown[],
      rowMode: "array",
    });
    const opened: Record<string, unknown>[] = [];
    for (const values of rows) {
      const row: Record<string, unknown> = {};
      for (const [index, { name, dataTypeID }] of fields.entries()) {
        let value = values[index];
        if (value !== null && dataTypeID === BYTEA) {
          const key = findKey(ownerHexOf(value));
          value = (key instanceof Promise ? await key : key).open(value);
        } else if (value !== null && dataTypeID === TIMESTAMPTZ) value = value.toISOString();
        else if (value !== null && dataTypeID === INT8) value = Number(value);
        row[camelCase(name)] = value;
      }
      opened.push(row);
    }
    return { rows: opened, numAffectedRows: BigInt(rowCount ?? 0) };
  };
}

/** Statements are prepared once for each role, because a change of role discards the plan. */
function statementName(role: string, text: string): string | undefined {
  const key = role + text;
  if (!statementNames.has(key) && statementNames.size < MOST_PREPARED) {
    statementNames.set(key, `s${statementNames.size}`);
  }
  return statementNames.get(key);
}
