import { mcpUrl } from "@wiki/contract/connections";
import type { Agent } from "../../core/actor.ts";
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

export async function authenticateAgent(services: Services, token: string): Promise<Agent | null> {
  const connection = await services.database.privilegedQuery((db) => {
    const live = db
      .selectFrom("connections")
      .select([
        "ownerId as userId",
        "id as connectionId",
        "level",
        "folderIds",
        "readsMemories",
        "lastUsedAt",
      ])
      .where("revokedAt", "is", null);
    if (!token.startsWith(GRANTED_PREFIX))
      return live.where("tokenHash", "=", hashToken(token)).executeTakeFirst();
    return live
      .where(({ eb, refTuple, selectFrom }) =>
        eb(
          refTuple("ownerId", "id"),
          "=",
          selectFrom("oauthTokens")
            .select(["oauthTokens.ownerId", "connectionId"])
            .where("oauthTokens.tokenHash", "=", hashGranted(services, token))
            .where("oauthTokens.kind", "=", "access")
            .where("expiresAt", ">", services.clock.now())
            .$asTuple("ownerId", "connectionId"),
        ),
      )
      .executeTakeFirst();
  });
  if (!connection) return null;
  const { lastUsedAt, ...agent } = connection;
  // Noting every use would turn each read into a write.
  if (!lastUsedAt || shifted(lastUsedAt, MINUTE) < services.clock.now()) await noteUse(services, agent);
  return { kind: "agent", ...agent };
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
