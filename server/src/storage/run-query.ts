import pg from "pg";
import type { Answer } from "./exchange.ts";
import { camelCase, type RunQuery } from "./query-builder.ts";
import { type OwnerKey, ownerHexOf } from "./sealing.ts";

/** Gives the key of the owner whom a sealed value names, or fails if this transaction has no right to it. */
export type FindKey = (ownerHex: string) => OwnerKey | Promise<OwnerKey>;

interface Column {
  name: string;
  /** Null for a sealed value. */
  parse: ((text: string) => unknown) | null;
}

const { BYTEA, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);
const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;
const columnsOf = new WeakMap<pg.FieldDef[], Column[]>();

/** The one place where sealed values are opened: every bytea in a result comes back plain. */
export function queryRunner(
  send: (text: string, values: readonly unknown[]) => Promise<Answer>,
  findKey: FindKey,
): RunQuery {
  return async (text, parameters) => {
    const { fields, rows, tag } = await send(text, parameters);
    const columns = columnsOf.get(fields) ?? fields.map(columnOf);
    columnsOf.set(fields, columns);
    const opened: Record<string, unknown>[] = [];
    for (const [place, values] of rows.entries()) {
      const row: Record<string, unknown> = {};
      let index = 0;
      for (const { name, parse } of columns) {
        const value = values[index++] ?? null;
        const above = opened[place - 1]?.[name];
        if (value === null || parse) row[name] = value === null ? null : parse?.(value);
        // A run's label, say, is often the same all down a list.
        else if (typeof above === "string" && value === rows[place - 1]?.[index - 1]) row[name] = above;
        else {
          const sealed = Buffer.from(value.slice(2), "hex");
          const key = findKey(ownerHexOf(sealed));
          row[name] = (key instanceof Promise ? await key : key).open(sealed);
        }
      }
      opened.push(row);
    }
    return { rows: opened, numAffectedRows: BigInt(/\d*$/.exec(tag)?.[0] ?? 0) };
  };
}

function columnOf({ name, dataTypeID }: pg.FieldDef): Column {
  const own = { [BYTEA]: null, [INT8]: Number, [TIMESTAMPTZ]: isoTime }[dataTypeID];
  return { name: camelCase(name), parse: own === undefined ? pg.types.getTypeParser(dataTypeID) : own };
}

/** A list has a hundred of these, and going through a Date costs five times as much. */
function isoTime(text: string): string {
  const [, date, time, milliseconds = ""] = IN_UTC.exec(text) ?? [];
  return date ? `${date}T${time}.${milliseconds.padEnd(3, "0")}Z` : parseTime(text).toISOString();
}
