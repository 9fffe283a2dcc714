import {
  createMcpHandler,
  isLegacyRequest,
  WebStandardStreamableHTTPServerTransport,
} from "@modelcontextprotocol/server";
import type { Hono } from "hono";
import { AppError } from "../../core/errors.ts";
import type { Call } from "../../core/operation.ts";
import type { Services } from "../../core/services.ts";
import { readJson } from "../http/body.ts";
import { identify } from "../identify.ts";
import { createMcpServer } from "./server.ts";

/** Serves both protocol generations, and keeps nothing between requests. */
export function mountMcp(app: Hono, services: Services): void {
  const modern = createMcpHandler(({ authInfo }) => createMcpServer(authInfo?.extra?.call as Call), {
    legacy: "reject",
  });

  app.all("/mcp", async (c) => {
    const call = await identify(services, c);
    if (call.actor?.kind !== "agent") {
      c.header("WWW-Authenticate", "Bearer");
      throw new AppError(
        "unauthenticated",
        "Send a connection's token. The owner makes one under Connections.",
      );
    }
    if (c.req.method !== "POST") return c.body(null, 405, { Allow: "POST" });
    const parsedBody = await readJson(c);
    if (await isLegacyRequest(c.req.raw, parsedBody)) return answerLegacy(call, c.req.raw, parsedBody);
    const authInfo = { token: "", clientId: call.actor.connectionId, scopes: [], extra: { call } };
    return modern.fetch(c.req.raw, { authInfo, parsedBody });
  });
}

/** The SDK's own fallback answers with an event stream, which costs more than plain JSON. */
async function answerLegacy(call: Call, request: Request, parsedBody: object): Promise<Response> {
  const transport = new WebStandardStreamableHTTPServerTransport({ enableJsonResponse: true });
  await createMcpServer(call).connect(transport);
  return transport.handleRequest(request, { parsedBody });
}
