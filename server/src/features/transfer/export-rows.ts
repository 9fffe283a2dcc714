import { sql } from "kysely";
import type { Person } from "../../core/actor.ts";
import type { Tx } from "../../core/transaction.ts";
import { camelCase } from "../../storage/query-builder.ts";
import type { Manifest } from "./manifest.ts";

const PAGES_AT_A_TIME = 50;
const ROWS_AT_A_TIME = 1000;
/** Secrets, and what means something only on this server. */
const PRIVATE_COLUMN = /Hash$|^(sessionId|openUntil|changeNumber|imported)$/;

/** Each table of records, with the columns that order it. */
export const RECORD_TABLES = {
  revisions: "document_id, version",
  run_renames: "run_id, folder_id",
  set_aside_drafts: "id",
  comments: "id",
  brief_versions: "version",
  suggestions: "id",
  memories: "id",
  tasks: "id",
  runs: "id",
  run_pages: "run_id, document_id",
  run_leftovers: "run_id, id, reason",
  connections: "id",
  inbound_emails: "id",
  outbound_requests: "id",
  shares: "id",
  notifications: "id",
  sessions: "id",
};

export type Read = <Result>(work: (tx: Tx<Person>) => Promise<Result>) => Promise<Result>;

type PageRow = Omit<Manifest["pages"][number], "path" | "files"> & {
  body: string;
  files: { id: string; name: string; contentHash: string }[];
};

export async function* pages(read: Read): AsyncGenerator<PageRow> {
  for (let after: string | undefined = ""; after !== undefined; ) {
    const from: string = after;
    const batch: PageRow[] = await read(async ({ db, userId }) => {
      const rows = await db
        .selectFrom("documents")
        .select([
          "id",
          "title",
          "body",
          "folderId",
          "kind",
          "authorKind",
          "createdAt",
          "updatedAt",
          "deletedAt",
          "createdByConnectionId",
          "version",
          "seenVersion",
        ])
        .where("ownerId", "=", userId)
        .$if(from !== "", (query) => query.where("id", ">", from))
        .orderBy("id")
        .limit(sql.lit(PAGES_AT_A_TIME))
        .execute();
      const files = await db
        .selectFrom("attachments")
        .select(["id", "name", "contentHash", "documentId"])
        .where("ownerId", "=", userId)
        .where((eb) => eb("documentId", "=", eb.fn.any(eb.val(rows.map(({ id }) => id)))))
        .orderBy("id")
        .execute();
      return rows.map((row) => ({ ...row, files: files.filter((file) => file.documentId === row.id) }));
    });
    yield* batch;
    after = batch.at(-1)?.id;
  }
}

export async function* records(read: Read, table: string, order: string): AsyncGenerator<Uint8Array> {
  const key = sql.raw(order);
  let last: Record<string, unknown> | undefined;
  yield Buffer.from("[");
  for (let more = true; more; ) {
    const values = order.split(", ").map((column) => last?.[camelCase(column)]);
    const after = last ? sql`and (${key}) > (${sql.join(values)})` : sql``;
    const { rows } = await read(({ db, userId }) =>
      sql<Record<string, unknown>>`select * from ${sql.table(table)} where owner_id = ${userId} ${after}
        order by ${key} limit ${sql.lit(ROWS_AT_A_TIME)}`.execute(db),
    );
    if (rows.length > 0) yield Buffer.from(`${last ? "," : ""}\n${rows.map(withoutSecrets).join(",\n")}`);
    last = rows.at(-1);
    more = rows.length === ROWS_AT_A_TIME;
  }
  yield Buffer.from("\n]\n");
}

function withoutSecrets(row: object): string {
  const fields = Object.entries(row).filter(([column]) => !PRIVATE_COLUMN.test(column));
  return JSON.stringify(
    Object.fromEntries(
      fields.map(([column, value]) => [column, Buffer.isBuffer(value) ? value.toString("base64") : value]),
    ),
  );
}

/** Undefined if the file was deleted meanwhile. */
export async function contentOf({ db, userId }: Tx, id: string): Promise<Uint8Array | undefined> {
  const query = db.selectFrom("attachments").select("content").where("ownerId", "=", userId);
  return (await query.where("id", "=", id).executeTakeFirst())?.content;
}
