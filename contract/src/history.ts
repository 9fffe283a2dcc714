import * as z from "zod";
import { Author } from "./author.ts";
import { Body, SavedTitle } from "./documents.ts";
import { ById, Id, listOf, Nothing, Timestamp, Version } from "./fields.ts";
import { route } from "./route.ts";

const VersionInUrl = z.coerce.number<number | string>().pipe(Version);

export const Revision = z.object({
  version: Version,
  title: z.string(),
  folderId: Id.nullable(),
  author: Author,
  createdAt: Timestamp,
});
export type Revision = z.infer<typeof Revision>;

export const PastContent = z.object({ title: z.string(), body: z.string(), folderId: Id.nullable() });
export type PastContent = z.infer<typeof PastContent>;

export const listRevisions = route({
  method: "GET",
  path: "/api/documents/:id/revisions",
  summary: "A page's revisions, newest first. Auto-saves that collapsed leave gaps between the versions.",
  input: ById.extend({ cursor: VersionInUrl.optional() }),
  output: listOf(Revision),
  staleOn: ["documents"],
});

export const getRevision = route({
  method: "GET",
  path: "/api/documents/:id/revisions/:version",
  summary:
    "A page as it was at a version, or at the nearest earlier one. Before the first it is empty, as version 0.",
  input: ById.extend({ version: VersionInUrl }),
  output: PastContent.extend({ version: Version }),
  staleOn: ["documents"],
});

export const restoreRevision = route({
  method: "POST",
  path: "/api/documents/:id/revisions/:version/restore",
  summary: "Make a new revision that equals an earlier one.",
  input: ById.extend({ version: VersionInUrl }),
  output: z.object({ version: Version }),
});

export const purgeHistory = route({
  method: "DELETE",
  path: "/api/documents/:id/revisions",
  summary: "Erase a page's earlier revisions and the drafts set aside.",
  input: ById,
  output: Nothing,
});

export const setAside = route({
  method: "POST",
  path: "/api/documents/:id/set-aside",
  summary:
    "Keep a draft in the page's history. The page and its version stay as they are, and a repeat is harmless.",
  input: ById.extend({ title: SavedTitle, body: Body, folderId: Id.nullish() }),
  output: Nothing,
});

export const listSetAside = route({
  method: "GET",
  path: "/api/documents/:id/set-aside",
  summary: "The drafts set aside for a page, newest first.",
  input: ById,
  output: listOf(z.object({ id: Id, createdAt: Timestamp })),
  staleOn: ["documents"],
});

export const getSetAside = route({
  method: "GET",
  path: "/api/documents/:id/set-aside/:draftId",
  summary: "One draft that was set aside.",
  input: ById.extend({ draftId: Id }),
  output: PastContent,
});

export const restoreSetAside = route({
  method: "POST",
  path: "/api/documents/:id/set-aside/:draftId/restore",
  summary: "Make a new revision that equals a draft set aside.",
  input: ById.extend({ draftId: Id }),
  output: z.object({ version: Version }),
});
