import { hash } from "node:crypto";
import { posix } from "node:path";
import { setImmediate as letOthersIn } from "node:timers/promises";
import { sql } from "kysely";
import type { Person } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { camelCase } from "../../storage/query-builder.ts";
import { FolderTree } from "../folders/tree.ts";
import { formerTitles } from "../links/former-titles.ts";
import { accountRecord } from "./account-record.ts";
import { FileNames } from "./file-names.ts";
import { MANIFEST, type Manifest, RECORDS } from "./manifest.ts";

const PAGES_AT_A_TIME = 50;
const ROWS_AT_A_TIME = 1000;
/** Secrets, and what means something only on this server. */
const PRIVATE_COLUMN = /Hash$|^(sessionId|openUntil|changeNumber|imported)$/;

/** Each table of records, with the columns that order it. */
const RECORD_TABLES = {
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

type Read = <Result>(work: (tx: Tx<Person>) => Promise<Result>) => Promise<Result>;
export type ExportedFile = [path: string, content?: Uint8Array | AsyncIterable<Uint8Array>];

/** Reads in short transactions, so that a slow download holds no connection. */
export async function* exportedFiles({ services, actor }: Call<Person>): AsyncGenerator<ExportedFile> {
  const read: Read = async (work) => {
    await letOthersIn();
    return transact(services, actor, "reads", work);
  };
  const names = new FileNames();
  const manifest: Manifest = { format: 1, folders: [], pages: [] };
  const tree = await read(FolderTree.load);
  const paths = new Map<string | null, string>();
  const lineages = tree.all().map(({ id }) => ({ id, lineage: tree.lineage(id) }));
  for (const { id, lineage } of lineages.sort(
    (a, b) => a.lineage.length - b.lineage.length || (a.id < b.id ? -1 : 1),
  )) {
    const { parentId, name } = tree.get(id);
    paths.set(id, names.claim(paths.get(parentId) ?? "", name));
    manifest.folders.push({ id, names: lineage.map((folder) => folder.name) });
    yield [`${paths.get(id)}/`];
  }

  const logs = names.claim("", "Run logs");
  for await (const { body, files, ...page } of pages(read)) {
    const folder = page.deletedAt
      ? ".trash"
      : page.kind === "runlog"
        ? logs
        : (paths.get(page.folderId) ?? "");
    const entry: Manifest["pages"][number] = {
      ...page,
      path: names.claim(folder, page.title, ".md"),
      sha256: hash("sha256", body),
      files: [],
    };
    yield [entry.path, Buffer.from(body)];
    const filesFolder = files.length > 0 ? names.claim(folder, `${page.title} files`) : "";
    for (const { id, name } of files) {
      const stored = await read(({ db, userId }) =>
        db
          .selectFrom("attachments")
          .select("content")
          .where("ownerId", "=", userId)
          .where("id", "=", id)
          .executeTakeFirst(),
      );
      if (!stored) continue;
      const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? "";
      const path = names.claim(filesFolder, posix.basename(name, extension), extension);
      entry.files.push({ path, name });
      yield [path, stored.content];
    }
    manifest.pages.push(entry);
  }

  yield [MANIFEST, Buffer.from(JSON.stringify(manifest))];
  yield [`${RECORDS}/account.json`, Buffer.from(JSON.stringify(await read(accountRecord)))];
  yield [`${RECORDS}/aliases.json`, Buffer.from(JSON.stringify(await read(formerTitles)))];
  for (const [table, order] of Object.entries(RECORD_TABLES))
    yield [`${RECORDS}/${table}.json`, records(read, table, order)];
}

type PageRow = Omit<Manifest["pages"][number], "path" | "files"> & {
  body: string;
  files: { id: string; name: string }[];
};

async function* pages(read: Read): AsyncGenerator<PageRow> {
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
        .select(["id", "name", "documentId"])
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

async function* records(read: Read, table: string, order: string): AsyncGenerator<Uint8Array> {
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
