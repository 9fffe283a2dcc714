import * as z from "zod";
import { Id, listOf, text } from "./fields.ts";
import { route } from "./route.ts";

export const SearchQuery = text(2000);

export const SearchHit = z.object({
  id: Id,
  kind: z.enum(["page", "runlog", "memory"]),
  title: z.string(),
  url: z.string(),
  /** The matching passage of a page, or a memory's whole text. */
  snippet: z.string(),
});
export type SearchHit = z.infer<typeof SearchHit>;

export const search = route({
  method: "GET",
  path: "/api/search",
  summary: "Pages and kept memories that match words or a question, best first.",
  input: z.object({
    query: SearchQuery,
    folderId: Id.optional(),
    runLogs: z.enum(["true", "false"]).default("false"),
  }),
  output: listOf(
    SearchHit.extend({
      /** The matching words of the snippet, as UTF-16 offsets. */
      marks: z.array(z.tuple([z.int(), z.int()])),
    }),
  ),
  staleOn: ["documents", "memories"],
});
