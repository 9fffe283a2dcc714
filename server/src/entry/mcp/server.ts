import { type CallToolResult, ProtocolError, ProtocolErrorCode, Server } from "@modelcontextprotocol/server";
import { toAppError } from "../../core/errors.ts";
import type { Call, Operation } from "../../core/operation.ts";
import { perform, refusalOf } from "../../core/perform.ts";
import { VERSION } from "../../core/version.ts";
import { tools } from "./tool-list.ts";

const INSTRUCTIONS =
  "This is the owner's wiki and memory, shared by all their AI agents. Call start_run first: it returns " +
  "their brief, memories and open comments. Write your results to the wiki, then call finish_run.";

export function createMcpServer(call: Call): Server {
  const server = new Server(
    { name: "workspace-wiki", title: "Workspace Wiki", version: VERSION },
    { capabilities: { tools: {} }, instructions: INSTRUCTIONS },
  );
  server.setRequestHandler("tools/list", () => ({
    tools: [...tools.values()]
      .filter(({ operation }) => !refusalOf(operation.audience, call.actor))
      .map(({ listing }) => listing),
  }));
  server.setRequestHandler("tools/call", ({ params }) => {
    const tool = tools.get(params.name);
    if (!tool)
      throw new ProtocolError(ProtocolErrorCode.InvalidParams, "There is no such tool. Call tools/list.");
    return callTool(tool.operation, call, params.arguments ?? {});
  });
  return server;
}

async function callTool(operation: Operation, call: Call, input: object): Promise<CallToolResult> {
  try {
    return toolResult((await perform(operation, call, input)) as Record<string, unknown>);
  } catch (error) {
    const { code, message, details } = toAppError(error);
    return { ...toolResult({ error: { code, message, details } }), isError: true };
  }
}

function toolResult(structuredContent: Record<string, unknown>): CallToolResult {
  return { content: [{ type: "text", text: JSON.stringify(structuredContent) }], structuredContent };
}
