import { makePhoneLink, withdrawPhoneLink } from "@wiki/contract/auth";
import type { Person } from "../../core/actor.ts";
import { MINUTE, shifted } from "../../core/clock.ts";
import { hashToken, newToken } from "../../core/ids.ts";
import { type Operation, operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { signInUrl } from "./links.ts";

// Short, because anyone who can see the screen can use it.
const LIFETIME = 2 * MINUTE;

export const phoneLinkOperations: Operation[] = [
  operation(makePhoneLink, "person", async (tx) => {
    const token = newToken("wwp");
    const expiresAt = shifted(tx.now, LIFETIME);
    await keep(tx, hashToken(token), expiresAt);
    return { url: signInUrl(tx.services, token), seconds: LIFETIME / 1000 };
  }),

  operation(withdrawPhoneLink, "person", async (tx) => {
    await keep(tx, null, null);
    return {};
  }),
];

async function keep(
  tx: Tx<Person>,
  phoneLinkHash: string | null,
  phoneLinkExpiresAt: string | null,
): Promise<void> {
  await tx.db
    .updateTable("sessions")
    .set({ phoneLinkHash, phoneLinkExpiresAt })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", tx.actor.sessionId)
    .execute();
}
