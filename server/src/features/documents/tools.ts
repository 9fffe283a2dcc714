import {
  appendToDocumentTool,
  createDocumentTool,
  editDocumentTool,
  fetchTool,
  listDocumentsTool,
} from "@wiki/contract/tools/documents";
import { reachableDocuments } from "../../core/access.ts";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { FolderTree } from "../folders/tree.ts";
import { noteFetch } from "../runs/fetched.ts";
import { runOperation } from "../runs/join.ts";
import { appendText, replaceOnce } from "./edits.ts";
import { documentUrl, findByTitle, loadDocument } from "./read.ts";
import { insertDocument, reviseDocument } from "./write.ts";

export const documentTools: Operation[] = [
  operation(fetchTool, "agent", async (tx, { id }) => {
    const { title, body, version } = await loadDocument(tx, id, noteFetch(tx));
    return { id, title, text: body, url: documentUrl(tx, id), version };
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
    const existing = await findByTitle(tx, title, folderId);
    if (existing) {
      const advice = "Add to it or edit it, or choose another title.";
      throw new AppError("conflict", `That folder has a page with this title (id ${existing}). ${advice}`, {
        id: existing,
      });
    }
    const id = await insertDocument(tx, { title, body: text, folderId }, { run });
    return { id, url: documentUrl(tx, id), version: 1 };
  }),

  runOperation(appendToDocumentTool, async (tx, { id, text }, run) => {
    const current = await loadDocument(tx, id);
    return { version: await reviseDocument(tx, current, { body: appendText(current.body, text) }, { run }) };
  }),

  runOperation(editDocumentTool, async (tx, { id, find, replace }, run) => {
    const current = await loadDocument(tx, id);
    return {
      version: await reviseDocument(tx, current, { body: replaceOnce(current.body, find, replace) }, { run }),
    };
  }),
];
