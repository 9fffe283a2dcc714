import { fitsInDocument } from "@wiki/contract/documents";
import { mergeText } from "@wiki/contract/merge";
import type { LeftReason, Output } from "@wiki/contract/receipts";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import { type Content, loadDocument } from "../documents/read.ts";
import { trashDocument } from "../documents/trash.ts";
import { reviseDocument } from "../documents/write.ts";
import { folderExists } from "../folders/require.ts";
import { contentAt } from "../history/content.ts";
import { wasCreated } from "./outputs.ts";
import type { Reversal } from "./reversal.ts";

export async function reversePage(tx: Tx, output: Output): Promise<Reversal> {
  const { id, title, inTrash } = output;
  const item = { id, kind: "page" as const, text: title };
  if (inTrash) return { item, left: wasCreated(output) ? [] : ["in_trash"] };
  const current = await loadDocument(tx, id);
  if (wasCreated(output)) {
    if (await isUsed(tx, output, current)) return { item, left: ["used_since"] };
    return { item, left: [], step: { effect: "trashed", apply: () => trashDocument(tx, id) } };
  }

  const left = new Set<LeftReason>();
  let content: Content = current;
  for (const span of output.spans.toReversed()) {
    const before = await contentAt(tx, id, span.firstVersion - 1);
    if (before.version === 0) left.add("history_purged");
    else content = takeOut(content, before, await contentAt(tx, id, span.lastVersion), left);
  }
  if (!fitsInDocument(content.body)) left.add("too_large");
  // Half of a run's edits could leave a text that nobody wrote, so the text goes back whole or not at all.
  if (left.has("text_overlaps") || left.has("too_large")) content = { ...content, body: current.body };
  if (
    content.folderId &&
    content.folderId !== current.folderId &&
    !(await folderExists(tx, content.folderId))
  ) {
    left.add("folder_gone");
    content = { ...content, folderId: current.folderId };
  }
  const apply = (): Promise<unknown> => reviseDocument(tx, current, content, {});
  return {
    item,
    left: [...left],
    step: isSame(content, current) ? undefined : { effect: "reverted", apply },
  };
}

function takeOut(now: Content, before: Content, after: Content, left: Set<LeftReason>): Content {
  const revert = <Field extends "title" | "folderId">(field: Field, reason: LeftReason): Content[Field] => {
    if (now[field] === after[field]) return before[field];
    if (before[field] !== after[field] && now[field] !== before[field]) left.add(reason);
    return now[field];
  };
  const body = mergeText(after.body, now.body, before.body);
  if (body === null) left.add("text_overlaps");
  return {
    title: revert("title", "renamed_since"),
    folderId: revert("folderId", "moved_since"),
    body: body ?? now.body,
  };
}

/** It goes by content, so a page is untouched again once a later run's edits are undone. */
async function isUsed(
  tx: Tx,
  { id, spans: [creation, ...later] }: Output,
  current: Content,
): Promise<boolean> {
  if (!creation || later.length > 0) return true;
  const ofPage = sql`where owner_id = ${tx.userId} and document_id = ${id}`;
  const { rows } =
    await sql`select 1 from comments ${ofPage} union all select 1 from shares ${ofPage} limit 1`.execute(
      tx.db,
    );
  return rows.length > 0 || !isSame(current, await contentAt(tx, id, creation.lastVersion));
}

function isSame(one: Content, other: Content): boolean {
  return one.title === other.title && one.body === other.body && one.folderId === other.folderId;
}
