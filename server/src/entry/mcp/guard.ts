import { isIP } from "node:net";
import { isLoopback } from "@wiki/contract/connections";
import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { AppError } from "../../core/errors.ts";
import type { Services } from "../../core/services.ts";

const ASSISTANT_ORIGINS = [
  "https://claude.ai",
  "https://chatgpt.com",
  "https://chat.mistral.ai",
  "https://vscode.dev",
];

/** Refuses DNS rebinding and unknown web pages, and lets known pages read the answer. */
export function checkHostAndOrigin({ publicUrl, settings }: Services): MiddlewareHandler {
  const publicHostname = new URL(publicUrl).hostname;
  const origins = [publicUrl, ...ASSISTANT_ORIGINS, ...settings.mcpOrigins];
  const allowPage = cors({ origin: (origin) => origin, exposeHeaders: ["WWW-Authenticate"], maxAge: 600 });
  return (c, next) => {
    const { hostname } = new URL(c.req.url);
    // Only a name can be rebound, so a literal address is safe.
    if (hostname !== publicHostname && hostname !== "localhost" && !isIP(hostname.replace(/^\[|\]$/g, "")))
      throw new AppError(
        "forbidden",
        `Connect to ${publicUrl}/mcp, or have the operator set PUBLIC_URL to the address in use.`,
      );
    const origin = c.req.header("origin");
    if (origin === undefined) return next();
    if (origins.includes(origin) || isLoopback(URL.parse(origin)?.hostname ?? "")) return allowPage(c, next);
    throw new AppError(
      "forbidden",
      "Pages of this origin may not connect. The operator can add it to MCP_ORIGINS.",
    );
  };
}
