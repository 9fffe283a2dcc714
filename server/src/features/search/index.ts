import { search as searchRoute } from "@wiki/contract/search";
import { searchTool } from "@wiki/contract/tools/search";
import type { Feature } from "../../core/feature.ts";
import { stagedOperation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import { find } from "./find.ts";
import { marksIn } from "./snippet.ts";

const RESULTS_IN_THE_APP = 20;

export const search: Feature = {
  operations: [
    stagedOperation(
      searchTool,
      "agent",
      async (call, { query, folder, limit, run_logs: runLogs = false }) => ({
        results: (await find(call, { query, folder, limit, runLogs })).hits,
      }),
    ),
    stagedOperation(searchRoute, "owner", async (call, { query, folderId, runLogs }) => {
      const { hits, terms } = await find(call, {
        query,
        folder: folderId,
        limit: RESULTS_IN_THE_APP,
        runLogs: runLogs === "true",
      });
      return wholeList(hits.map((hit) => ({ ...hit, marks: marksIn(hit.snippet, terms) })));
    }),
  ],
};
