import type { Agent } from "../../core/actor.ts";
import { MINUTE, shifted } from "../../core/clock.ts";
import { encodeHint } from "../../core/hints.ts";
import { hashToken } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";

export const TOKEN_PREFIX = "wwa";

export async function authenticateAgent(services: Services, token: string): Promise<Agent | null> {
  const connection = await services.database.privilegedQuery((db) =>
    db
      .selectFrom("connections")
      .select([
        "ownerId as userId",
        "id as connectionId",
        "level",
        "folderIds",
        "readsMemories",
        "lastUsedAt",
      ])
      .where("tokenHash", "=", hashToken(token))
      .where("revokedAt", "is", null)
      .executeTakeFirst(),
  );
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
