import { comparable } from "@wiki/contract/fields";
import {
  appendToDocumentTool,
  createDocumentTool,
  editDocumentTool,
  fetchTool,
  listDocumentsTool,
  updateDocumentTool,
} from "@wiki/contract/tools/documents";
import { reachableDocuments } from "../../core/access.ts";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";
import { noteFetch } from "../runs/fetched.ts";
import { runOperation } from "../runs/join.ts";
import { appendText, appendToSection, editedText } from "./edits.ts";
import { partOf } from "./parts.ts";
import { type CurrentDocument, documentUrl, findByTitle, loadDocument } from "./read.ts";
import { findSection } from "./sections.ts";
import { insertDocument, reviseDocument } from "./write.ts";

export const documentTools: Operation[] = [
  operation(fetchTool, "agent", async (tx, { id, section, cursor }) => {
    const { title, body, version } = await loadDocument(tx, id, noteFetch(tx));
    const place = section ? await findSection(body, section) : undefined;
    const part = partOf(body.slice(place?.start, place?.end), version, cursor);
    return { id, title, ...part, url: documentUrl(tx, id), version };
  }),

  operation(listDocumentsTool, "agent", async (tx, { folder = "", cursor }) => {
    const tree = await FolderTree.load(tx);
    const folderId = tree.find(folder);
    const pages = tx.db
      .selectFrom("documents")
      .select(["id", "title", "folderId", "updatedAt"])
      .where(reachableDocuments(tx))
      .where("kind", "=", "page");
    const query = folderId ? pages.where("folderId", "=", folderId) : pages;
    const { items, nextCursor } = await newestFirst(query, "documents.updatedAt", cursor);
    return {
      folders: cursor ? [] : tree.childrenOf(folderId).map(({ id }) => ({ id, path: tree.pathOf(id) })),
      documents: items.map(({ id, title, ...page }) => ({
        id,
        title,
        folder: tree.pathOf(page.folderId),
        updated_at: page.updatedAt,
      })),
      next_cursor: nextCursor ?? undefined,
    };
  }),

  runOperation(createDocumentTool, async (tx, { title, text, folder }, run) => {
    const folderId = await (await FolderTree.load(tx)).findOrMake(folder ?? run.folderId ?? "");
    await requireFreeTitle(tx, title, folderId);
    const id = await insertDocument(tx, { title, body: text, folderId }, { run });
    return { id, url: documentUrl(tx, id), version: 1 };
  }),

  runOperation(appendToDocumentTool, async (tx, { id, text, section }, run) => {
    const current = await loadEditable(tx, id);
    const body = section
      ? await appendToSection(current.body, section, text)
      : appendText(current.body, text);
    return { version: await reviseDocument(tx, current, { body }, { run }) };
  }),

  runOperation(editDocumentTool, async (tx, { id, find, section, replace }, run) => {
    const current = await loadEditable(tx, id);
    const body = await editedText(current.body, { find, section }, replace);
    return { version: await reviseDocument(tx, current, { body }, { run }) };
  }),

  runOperation(updateDocumentTool, async (tx, { id, version, text, title, folder }, run) => {
    const current = await loadEditable(tx, id);
    if (current.version !== version) {
      throw new AppError(
        "conflict",
        `The page is now at version ${current.version}, so nothing changed. Fetch it again and redo your change.`,
      );
    }
    const folderId =
      folder === undefined ? current.folderId : await (await FolderTree.load(tx)).findOrMake(folder);
    if (folderId !== current.folderId || comparable(title ?? current.title) !== comparable(current.title)) {
      await requireFreeTitle(tx, title ?? current.title, folderId);
    }
    return { version: await reviseDocument(tx, current, { title, body: text, folderId }, { run }) };
  }),
];

async function loadEditable(tx: Tx, id: string): Promise<CurrentDocument> {
  const document = await loadDocument(tx, id);
  if (document.kind === "page") return document;
  throw new AppError("forbidden", "A run log is a record and cannot be changed. Create a page instead.");
}

async function requireFreeTitle(tx: Tx, title: string, folderId: string | null): Promise<void> {
  const id = await findByTitle(tx, title, folderId);
  if (!id) return;
  const advice = "Add to it or edit it, or choose another title.";
  throw new AppError("conflict", `That folder has a page with this title (id ${id}). ${advice}`, { id });
}
