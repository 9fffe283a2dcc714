import { Id, type List, Timestamp } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import { type SelectQueryBuilder, sql } from "kysely";
import * as z from "zod";
import { AppError } from "./errors.ts";

const Cursor = z.tuple([Timestamp.refine((time) => time >= "1"), Id]);

/** One page of a query, newest first by a timestamp that it selects, such as `memories.createdAt`. */
export async function newestFirst<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  timeColumn: `${Table & string}.${keyof Row & string}`,
  cursor: string | undefined,
): Promise<List<Row>> {
  const [table, timeField] = timeColumn.split(".") as [string, keyof Row];
  const time = sql.ref(timeColumn);
  const id = sql.ref(`${table}.id`);
  const after = cursor ? parseCursor(cursor) : null;
  const rows = await (after
    ? query.where(sql<boolean>`(${time}, ${id}) < (${after[0]}, ${after[1]})`)
    : query
  )
    .orderBy(time, "desc")
    .orderBy(id, "desc")
    .limit(sql.lit(limits.pageSize + 1))
    .execute();
  const items = rows.slice(0, limits.pageSize);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last[timeField]}_${last.id}` : null };
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

function parseCursor(cursor: string): z.infer<typeof Cursor> {
  const parsed = Cursor.safeParse(cursor.split("_"));
  if (parsed.success) return parsed.data;
  throw badCursor();
}

export function badCursor(): AppError {
  return new AppError("invalid", "That cursor is not valid. Leave it out to start from the beginning.");
}
