import * as z from "zod";
import { Author, AuthorKind } from "./author.ts";
import { ById, countBytes, Id, listOf, name, Paged, storableText, Timestamp, Version } from "./fields.ts";
import { limits, TOO_LARGE_MESSAGE } from "./limits.ts";
import { route } from "./route.ts";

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
  createdAt: Timestamp,
  updatedAt: Timestamp,
  deletedAt: Timestamp.nullable(),
});
export type DocumentSummary = z.infer<typeof DocumentSummary>;

export const Document = DocumentSummary.extend({ body: z.string() });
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

export const saveDocument = route({
  method: "POST",
  path: "/api/documents/:id/save",
  summary: "Save over the given version; 0 creates. A 409 carries the server's side as `details.current`.",
  input: ById.extend({
    version: Version,
    body: Body,
    title: z
      .string()
      .overwrite((title) => title.trim() || UNTITLED)
      .pipe(Title)
      .optional(),
    folderId: Id.nullish(),
    /** Sending the same save again gives the same answer, so a lost reply is harmless. */
    saveId: Id.optional(),
    /** One device's auto-saves may collapse into one revision. */
    auto: z.boolean().default(false),
  }),
  output: z.object({ version: Version }),
});
