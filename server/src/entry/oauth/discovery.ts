import { Level, mcpUrl } from "@wiki/contract/connections";
import type { Context, Hono } from "hono";
import { cors } from "hono/cors";
import type { Services } from "../../core/services.ts";
import { isOwnOrigin } from "../../features/oauth/addresses.ts";
import { AUTH_METHODS, GRANT_TYPES } from "../../features/oauth/clients.ts";

const RESOURCE_METADATA = "/.well-known/oauth-protected-resource";
const SERVER_METADATA = "/.well-known/oauth-authorization-server";

/** Clients ask for each document with and without the MCP endpoint's path. */
export function mountDiscovery(app: Hono, services: Services): void {
  const issuer = services.publicUrl;
  app.use("/.well-known/*", cors());
  app.on("GET", [RESOURCE_METADATA, `${RESOURCE_METADATA}/mcp`], (c) =>
    c.json({
      resource: mcpUrl(originInUse(services, c)),
      resource_name: "Workspace Wiki",
      authorization_servers: [issuer],
      scopes_supported: Level.options,
      bearer_methods_supported: ["header"],
    }),
  );
  app.on("GET", [SERVER_METADATA, `${SERVER_METADATA}/mcp`], (c) =>
    c.json({
      issuer,
      authorization_endpoint: `${issuer}/oauth/authorize`,
      token_endpoint: `${issuer}/oauth/token`,
      registration_endpoint: `${issuer}/oauth/register`,
      revocation_endpoint: `${issuer}/oauth/revoke`,
      scopes_supported: [...Level.options, "offline_access"],
      response_types_supported: ["code"],
      response_modes_supported: ["query"],
      grant_types_supported: GRANT_TYPES,
      code_challenge_methods_supported: ["S256"],
      token_endpoint_auth_methods_supported: AUTH_METHODS,
      revocation_endpoint_auth_methods_supported: AUTH_METHODS,
      client_id_metadata_document_supported: true,
      authorization_response_iss_parameter_supported: true,
    }),
  );
}

/** The `WWW-Authenticate` header that starts a client on OAuth. */
export function challenge(services: Services, c: Context): string {
  const refused = c.req.header("authorization") ? 'error="invalid_token", ' : "";
  const metadataUrl = `${originInUse(services, c)}${RESOURCE_METADATA}/mcp`;
  return `Bearer ${refused}resource_metadata="${metadataUrl}", scope="${Level.options.join(" ")}"`;
}

/** A client that was given 127.0.0.1 rejects a resource that calls itself localhost. */
function originInUse({ publicUrl }: Services, c: Context): string {
  const asked = new URL(c.req.url);
  return isOwnOrigin(publicUrl, asked) ? asked.origin : publicUrl;
}
