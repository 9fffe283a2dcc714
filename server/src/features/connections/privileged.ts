import { mcpUrl } from "@wiki/contract/connections";
import { sql } from "kysely";
import type { Agent, Credential } from "../../core/actor.ts";
import { MINUTE, shifted } from "../../core/clock.ts";
import { encodeHint } from "../../core/hints.ts";
import { hashToken } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";

/** Begins every token of an agent's, pasted or granted. */
export const TOKEN_PREFIX = "wwa";
export const GRANTED_PREFIX = `${TOKEN_PREFIX}o`;

/** The audience is part of the hash, so a token granted for another address is simply unknown. */
export function hashGranted({ publicUrl }: Services, token: string): string {
  return hashToken(`${mcpUrl(publicUrl)} ${token}`);
}

export async function authenticateAgent(
  services: Services,
  token: string,
): Promise<Credential<Agent> | null> {
  const now = services.clock.now();
  const connection = await services.database.privilegedQuery((db) => {
    const live = db
      .selectFrom("connections")
      .select(["connections.ownerId as userId", "id as connectionId", "level", "folderIds"])
      .select(["readsMemories", "lastUsedAt"])
      .where("revokedAt", "is", null);
    if (!token.startsWith(GRANTED_PREFIX)) {
      const expiresAt = sql<string | null>`null`.as("expiresAt");
      return live.select(expiresAt).where("tokenHash", "=", hashToken(token)).executeTakeFirst();
    }
    return live
      .innerJoin("oauthTokens", (join) =>
        join.onRef("oauthTokens.ownerId", "=", "connections.ownerId").onRef("connectionId", "=", "id"),
      )
      .select("expiresAt")
      .where("oauthTokens.tokenHash", "=", hashGranted(services, token))
      .where("oauthTokens.kind", "=", "access")
      .where("expiresAt", ">", now)
      .executeTakeFirst();
  });
  if (!connection) return null;
  const { lastUsedAt, expiresAt, ...agent } = connection;
  // Noting every use would turn each read into a write.
  const noted = lastUsedAt && shifted(lastUsedAt, MINUTE) > now;
  if (!noted) await noteUse(services, agent);
  const noteAgainAt = shifted(noted ? lastUsedAt : now, MINUTE);
  const checkAgainAt = expiresAt && expiresAt < noteAgainAt ? expiresAt : noteAgainAt;
  return { actor: { kind: "agent", ...agent }, checkAgainAt };
}

function noteUse(
  { database, clock }: Services,
  { userId, connectionId }: Omit<Agent, "kind">,
): Promise<void> {
  return database.privileged(async ({ db, notify }) => {
    await db
      .updateTable("connections")
      .set({ lastUsedAt: clock.now() })
      .where("ownerId", "=", userId)
      .where("id", "=", connectionId)
      .execute();
    notify(encodeHint({ userId, topic: "connections", id: connectionId }));
  });
}
