import * as z from "zod";
import { ById, Id, listOf, text } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

const LinkedPage = z.object({ id: Id, title: z.string(), folderId: Id.nullable() });
export type LinkedPage = z.infer<typeof LinkedPage>;

export const resolveLink = route({
  method: "GET",
  path: "/api/links/resolve",
  summary:
    "The page that a wikilink leads to, or null. `target` is `Title` or `Folder/Title`, without heading or label.",
  input: z.object({
    target: text(3000),
    /** The page that holds the link: of several with one title, the one beside it wins. */
    from: Id.optional(),
  }),
  output: z.object({ id: Id.nullable() }),
  staleOn: ["documents", "folders"],
});

export const listBacklinks = route({
  method: "GET",
  path: "/api/documents/:id/backlinks",
  summary: "The pages that link to this one, last changed first.",
  input: ById,
  output: listOf(LinkedPage),
  // The first topic is narrowed to the page's own id, but a change to any page may add a link.
  staleOn: ["folders", "documents"],
});

export const completeTitle = route({
  method: "GET",
  path: "/api/links/complete",
  summary:
    "Pages whose title holds the typed words, best first. `target` is what to write between the brackets.",
  input: z.object({ query: text(limits.title).default("") }),
  output: listOf(LinkedPage.extend({ target: z.string() })),
  staleOn: ["documents"],
});
