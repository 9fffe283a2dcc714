import { BriefContent } from "@wiki/contract/brief";
import { CommentBody, Comment as CommentRecord } from "@wiki/contract/comments";
import { Id, storableText, Timestamp } from "@wiki/contract/fields";
import { MB } from "@wiki/contract/limits";
import { MemoryContent, MemoryState } from "@wiki/contract/memories";
import { TaskFields } from "@wiki/contract/tasks";
import * as z from "zod";
import type { Person } from "../../core/actor.ts";
import { AppError, invalidInput } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { currentBrief } from "../brief/current.ts";
import { hashText } from "../memories/write.ts";
import { MANIFEST, Manifest, RECORDS } from "./manifest.ts";
import type { Plan } from "./plan.ts";
import type { Archive } from "./zip.ts";

const LARGEST_RECORDS = 64 * MB;
const ROWS_AT_A_TIME = 200;

/** The ids that the export's pages and folders have in this account. */
export type NewIds = Map<string, string | null>;
type Write = <Result>(work: (tx: Tx<Person>) => Promise<Result>) => Promise<Result>;

const createdAt = Timestamp;
const BriefVersion = z.object({ snapshot: BriefContent, source: z.enum(["user", "suggestion"]), createdAt });
const Memory = MemoryContent.extend({ state: MemoryState, pinned: z.boolean(), createdAt });
const Task = TaskFields.extend({ origin: z.string(), createdAt });
const Comment = CommentRecord.pick({ state: true, outcome: true }).extend({
  ownerId: Id,
  authorId: Id,
  documentId: Id,
  body: CommentBody,
  quote: storableText.nullable(),
  reply: storableText.nullable(),
  createdAt,
});

export async function readManifest(archive: Archive): Promise<Manifest | undefined> {
  return archive.files.has(MANIFEST) ? readJson(archive, MANIFEST, Manifest) : undefined;
}

export function planExport({ folders, pages }: Manifest): Plan {
  const namesById = new Map<string | null, string[]>(folders.map(({ id, names }) => [id, names]));
  return {
    folders: folders.map(({ names }) => names),
    pages: pages.map((page) => ({
      path: page.path,
      title: page.title,
      folder: namesById.get(page.folderId) ?? [],
      prepare: (bytes) => ({ body: Buffer.from(bytes).toString(), files: page.files }),
      exported: page,
    })),
  };
}

/** Brings back the brief, memories, tasks (switched off) and the owner's comments, each only once. */
export async function restoreRecords(write: Write, archive: Archive, newIds: NewIds): Promise<void> {
  async function each<Row>(
    table: string,
    schema: z.ZodType<Row>,
    restore: (tx: Tx, row: Row, index: number) => Promise<unknown>,
  ): Promise<void> {
    const rows = [...(await readJson(archive, `${RECORDS}/${table}.json`, z.array(schema))).entries()];
    while (rows.length > 0) {
      await write(async (tx) => {
        for (const [index, row] of rows.splice(0, ROWS_AT_A_TIME)) await restore(tx, row, index);
        for (const topic of ["brief", "memories", "tasks", "comments"] as const) tx.hint(topic);
      });
    }
  }
  const own = (tx: Tx): { ownerId: string; id: string } => ({ ownerId: tx.userId, id: newId() });

  if ((await write(currentBrief)).version === 0) {
    await each("brief_versions", BriefVersion, (tx, row, index) =>
      tx.db
        .insertInto("briefVersions")
        .values({ ...row, ...own(tx), version: index + 1, snapshot: tx.seal(row.snapshot) })
        .execute(),
    );
  }

  await each("memories", Memory, (tx, row) =>
    tx.db
      .insertInto("memories")
      .values({ ...row, ...own(tx), text: tx.seal(row.text), textHash: hashText(tx, row.text) })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );

  const tasks = await write((tx) =>
    tx.db.selectFrom("tasks").select(["title", "prompt"]).where("ownerId", "=", tx.userId).execute(),
  );
  await each("tasks", Task, async (tx, { origin, title, prompt, folderId, ...row }) => {
    if (origin === "mail" || tasks.some((task) => task.title === title && task.prompt === prompt)) return;
    const sealed = { title: tx.seal(title), prompt: tx.seal(prompt) };
    await tx.db
      .insertInto("tasks")
      .values({ ...row, ...own(tx), ...sealed, folderId: newIds.get(folderId ?? ""), enabled: false })
      .execute();
  });

  await each("comments", Comment, async (tx, { ownerId, authorId, body, quote, reply, ...row }) => {
    const documentId = newIds.get(row.documentId);
    if (!documentId || authorId !== ownerId) return;
    const sealed = {
      body: tx.seal(body),
      quote: quote === null ? null : tx.seal(quote),
      reply: reply === null ? null : tx.seal(reply),
    };
    await tx.db
      .insertInto("comments")
      .values({ ...row, ...own(tx), ...sealed, documentId, authorId: tx.userId, instructedAt: tx.now })
      .execute();
  });
}

async function readJson<Value>(archive: Archive, path: string, schema: z.ZodType<Value>): Promise<Value> {
  const file = archive.files.get(path);
  const bytes = file && file.size <= LARGEST_RECORDS ? await file.read() : null;
  const value = await new Response(Buffer.from(bytes ?? [])).json().catch(() => undefined);
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new AppError("invalid", `${path} cannot be read. ${invalidInput(parsed.error).message}`);
}
