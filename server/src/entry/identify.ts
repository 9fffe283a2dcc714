import type { Context } from "hono";
import { LRUCache } from "lru-cache";
import type { Actor, Credential } from "../core/actor.ts";
import type { Call, Origin } from "../core/operation.ts";
import { perServer, type Services } from "../core/services.ts";
import { authenticatePerson } from "../features/auth/sessions.ts";
import { authenticateAgent, TOKEN_PREFIX } from "../features/connections/privileged.ts";
import { clientAddress } from "./client-address.ts";

/** Only where this process hears of a revocation before it is acknowledged. Several servers ask every time. */
const rememberedOn = perServer(({ database: { engine } }) => {
  if (!engine.onCredentialChange) return undefined;
  const remembered = { byToken: new LRUCache<string, Credential>({ max: 5000 }), changes: 0 };
  engine.onCredentialChange(() => {
    remembered.changes += 1;
    remembered.byToken.clear();
  });
  return remembered;
});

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
  return {
    // Few operations ask.
    get address() {
      return clientAddress(c.env.incoming, settings);
    },
    userAgent: c.req.header("user-agent") ?? "",
  };
}

async function authenticate(services: Services, token: string): Promise<Actor | null> {
  const remembered = rememberedOn(services);
  const known = remembered?.byToken.get(token);
  if (known && known.checkAgainAt > services.clock.now()) return known.actor;
  const changes = remembered?.changes;
  const credential = await (token.startsWith(TOKEN_PREFIX) ? authenticateAgent : authenticatePerson)(
    services,
    token,
  );
  if (credential && remembered?.changes === changes) remembered?.byToken.set(token, credential);
  return credential?.actor ?? null;
}
