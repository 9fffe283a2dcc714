import type { Context } from "hono";
import type { Actor } from "../core/actor.ts";
import type { Call, Origin } from "../core/operation.ts";
import type { Services } from "../core/services.ts";
import { authenticatePerson } from "../features/auth/sessions.ts";
import { authenticateAgent, TOKEN_PREFIX } from "../features/connections/privileged.ts";
import { clientAddress } from "./client-address.ts";

/** Finds out who sent a request. A missing, expired or revoked token gives no actor. */
export async function identify(services: Services, c: Context): Promise<Call> {
  const token = /^Bearer +(\S+)\s*$/i.exec(c.req.header("authorization") ?? "")?.[1];
  return {
    services,
    actor: token ? await authenticate(services, token) : null,
    origin: originOf(services, c),
  };
}

export function originOf({ settings }: Services, c: Context): Origin {
  return { address: clientAddress(c.env.incoming, settings), userAgent: c.req.header("user-agent") ?? "" };
}

function authenticate(services: Services, token: string): Promise<Actor | null> {
  return token.startsWith(TOKEN_PREFIX)
    ? authenticateAgent(services, token)
    : authenticatePerson(services, token);
}
