import * as z from "zod";
import { tool } from "../route.ts";
import { SearchHit, SearchQuery } from "../search.ts";
import { FolderReference } from "./fields.ts";

export const searchTool = tool({
  name: "search",
  title: "Search",
  description:
    "Search pages and kept memories with words or a question. Read a page with fetch; a memory's snippet is all of it.",
  effect: "reads",
  input: z.object({
    query: SearchQuery,
    folder: FolderReference.optional(),
    limit: z.int().min(1).max(50).default(10),
    run_logs: z.boolean().optional(),
  }),
  output: z.object({ results: z.array(SearchHit) }),
});
