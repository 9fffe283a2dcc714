import * as z from "zod";
import { Body, Title } from "../documents.ts";
import { ById, Id, Paged, Timestamp, Version } from "../fields.ts";
import { tool } from "../route.ts";
import { FolderReference, InRun, OpenedRun } from "./fields.ts";

const Written = OpenedRun.extend({ version: Version });

export const fetchTool = tool({
  name: "fetch",
  title: "Read a page",
  description: "Read a wiki page's Markdown by id.",
  effect: "reads",
  input: ById,
  output: z.object({ id: Id, title: z.string(), text: z.string(), url: z.string(), version: Version }),
});

export const listDocumentsTool = tool({
  name: "list_documents",
  title: "List pages",
  description: "List a folder's subfolders and pages, newest first. Without a folder: all recent pages.",
  effect: "reads",
  input: Paged.extend({ folder: FolderReference.optional() }),
  output: z.object({
    folders: z.array(z.object({ id: Id, path: z.string() })),
    documents: z.array(z.object({ id: Id, title: z.string(), folder: z.string(), updated_at: Timestamp })),
    next_cursor: z.string().optional(),
  }),
});

export const createDocumentTool = tool({
  name: "create_document",
  title: "Create a page",
  description:
    "Create a Markdown page. folder is a path like Clients/Acme; missing folders are made. Link pages with [[Title]].",
  effect: "adds",
  input: z.object({ title: Title, text: Body, folder: FolderReference.optional(), ...InRun.shape }),
  output: Written.extend({ id: Id, url: z.string() }),
});

export const appendToDocumentTool = tool({
  name: "append_to_document",
  title: "Add to a page",
  description: "Add text at the end of a page. Safe while others write to it.",
  effect: "adds",
  input: ById.extend({ text: Body.min(1), ...InRun.shape }),
  output: Written,
});

export const editDocumentTool = tool({
  name: "edit_document",
  title: "Edit a page",
  description: "Replace the one place where the exact text `find` occurs.",
  effect: "changes",
  input: ById.extend({ find: Body.min(1), replace: Body, ...InRun.shape }),
  output: Written,
});
