import {
  createMcpHandler,
  isLegacyRequest,
  WebStandardStreamableHTTPServerTransport,
} from "@modelcontextprotocol/server";
import type { Hono } from "hono";
import type { Agent } from "../../core/actor.ts";
import { AppError } from "../../core/errors.ts";
import type { Call } from "../../core/operation.ts";
import type { Services } from "../../core/services.ts";
import { readJson } from "../http/body.ts";
import { identify } from "../identify.ts";
import { challenge } from "../oauth/discovery.ts";
import { checkHostAndOrigin } from "./guard.ts";
import { answerPlainCall } from "./plain-call.ts";
import { createMcpServer } from "./server.ts";

const BOTH_TYPES = "application/json, text/event-stream";

/** Serves both protocol generations, and keeps nothing between requests. */
export function mountMcp(app: Hono, services: Services): void {
  const modern = createMcpHandler(({ authInfo }) => createMcpServer(authInfo?.extra?.call as Call<Agent>), {
    legacy: "reject",
  });

  app.all("/mcp", checkHostAndOrigin(services), async (c) => {
    const { actor, origin } = await identify(services, c);
    if (actor?.kind !== "agent") {
      c.header("WWW-Authenticate", challenge(services, c));
      throw new AppError(
        "unauthenticated",
        "Sign in with OAuth, or send a token that the owner made under Connections.",
      );
    }
    if (c.req.method !== "POST") return c.body(null, 405, { Allow: "POST" });
    const call = { services, actor, origin };
    const parsedBody = await readJson(c);
    const answer = await answerPlainCall(c, call, parsedBody);
    if (answer) return answer;
    const request = acceptingBoth(c.req.raw);
    if (await isLegacyRequest(request, parsedBody)) return answerLegacy(call, request, parsedBody);
    const authInfo = { token: "", clientId: actor.connectionId, scopes: [], extra: { call } };
    return modern.fetch(request, { authInfo, parsedBody });
  });
}

/** The SDK answers 406 unless a client also accepts event streams, though every answer here is JSON. */
function acceptingBoth(request: Request): Request {
  if (request.headers.get("accept") === BOTH_TYPES) return request;
  const headers = new Headers(request.headers);
  headers.set("accept", BOTH_TYPES);
  return new Request(request.url, { method: "POST", headers });
}

/** The SDK's own fallback answers with an event stream, which costs more than plain JSON. */
async function answerLegacy(call: Call<Agent>, request: Request, parsedBody: object): Promise<Response> {
  const transport = new WebStandardStreamableHTTPServerTransport({ enableJsonResponse: true });
  await createMcpServer(call).connect(transport);
  return transport.handleRequest(request, { parsedBody });
}
