import type { SignedIn } from "@wiki/contract/auth";
import { type Credential, onBehalfOf, type Person } from "../../core/actor.ts";
import { AppError } from "../../core/errors.ts";
import { hashToken, newId, newToken } from "../../core/ids.ts";
import type { Origin } from "../../core/operation.ts";
import type { Services } from "../../core/services.ts";
import { transact } from "../../core/transaction.ts";
import { readUser } from "../account/user.ts";
import { signAccessToken, verifyAccessToken } from "./access-tokens.ts";
import { findSession, touchSession } from "./privileged.ts";

export async function openSession(services: Services, userId: string, origin: Origin): Promise<SignedIn> {
  const refreshToken = newToken("wwr");
  const sessionId = newId();
  const user = await transact(services, onBehalfOf(userId), "writes", async (tx) => {
    await tx.db
      .insertInto("sessions")
      .values({
        ownerId: userId,
        id: sessionId,
        refreshHash: hashToken(refreshToken),
        userAgent: tx.seal(origin.userAgent.slice(0, 400)),
        createdAt: tx.now,
        lastUsedAt: tx.now,
      })
      .execute();
    tx.hint("account");
    return readUser(tx);
  });
  return { accessToken: await signAccessToken(services, { userId, sessionId }), refreshToken, user };
}

/** The refresh token does not rotate, so a lost reply or a second tab can never sign a device out. */
export async function resumeSession(services: Services, refreshToken: string): Promise<SignedIn> {
  const session = await touchSession(services, refreshToken);
  if (!session) throw new AppError("session_ended", "This device was signed out. Sign in again.");
  const user = await transact(services, onBehalfOf(session.userId), "reads", readUser);
  return { accessToken: await signAccessToken(services, session), refreshToken, user };
}

/** Checks the session too, so that revoking a device takes effect before its token expires. */
export async function authenticatePerson(
  services: Services,
  token: string,
): Promise<Credential<Person> | null> {
  const claims = await verifyAccessToken(services, token);
  const actor = claims && (await stillSignedIn(services, claims.userId, claims.sessionId));
  return actor && { actor, checkAgainAt: claims.expiresAt };
}

export async function stillSignedIn(
  services: Services,
  userId: string,
  sessionId: string,
): Promise<Person | null> {
  const session = await findSession(services, userId, sessionId);
  return session ? { kind: "person", userId, sessionId, guest: session.guest } : null;
}
