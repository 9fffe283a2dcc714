import type { Tool } from "@modelcontextprotocol/server";
import type { Route, ToolListing } from "@wiki/contract/route";
import * as z from "zod";
import type { Operation } from "../../core/operation.ts";
import { operations } from "../../features/index.ts";

/** Built once: making schemas for each request would cost most of the throughput. */
export const tools: ReadonlyMap<string, { operation: Operation; listing: Tool }> = new Map(
  operations.flatMap((operation) => {
    const { tool } = operation.route;
    return tool ? [[tool.name, { operation, listing: listingOf(operation.route, tool) }]] : [];
  }),
);

function listingOf({ summary, input }: Route, { name, title, effect }: ToolListing): Tool {
  const { $schema: _, ...inputSchema } = z.toJSONSchema(input, {
    io: "input",
    // Every agent reads this list on every turn, and errors name these limits when they matter.
    override({ jsonSchema }) {
      for (const keyword of ["pattern", "format", "minLength", "maxLength", "maxItems"])
        delete jsonSchema[keyword];
    },
  });
  return {
    name,
    title,
    description: summary,
    inputSchema: inputSchema as Tool["inputSchema"],
    annotations: {
      ...(effect === "reads" ? { readOnlyHint: true } : { destructiveHint: effect === "changes" }),
      openWorldHint: false,
    },
  };
}
