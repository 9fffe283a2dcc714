import type { LRUCache } from "lru-cache";
import pg from "pg";
import type { Answer } from "./exchange.ts";
import { camelCase, type RunQuery } from "./query-builder.ts";
import { type OwnerKey, ownerHexOf } from "./sealing.ts";

/** Gives the key of the owner whom a sealed value names, or fails if this transaction has no right to it. */
export type FindKey = (ownerHex: string) => OwnerKey | Promise<OwnerKey>;

/** Short texts by their sealed form, which differs each time that one is written. */
export type OpenedTexts = LRUCache<string, string>;

interface Column {
  name: string;
  /** Null for a sealed value. */
  parse: ((text: string) => unknown) | null;
}

const { BYTEA, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);
const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;
const LONGEST_REMEMBERED = 1000;
const columnsOf = new WeakMap<pg.FieldDef[], Column[]>();

/** The one place where sealed values are opened: every bytea in a result comes back plain. */
export function queryRunner(
  send: (text: string, values: readonly unknown[]) => Promise<Answer>,
  findKey: FindKey,
  openedTexts: OpenedTexts,
): RunQuery {
  return async (text, parameters) => {
    const { fields, rows, tag } = await send(text, parameters);
    const columns = columnsOf.get(fields) ?? fields.map(columnOf);
    columnsOf.set(fields, columns);
    const opened: Record<string, unknown>[] = [];
    for (const values of rows) {
      const row: Record<string, unknown> = {};
      let index = 0;
      for (const { name, parse } of columns) {
        const value = values[index++] ?? null;
        if (value === null || parse) row[name] = value === null ? null : parse?.(value);
        else {
          const key = findKey(ownerHexOf(value));
          row[name] = open(key instanceof Promise ? await key : key, value, openedTexts);
        }
      }
      opened.push(row);
    }
    return { rows: opened, numAffectedRows: BigInt(/\d*$/.exec(tag)?.[0] ?? 0) };
  };
}

/** Lists show the same titles and labels again and again, and opening one costs more than reading its row. */
function open(key: OwnerKey, hex: string, openedTexts: OpenedTexts): unknown {
  const isShort = hex.length <= LONGEST_REMEMBERED;
  const known = isShort ? openedTexts.get(hex) : undefined;
  if (known !== undefined) return known;
  const plain = key.open(Buffer.from(hex.slice(2), "hex"));
  if (isShort && typeof plain === "string") openedTexts.set(hex, plain);
  return plain;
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
