import { isLoopback } from "@wiki/contract/connections";
import { text } from "@wiki/contract/fields";
import * as z from "zod";
import type { Services } from "../../core/services.ts";
import { answerUrl, isRegistered, leadsToDevice, requireOwnResource } from "./addresses.ts";
import { describeClient } from "./clients.ts";
import { OAuthError, parseOr } from "./errors.ts";
import { saveRequest } from "./privileged.ts";

const Asker = z.object({
  client_id: text(2000),
  redirect_uri: text(2000).optional(),
  state: text(4000).optional(),
});

const PKCE = "Use PKCE with the method S256.";
const Proof = z.object({
  code_challenge: z.string(PKCE).regex(/^[\w-]{43}$/, PKCE),
  code_challenge_method: z.literal("S256", PKCE),
});

/** Checks an authorization request, and returns where the browser goes next: normally the consent screen. */
export async function authorize(services: Services, query: Record<string, string>): Promise<string> {
  const { client_id: clientId, redirect_uri, state } = parseOr("invalid_request", Asker, query);
  const { name, redirectUris } = await describeClient(services, clientId);
  const redirectUri = redirect_uri ?? (redirectUris.length === 1 ? redirectUris[0] : undefined);
  if (!redirectUri || !isRegistered(redirectUri, redirectUris))
    throw new OAuthError(
      "invalid_request",
      "The client asked to return to an address that it has not registered.",
    );

  try {
    if (query.response_type !== "code")
      throw new OAuthError("unsupported_response_type", "Use response_type=code.");
    requireOwnResource(services.publicUrl, query.resource);
    const scopes = query.scope?.split(" ") ?? [];
    const id = await saveRequest(services, {
      clientId,
      clientName: name,
      publisher: URL.parse(clientId)?.host ?? null,
      redirectUri,
      redirectsTo: leadsToDevice(redirectUri) ? "device" : "site",
      level: scopes.includes("read") && !scopes.includes("write") ? "read" : "write",
      codeChallenge: parseOr("invalid_request", Proof, query).code_challenge,
      state,
    });
    return `${services.publicUrl}/consent/${id}`;
  } catch (error) {
    // Anyone can register, so sending errors on to any site would make this an open redirector.
    if (!(error instanceof OAuthError && isLoopback(new URL(redirectUri).hostname))) throw error;
    return answerUrl(
      services.publicUrl,
      { redirectUri, state },
      { error: error.code, error_description: error.message },
    );
  }
}
