import { DAY, shifted } from "../../core/clock.ts";
import type { Services } from "../../core/services.ts";

export const INVITATION_DAYS = 14;

export function storeInvitation({ database, clock }: Services, emailHash: string): Promise<void> {
  const expiresAt = shifted(clock.now(), INVITATION_DAYS * DAY);
  return database.privileged(async ({ db }) => {
    await db
      .deleteFrom("invitations")
      .where((eb) => eb.or([eb("emailHash", "=", emailHash), eb("expiresAt", "<", clock.now())]))
      .execute();
    await db.insertInto("invitations").values({ emailHash, expiresAt }).execute();
  });
}

export async function isInvited({ database, clock }: Services, emailHash: string): Promise<boolean> {
  const invitation = await database.privilegedQuery((db) =>
    db
      .selectFrom("invitations")
      .select("emailHash")
      .where("emailHash", "=", emailHash)
      .where("expiresAt", ">", clock.now())
      .executeTakeFirst(),
  );
  return Boolean(invitation);
}
