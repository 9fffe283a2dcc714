import * as z from "zod";
import { ById, Email, Id, listOf, Nothing, Paged, Timestamp, Version } from "./fields.ts";
import { route } from "./route.ts";

export const Role = z.enum(["read", "comment"]);
export type Role = z.infer<typeof Role>;

export const Share = z.object({
  id: Id,
  documentId: Id,
  title: z.string(),
  email: z.string(),
  /** Null until the invited address has an account. */
  recipientId: Id.nullable(),
  role: Role,
  createdAt: Timestamp,
});
export type Share = z.infer<typeof Share>;

export const Release = z.object({
  id: Id,
  title: z.string(),
  version: Version,
  /** The version that recipients still see, while an agent's edit waits to be released. */
  heldVersion: Version.nullable(),
  autoRelease: z.boolean(),
});
export type Release = z.infer<typeof Release>;

export const SharedPage = z.object({
  id: Id,
  title: z.string(),
  sharedBy: z.string(),
  role: Role,
  hiddenByRecipient: z.boolean(),
  sharedAt: Timestamp,
  updatedAt: Timestamp,
});
export type SharedPage = z.infer<typeof SharedPage>;

export const listDocumentShares = route({
  method: "GET",
  path: "/api/documents/:id/shares",
  summary: "Who a page is shared with.",
  input: ById.extend(Paged.shape),
  output: listOf(Share),
  staleOn: ["shares"],
});

export const createShare = route({
  method: "POST",
  path: "/api/documents/:id/shares",
  summary: "Share a page, or change an address's role. An address with no account is invited.",
  input: ById.extend({ email: Email, role: Role }),
  output: Share,
});

export const listShares = route({
  method: "GET",
  path: "/api/shares",
  summary: "Everything that the owner shares.",
  input: Paged,
  output: listOf(Share),
  staleOn: ["shares", "documents"],
});

export const revokeShare = route({
  method: "DELETE",
  path: "/api/shares/:id",
  summary: "End a share at once.",
  input: ById,
  output: Nothing,
});

export const getRelease = route({
  method: "GET",
  path: "/api/documents/:id/release",
  summary: "Which version of a page its recipients see.",
  input: ById,
  output: Release,
  staleOn: ["shares", "documents"],
});

export const listHeldPages = route({
  method: "GET",
  path: "/api/releases",
  summary: "Shared pages with an agent's edit that waits to be released.",
  input: Nothing,
  output: listOf(Release),
  staleOn: ["shares", "documents"],
});

export const releasePage = route({
  method: "POST",
  path: "/api/documents/:id/release",
  summary: "Let recipients see the page. `version` must be its newest, so that nothing unseen goes out.",
  input: ById.extend({ version: Version }),
  output: Nothing,
});

export const setAutoRelease = route({
  method: "PATCH",
  path: "/api/documents/:id/release",
  summary: "Choose whether agents' edits reach recipients by themselves.",
  input: ById.extend({ autoRelease: z.boolean() }),
  output: Nothing,
});

export const listSharedWithMe = route({
  method: "GET",
  path: "/api/shared-with-me",
  summary: "Pages that others share with this account.",
  input: Paged.extend({ hidden: z.enum(["true", "false"]).default("false") }),
  output: listOf(SharedPage),
  staleOn: ["shares", "documents"],
});

export const listSharedIds = route({
  method: "GET",
  path: "/api/shared-with-me/ids",
  summary:
    "The id of every page that is shared with this account, so that a device can drop its copies of the rest.",
  input: z.object({}),
  output: z.object({ ids: z.array(Id) }),
  staleOn: ["shares"],
});

export const hideSharedPage = route({
  method: "PATCH",
  path: "/api/shared-with-me/:id",
  summary: "Hide or unhide a shared page in this account's list. The share goes on.",
  input: ById.extend({ hidden: z.boolean() }),
  output: Nothing,
});
