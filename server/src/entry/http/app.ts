import { type ErrorReply, errorStatus } from "@wiki/contract/errors";
import { OWN_ANSWER_HEADER } from "@wiki/contract/route";
import { type Context, Hono } from "hono";
import { AppError, toAppError } from "../../core/errors.ts";
import type { Services } from "../../core/services.ts";
import { operations } from "../../features/index.ts";
import { mountMcp } from "../mcp/endpoint.ts";
import { mountDiscovery } from "../oauth/discovery.ts";
import { oauthEndpoints } from "../oauth/endpoints.ts";
import { mountApi } from "./api.ts";
import { mountInboundMail } from "./inbound-mail.ts";
import { openApiDocument } from "./openapi.ts";
import { mountWebApp } from "./web-app.ts";

export function createHttpApp(services: Services, webBuild: string): Hono {
  // Not strict, because clients post to `/mcp/` and a redirect would lose their token.
  const app = new Hono({ strict: false });
  app.use("/api/*", (c, next) => {
    c.header(OWN_ANSWER_HEADER, "1");
    c.header("Cache-Control", "no-store");
    return next();
  });
  mountMcp(app, services);
  mountInboundMail(app, services);
  mountDiscovery(app, services);
  app.route("/oauth", oauthEndpoints(services));
  mountApi(app, services, operations);
  app.get("/api/openapi.json", (c) => c.json(openApiDocument(services, operations)));
  // Inside another site's frame, a press on Allow or Approve could be a trick.
  app.get("*", async (c, next) => {
    await next();
    c.header("X-Frame-Options", "DENY");
    c.header("Content-Security-Policy", "frame-ancestors 'none'", { append: true });
  });
  mountWebApp(app, webBuild);
  app.notFound((c) =>
    errorResponse(c, new AppError("not_found", "There is no such route. See /api/openapi.json.")),
  );
  app.onError((error, c) => {
    if (!(error instanceof AppError)) services.log.failure("request_failed", error);
    return errorResponse(c, toAppError(error));
  });
  return app;
}

function errorResponse(c: Context, { code, message, details }: AppError): Response {
  if (details?.retryAfterSeconds) c.header("Retry-After", String(details.retryAfterSeconds));
  return c.json<ErrorReply>({ error: { code, message, details } }, errorStatus[code]);
}
