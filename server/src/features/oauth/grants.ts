import { hash } from "node:crypto";
import type { ConnectionTerms } from "@wiki/contract/connections";
import * as z from "zod";
import { onBehalfOf } from "../../core/actor.ts";
import { DAY, HOUR, MINUTE, SECOND, shifted } from "../../core/clock.ts";
import { newToken } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import type { AuthorizationRequest } from "../../storage/tables/oauth.ts";
import { GRANTED_PREFIX, hashGranted } from "../connections/privileged.ts";
import { addConnection, endConnection } from "../connections/write.ts";
import { requireOwnResource } from "./addresses.ts";
import { authenticateClient, type Credentials } from "./clients.ts";
import { OAuthError, parseOr } from "./errors.ts";
import { keepClient, ownerOfCode, ownerOfToken } from "./privileged.ts";

const CODE_LIFETIME = 5 * MINUTE;
const ACCESS_LIFETIME = HOUR;
const REFRESH_LIFETIME = 90 * DAY;
/** Clients refresh from several processes at once, and again after a lost reply. */
const REFRESH_GRACE = 30 * MINUTE;

const CodeExchange = z.object({
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string().optional(),
});
const Refresh = z.object({ refresh_token: z.string() });
const Revocation = z.object({ token: z.string() });

interface Tokens {
  token_type: "Bearer";
  access_token: string;
  refresh_token: string;
  expires_in: number;
  scope: string;
}

type Form = Record<string, string>;

export async function issueCode(
  tx: Tx,
  request: AuthorizationRequest,
  terms: ConnectionTerms,
): Promise<string> {
  const code = newToken("wwc");
  await tx.db
    .insertInto("oauthCodes")
    .values({
      ownerId: tx.userId,
      codeHash: hashGranted(tx.services, code),
      request: tx.seal(request),
      terms: tx.seal(terms),
      expiresAt: shifted(tx.now, CODE_LIFETIME),
    })
    .execute();
  return code;
}

export async function grantTokens(services: Services, client: Credentials, form: Form): Promise<Tokens> {
  const grant = grants.get(form.grant_type);
  if (!grant) throw new OAuthError("unsupported_grant_type", "Use authorization_code or refresh_token.");
  await authenticateClient(services, client);
  requireOwnResource(services.publicUrl, form.resource);
  const tokens = await grant(services, client.clientId, form);
  if (!tokens)
    throw new OAuthError("invalid_grant", "This grant is wrong, spent, expired or revoked. Authorize again.");
  await keepClient(services, client.clientId);
  return tokens;
}

// A grant refuses by returning nothing: throwing would roll back the revocation that a replay causes.
const grants = new Map<string | undefined, typeof refresh>([
  ["authorization_code", exchangeCode],
  ["refresh_token", refresh],
]);

async function exchangeCode(services: Services, clientId: string, form: Form): Promise<Tokens | undefined> {
  const { code, code_verifier, redirect_uri } = parseOr("invalid_request", CodeExchange, form);
  const codeHash = hashGranted(services, code);
  return asOwner(services, await ownerOfCode(services, codeHash), async (tx) => {
    const issued = await tx.db
      .selectFrom("oauthCodes")
      .select(["request", "terms", "connectionId"])
      .where("codeHash", "=", codeHash)
      .where("expiresAt", ">", tx.now)
      .executeTakeFirst();
    if (issued?.request.clientId !== clientId) return;
    if (issued.request.codeChallenge !== hash("sha256", code_verifier, "base64url")) return;
    if (redirect_uri !== undefined && redirect_uri !== issued.request.redirectUri) return;
    if (issued.connectionId) return void (await endConnection(tx, issued.connectionId));
    const connectionId = await addConnection(tx, issued.terms, null);
    await tx.db.updateTable("oauthCodes").set({ connectionId }).where("codeHash", "=", codeHash).execute();
    return issueTokens(tx, connectionId, clientId);
  });
}

async function refresh(services: Services, clientId: string, form: Form): Promise<Tokens | undefined> {
  const tokenHash = hashGranted(services, parseOr("invalid_request", Refresh, form).refresh_token);
  return asOwner(services, await ownerOfToken(services, tokenHash), async (tx) => {
    const spent = await tx.db
      .updateTable("oauthTokens")
      .set((eb) => ({ rotatedAt: eb.fn.coalesce("rotatedAt", eb.val(tx.now)) }))
      .where("tokenHash", "=", tokenHash)
      .where("kind", "=", "refresh")
      .where("clientHash", "=", tx.hash("oauth-client", clientId))
      .where("expiresAt", ">", tx.now)
      .returning(["connectionId", "rotatedAt"])
      .executeTakeFirst();
    if (!spent?.rotatedAt) return;
    // This long after its successor was issued, the token is in a second pair of hands.
    if (shifted(spent.rotatedAt, REFRESH_GRACE) < tx.now)
      return void (await endConnection(tx, spent.connectionId));
    return issueTokens(tx, spent.connectionId, clientId);
  });
}

/** RFC 7009. A refresh token ends the whole connection, and an access token only itself. */
export async function revokeToken(services: Services, client: Credentials, form: Form): Promise<void> {
  await authenticateClient(services, client);
  const tokenHash = hashGranted(services, parseOr("invalid_request", Revocation, form).token);
  await asOwner(services, await ownerOfToken(services, tokenHash), async (tx) => {
    const revoked = await tx.db
      .deleteFrom("oauthTokens")
      .where("tokenHash", "=", tokenHash)
      .where("clientHash", "=", tx.hash("oauth-client", client.clientId))
      .returning(["kind", "connectionId"])
      .executeTakeFirst();
    if (revoked?.kind === "refresh") await endConnection(tx, revoked.connectionId);
  });
}

async function asOwner<Result>(
  services: Services,
  ownerId: string | undefined,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result | undefined> {
  return ownerId ? transact(services, onBehalfOf(ownerId), "writes", work) : undefined;
}

async function issueTokens(tx: Tx, connectionId: string, clientId: string): Promise<Tokens> {
  const tokens = { access: newToken(GRANTED_PREFIX), refresh: newToken("wwg") };
  const lifetimes = { access: ACCESS_LIFETIME, refresh: REFRESH_LIFETIME };
  await tx.db
    .insertInto("oauthTokens")
    .values(
      (["access", "refresh"] as const).map((kind) => ({
        ownerId: tx.userId,
        connectionId,
        kind,
        tokenHash: hashGranted(tx.services, tokens[kind]),
        clientHash: tx.hash("oauth-client", clientId),
        expiresAt: shifted(tx.now, lifetimes[kind]),
      })),
    )
    .execute();
  const { level } = await tx.db
    .selectFrom("connections")
    .select("level")
    .where("ownerId", "=", tx.userId)
    .where("id", "=", connectionId)
    .executeTakeFirstOrThrow();
  return {
    token_type: "Bearer",
    access_token: tokens.access,
    refresh_token: tokens.refresh,
    expires_in: ACCESS_LIFETIME / SECOND,
    scope: level === "write" ? "read write" : "read",
  };
}
