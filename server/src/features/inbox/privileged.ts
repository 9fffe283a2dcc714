import { DAY, shifted } from "../../core/clock.ts";
import { hashToken } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import { forwardNameIn, hashForwardName } from "./address.ts";

export async function ownerOfAddress(services: Services, recipient: string): Promise<string | undefined> {
  const hash = hashForwardName(services, forwardNameIn(recipient) ?? "");
  const user = await services.database.privilegedQuery((db) =>
    db
      .selectFrom("users")
      .select("id")
      .where("forwardHash", "=", hash)
      .where("guest", "=", false)
      .executeTakeFirst(),
  );
  return user?.id;
}

export async function ownersWithWaitingMail({ database }: Services): Promise<string[]> {
  const rows = await database.privilegedQuery((db) =>
    db
      .selectFrom("inboundEmails")
      .select("ownerId")
      .distinct()
      .where("state", "=", "received")
      .where("isConfirmation", "=", false)
      .where("imported", "=", false)
      .execute(),
  );
  return rows.map(({ ownerId }) => ownerId);
}

/** Delivers unless the token was used before. A failed delivery frees it for the provider's retry. */
export async function oncePerToken(
  { database, clock }: Services,
  token: string,
  deliver: () => Promise<void>,
): Promise<boolean> {
  const tokenHash = hashToken(token);
  const fresh = await database.privileged(async ({ db }) => {
    await db.deleteFrom("spentWebhookTokens").where("expiresAt", "<", clock.now()).execute();
    return db
      .insertInto("spentWebhookTokens")
      .values({ tokenHash, expiresAt: shifted(clock.now(), DAY) })
      .onConflict((conflict) => conflict.doNothing())
      .returning("tokenHash")
      .executeTakeFirst();
  });
  if (!fresh) return false;
  try {
    await deliver();
    return true;
  } catch (error) {
    await database.privilegedQuery((db) =>
      db.deleteFrom("spentWebhookTokens").where("tokenHash", "=", tokenHash).execute(),
    );
    throw error;
  }
}
