import * as z from "zod";
import { Body, Title } from "../documents.ts";
import { ById, Id, Paged, requiredText, Timestamp, Version } from "../fields.ts";
import { tool } from "../route.ts";
import { FolderReference, InRun, OpenedRun } from "./fields.ts";

/** A heading's text. `Plan > Risks` or `## Risks` tells apart two of one name. */
const Section = requiredText(1000).optional();

const Written = OpenedRun.extend({ version: Version });

export const fetchTool = tool({
  name: "fetch",
  title: "Read a page",
  description:
    "Read a page's Markdown, or the section under a heading. Long text comes in parts: pass next_cursor as cursor.",
  effect: "reads",
  input: ById.extend({ section: Section, ...Paged.shape }),
  output: z.object({
    id: Id,
    title: z.string(),
    text: z.string(),
    url: z.string(),
    version: Version,
    next_cursor: z.string().optional(),
  }),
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
  description:
    "Add text at the end of a page, or of the section under a heading. Safe while others write to it.",
  effect: "adds",
  input: ById.extend({ text: Body.min(1, "Give the text to add."), section: Section, ...InRun.shape }),
  output: Written,
});

export const editDocumentTool = tool({
  name: "edit_document",
  title: "Edit a page",
  description:
    "Replace the one place where the exact text `find` occurs, or all below the heading `section`.",
  effect: "changes",
  input: ById.extend({
    find: Body.min(1, "Give the text to find.").optional(),
    section: Section,
    replace: Body,
    ...InRun.shape,
  }),
  output: Written,
});

export const updateDocumentTool = tool({
  name: "update_document",
  title: "Rewrite, rename or move a page",
  description: "Replace a page's whole text, title or folder. Needs the version that you fetched.",
  effect: "changes",
  input: ById.extend({
    version: Version,
    text: Body.optional(),
    title: Title.optional(),
    folder: FolderReference.optional(),
    ...InRun.shape,
  }),
  output: Written,
});
