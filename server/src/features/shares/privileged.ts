import type { Services } from "../../core/services.ts";

export async function isRecipient({ database }: Services, emailHash: string): Promise<boolean> {
  const share = await database.privilegedQuery((db) =>
    db.selectFrom("shares").select("id").where("emailHash", "=", emailHash).limit(1).executeTakeFirst(),
  );
  return share !== undefined;
}
