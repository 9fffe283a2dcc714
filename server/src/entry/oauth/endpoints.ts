import { unescape as percentDecode } from "node:querystring";
import { errorStatus } from "@wiki/contract/errors";
import { KB } from "@wiki/contract/limits";
import { type Context, Hono, type MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { auth as basicAuth } from "hono/utils/basic-auth";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { MINUTE } from "../../core/clock.ts";
import { AppError, toAppError } from "../../core/errors.ts";
import { countAgainst } from "../../core/rate-limit/privileged.ts";
import type { Services } from "../../core/services.ts";
import { authorize } from "../../features/oauth/authorize.ts";
import { type Credentials, registerClient } from "../../features/oauth/clients.ts";
import { OAuthError } from "../../features/oauth/errors.ts";
import { grantTokens, revokeToken } from "../../features/oauth/grants.ts";
import { readBytes, readJson } from "../http/body.ts";
import { originOf } from "../identify.ts";

const MAX_BYTES = 64 * KB;

export function oauthEndpoints(services: Services): Hono {
  // Generous, because a hosted assistant calls for all its users from a few addresses.
  const limited =
    (name: string, most: number): MiddlewareHandler =>
    async (c, next) => {
      await countAgainst(
        services,
        { name: `oauth-${name}`, most, windowMs: MINUTE },
        originOf(services, c).address,
      );
      await next();
    };

  const app = new Hono();
  app.use((c, next) => {
    c.header("Cache-Control", "no-store");
    return next();
  });
  app.get("/authorize", limited("authorize", 60), async (c) =>
    c.redirect(await authorize(services, parameters(new URL(c.req.url).searchParams))),
  );
  // No cookie counts here, so pages of any origin may call.
  app.use(cors());
  app.post("/register", limited("register", 30), async (c) =>
    c.json(await registerClient(services, await readJson(c, MAX_BYTES)), 201),
  );
  app.post("/token", limited("token", 600), async (c) => {
    const form = await readForm(c);
    return c.json(await grantTokens(services, credentials(c, form), form));
  });
  app.post("/revoke", limited("token", 600), async (c) => {
    const form = await readForm(c);
    await revokeToken(services, credentials(c, form), form);
    return c.json({});
  });
  app.onError((error, c) => {
    if (!(error instanceof OAuthError || error instanceof AppError))
      services.log.failure("oauth_failed", error);
    const { code, message, status } = describeFailure(c, error);
    // A person is looking at the authorization endpoint's answer.
    if (c.req.method === "GET")
      return c.text(`Your assistant could not be connected.\n\n${message}\n`, status === 401 ? 400 : status);
    if (status === 401) c.header("WWW-Authenticate", 'Basic realm="Workspace Wiki"');
    return c.json({ error: code, error_description: message }, status);
  });
  return app;
}

function describeFailure(
  c: Context,
  error: Error,
): { code: string; message: string; status: ContentfulStatusCode } {
  if (error instanceof OAuthError)
    return { code: error.code, message: error.message, status: error.code === "invalid_client" ? 401 : 400 };
  const { code, message, details } = toAppError(error);
  if (details?.retryAfterSeconds) c.header("Retry-After", String(details.retryAfterSeconds));
  const status = errorStatus[code];
  return { code: status < 429 ? "invalid_request" : "temporarily_unavailable", message, status };
}

async function readForm(c: Context): Promise<Record<string, string>> {
  return parameters(new URLSearchParams((await readBytes(c, MAX_BYTES)).toString()));
}

/** OAuth treats an empty parameter as absent, and forbids one that contradicts itself. */
function parameters(sent: URLSearchParams): Record<string, string> {
  const given = [...sent].filter(([, value]) => value !== "");
  const byName = Object.fromEntries(given);
  if (given.some(([name, value]) => byName[name] !== value))
    throw new OAuthError("invalid_request", "Send each parameter once.");
  return byName;
}

function credentials(c: Context, form: Record<string, string>): Credentials {
  const basic = basicAuth(c.req.raw);
  const clientId = basic ? percentDecode(basic.username) : form.client_id;
  if (!clientId) throw new OAuthError("invalid_request", "Send a form-encoded body with client_id.");
  return { clientId, secret: basic ? percentDecode(basic.password) : form.client_secret };
}
