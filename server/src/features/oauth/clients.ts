import { randomUUID } from "node:crypto";
import { cutTo, text } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import * as z from "zod";
import { hashToken, newToken, sameSecret } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import { FetchRefused, fetchPublicJson } from "../../outside/public-json.ts";
import type { ClientMetadata } from "../../storage/tables/oauth.ts";
import { isSafeRedirect } from "./addresses.ts";
import { OAuthError, parseOr } from "./errors.ts";
import { findClient, saveClient } from "./privileged.ts";

export const AUTH_METHODS = ["none", "client_secret_basic", "client_secret_post"];
export const GRANT_TYPES = ["authorization_code", "refresh_token"];

const Declared = z.object({
  client_name: text(1000).nullish(),
  redirect_uris: z.array(text(2000)).min(1).max(20),
  token_endpoint_auth_method: z.string().nullish(),
});

const Published = Declared.extend({
  client_id: z.string(),
  token_endpoint_auth_methods_supported: z.array(z.string()).default([]),
});

export interface Credentials {
  clientId: string;
  secret: string | undefined;
}

/** Dynamic registration (RFC 7591). */
export async function registerClient(services: Services, body: unknown): Promise<object> {
  const declared = parseOr("invalid_client_metadata", Declared, body);
  if (!declared.redirect_uris.every(isSafeRedirect)) {
    throw new OAuthError(
      "invalid_redirect_uri",
      "Use HTTPS, HTTP on localhost, or the app's own scheme, with no fragment.",
    );
  }
  const method = AUTH_METHODS.find((known) => known === declared.token_endpoint_auth_method) ?? "none";
  const secret = method === "none" ? undefined : newToken("wwk");
  const id = randomUUID();
  const metadata = metadataOf(declared);
  await saveClient(services, { id, metadata, secretHash: secret ? hashToken(secret) : null });
  return {
    client_id: id,
    client_id_issued_at: Math.floor(Date.parse(services.clock.now()) / 1000),
    ...(secret && { client_secret: secret, client_secret_expires_at: 0 }),
    client_name: metadata.name,
    redirect_uris: metadata.redirectUris,
    token_endpoint_auth_method: method,
    grant_types: GRANT_TYPES,
    response_types: ["code"],
  };
}

/** A client either registered here, or its id is the URL of its metadata document. */
export async function describeClient(services: Services, clientId: string): Promise<ClientMetadata> {
  return URL.canParse(clientId)
    ? fetchMetadata(services, clientId)
    : (await registeredClient(services, clientId)).metadata;
}

/** Clients with a metadata document are public: PKCE is their proof. */
export async function authenticateClient(
  services: Services,
  { clientId, secret = "" }: Credentials,
): Promise<void> {
  if (URL.canParse(clientId)) return;
  const { secretHash } = await registeredClient(services, clientId);
  if (secretHash && !sameSecret(hashToken(secret), secretHash))
    throw new OAuthError("invalid_client", "The client's secret is missing or wrong.");
}

async function registeredClient(
  services: Services,
  id: string,
): Promise<{ metadata: ClientMetadata; secretHash: string | null }> {
  const client = await findClient(services, id);
  if (client) return client;
  throw new OAuthError(
    "invalid_client",
    "This client is not registered here. Remove the server from it and add it again.",
  );
}

async function fetchMetadata({ settings }: Services, clientId: string): Promise<ClientMetadata> {
  const unusable = (reason: string): OAuthError =>
    new OAuthError("invalid_client", `The client's metadata document cannot be used, because ${reason}.`);
  const url = new URL(clientId);
  if (url.href !== clientId || url.pathname === "/" || url.hash || url.username || url.password)
    throw unusable("its URL must have a plain path, and no fragment or password");
  const document = await fetchPublicJson(url, { privateHosts: settings.privateClientHosts }).catch(
    (error) => {
      throw error instanceof FetchRefused ? unusable(error.message) : error;
    },
  );
  const published = parseOr("invalid_client", Published, document);
  if (published.client_id !== clientId) throw unusable("its client_id is not its own URL");
  if (
    ![
      published.token_endpoint_auth_method ?? "none",
      ...published.token_endpoint_auth_methods_supported,
    ].includes("none")
  )
    throw unusable("it does not offer the authentication method none");
  return metadataOf(published);
}

function metadataOf({ client_name, redirect_uris }: z.infer<typeof Declared>): ClientMetadata {
  // Invisible and direction-changing characters would let a name pass for another.
  const visible = (client_name ?? "")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  return {
    name: cutTo(visible, limits.label) || "Unnamed assistant",
    redirectUris: redirect_uris.filter(isSafeRedirect),
  };
}
