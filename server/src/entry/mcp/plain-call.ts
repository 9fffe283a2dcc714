import { SUPPORTED_PROTOCOL_VERSIONS } from "@modelcontextprotocol/server";
import type { Context } from "hono";
import * as z from "zod";
import type { Call } from "../../core/operation.ts";
import { callTool, SERVER_INFO } from "./server.ts";
import { tools } from "./tool-list.ts";

const STATELESS_VERSION = "2026-07-28";
const META = "io.modelcontextprotocol/";

const PlainCall = z.strictObject({
  jsonrpc: z.literal("2.0"),
  id: z.union([z.int(), z.string()]),
  method: z.literal("tools/call"),
  params: z.strictObject({
    name: z.string(),
    arguments: z.looseObject({}).default({}),
    _meta: z
      .object({
        [`${META}protocolVersion`]: z.string().optional(),
        [`${META}clientCapabilities`]: z.object({}).optional(),
        [`${META}clientInfo`]: z.object({ name: z.string(), version: z.string() }).optional(),
      })
      .default({}),
  }),
});

/**
 * Answers a faultless call of a tool, which is nearly every request. The SDK builds a server and a
 * transport for each, at twice the cost of reading a page. Anything else gives null, and goes to the SDK.
 */
export async function answerPlainCall(c: Context, call: Call, body: object): Promise<Response | null> {
  const { data } = PlainCall.safeParse(body);
  const tool = data && tools.get(data.params.name);
  if (!tool || !/^application\/json\s*(;|$)/.test(c.req.header("content-type") ?? "")) return null;
  const { id, params } = data;
  const version = c.req.header("mcp-protocol-version");
  const claimed = params._meta[`${META}protocolVersion`];
  const stateless =
    version === STATELESS_VERSION &&
    claimed === version &&
    params._meta[`${META}clientCapabilities`] &&
    c.req.header("mcp-method") === data.method &&
    c.req.header("mcp-name") === params.name;
  const earlier =
    !claimed && (!version || (version < STATELESS_VERSION && SUPPORTED_PROTOCOL_VERSIONS.includes(version)));
  if (!stateless && !earlier) return null;

  const result = await callTool(tool.operation, call, params.arguments);
  const envelope = stateless && { resultType: "complete", _meta: { [`${META}serverInfo`]: SERVER_INFO } };
  return c.json({ result: { ...result, ...envelope }, jsonrpc: "2.0", id });
}
