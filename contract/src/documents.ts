import * as z from "zod";
import { Author, AuthorKind } from "./author.ts";
import {
  ById,
  countBytes,
  Id,
  listOf,
  Nothing,
  name,
  Paged,
  storableText,
  Timestamp,
  Version,
} from "./fields.ts";
import { limits, TOO_LARGE_MESSAGE } from "./limits.ts";
import { route } from "./route.ts";
import { Role } from "./shares.ts";

export const UNTITLED = "Untitled";

export function fitsInDocument(body: string): boolean {
  // A UTF-16 unit takes at most three bytes, so most pages need no counting.
  return body.length * 3 <= limits.bodyBytes || countBytes(body) <= limits.bodyBytes;
}

export const Title = name(limits.title);
export const Body = storableText.refine(fitsInDocument, {
  error: TOO_LARGE_MESSAGE,
  params: { code: "too_large" },
});

export const DocumentKind = z.enum(["page", "runlog"]);
export type DocumentKind = z.infer<typeof DocumentKind>;

export const DocumentSummary = z.object({
  id: Id,
  ownerId: Id,
  folderId: Id.nullable(),
  title: z.string(),
  kind: DocumentKind,
  /** Who created it. */
  authorKind: AuthorKind,
  updatedBy: Author,
  version: Version,
  /** The last version that the owner read; 0 if they never opened the page. */
  seenVersion: Version,
  /** An agent wrote a version later than `seenVersion`. */
  unseenAgentEdit: z.boolean(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
  deletedAt: Timestamp.nullable(),
});
export type DocumentSummary = z.infer<typeof DocumentSummary>;

export const Document = DocumentSummary.extend({
  body: z.string(),
  /** Present when the page is somebody else's. */
  shared: z.object({ by: z.string(), role: Role }).optional(),
});
export type Document = z.infer<typeof Document>;

export const listDocuments = route({
  method: "GET",
  path: "/api/documents",
  summary: "Documents, last changed first. Without a folder it lists all of them, run logs included.",
  input: Paged.extend({
    folderId: z.union([Id, z.literal("root")]).optional(),
    authorKind: AuthorKind.optional(),
  }),
  output: listOf(DocumentSummary),
  staleOn: ["documents"],
});

export const getDocument = route({
  method: "GET",
  path: "/api/documents/:id",
  summary: "One document with its text.",
  input: ById,
  output: Document,
  staleOn: ["documents"],
});

/** The `details.reason` of a save's 404. */
export type SaveObstacle = "trashed" | "page_deleted" | "folder_deleted";

export const SavedTitle = z
  .string()
  .overwrite((title) => title.trim() || UNTITLED)
  .pipe(Title);

export const saveDocument = route({
  method: "POST",
  path: "/api/documents/:id/save",
  summary:
    "Save over the given version; 0 creates. A 409 carries the server's side as `details.current`, and a 404 has `details.reason`: trashed, page_deleted or folder_deleted.",
  input: ById.extend({
    version: Version,
    body: Body,
    title: SavedTitle.optional(),
    folderId: Id.nullish(),
    /** Sending the same save again gives the same answer, so a lost reply is harmless. */
    saveId: Id.optional(),
    /** One device's auto-saves may collapse into one revision. */
    auto: z.boolean().default(false),
  }),
  output: z.object({ version: Version }),
});

export const refileDocument = route({
  method: "PATCH",
  path: "/api/documents/:id",
  summary: "Rename a page or move it, leaving its text alone.",
  input: ById.extend({ title: Title.optional(), folderId: Id.nullish() }),
  output: z.object({ version: Version }),
});

export const markRead = route({
  method: "POST",
  path: "/api/documents/:id/read",
  summary: "Note that the owner has read a page up to this version.",
  input: ById.extend({ version: Version }),
  output: Nothing,
});

export const TRASH_DAYS = 30;

export const deleteDocument = route({
  method: "DELETE",
  path: "/api/documents/:id",
  summary: `Move a page to Trash, where it stays for ${TRASH_DAYS} days.`,
  input: ById,
  output: Nothing,
});

export const restoreDocument = route({
  method: "POST",
  path: "/api/documents/:id/restore",
  summary: "Bring a page back from Trash.",
  input: ById,
  output: Nothing,
});

export const listTrash = route({
  method: "GET",
  path: "/api/trash",
  summary: "The pages in Trash, last deleted first.",
  input: Paged,
  output: listOf(DocumentSummary),
  staleOn: ["documents"],
});

export const deleteForGood = route({
  method: "DELETE",
  path: "/api/trash/:id",
  summary: "Erase a page that is in Trash, with its history and comments.",
  input: ById,
  output: Nothing,
});

export const emptyTrash = route({
  method: "DELETE",
  path: "/api/trash",
  summary: "Erase every page in Trash.",
  input: Nothing,
  output: Nothing,
});
