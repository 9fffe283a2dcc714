import { sql } from "kysely";
import { DAY, MINUTE, shifted } from "../../core/clock.ts";
import { encodeHint } from "../../core/hints.ts";
import { hashToken, newId } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import type { Db } from "../../storage/query-builder.ts";
import { newForwardName } from "../inbox/address.ts";

const LINK_LIFETIME = 10 * MINUTE;
const CODE_TRIES = 5;
const IDLE_SESSION_LIFETIME = 180 * DAY;

export function hashEmail({ database }: Services, email: string): string {
  return database.keyring.server.hash("email", email.normalize("NFC"));
}

function hashCode({ database }: Services, code: string): string {
  return database.keyring.server.hash("code", code);
}

export async function hasAccounts({ database }: Services): Promise<boolean> {
  return Boolean(
    await database.privilegedQuery((db) => db.selectFrom("users").select("id").limit(1).executeTakeFirst()),
  );
}

export function findAccount(
  services: Services,
  email: string,
): Promise<{ id: string; guest: boolean; passwordHash: string | null } | undefined> {
  return services.database.privilegedQuery((db) =>
    db
      .selectFrom("users")
      .select(["id", "guest", "passwordHash"])
      .where("emailHash", "=", hashEmail(services, email))
      .executeTakeFirst(),
  );
}

export async function storeLink(
  services: Services,
  { email, token, code, guest }: { email: string; token: string; code: string; guest: boolean },
): Promise<void> {
  await services.database.privilegedQuery((db) =>
    db
      .insertInto("signInLinks")
      .values({
        tokenHash: hashToken(token),
        emailHash: hashEmail(services, email),
        email: services.database.keyring.server.seal(email),
        codeHash: hashCode(services, code),
        guest,
        expiresAt: shifted(services.clock.now(), LINK_LIFETIME),
      })
      .execute(),
  );
}

/** Returns the id of the account that the link signs in to, making the account if it is new. */
export function spendLink(services: Services, token: string): Promise<string | null> {
  return services.database.privileged(({ db }) => redeem(services, db, hashToken(token)));
}

export async function spendPhoneLink({ database, clock }: Services, token: string): Promise<string | null> {
  const session = await database.privilegedQuery((db) =>
    db
      .updateTable("sessions")
      .set({ phoneLinkHash: null })
      .where("phoneLinkHash", "=", hashToken(token))
      .where("phoneLinkExpiresAt", ">", clock.now())
      .returning("ownerId")
      .executeTakeFirst(),
  );
  return session?.ownerId ?? null;
}

/** A try counts against every live code of the address, and is committed even when it is wrong. */
export function spendCode(services: Services, email: string, code: string): Promise<string | null> {
  return services.database.privileged(async ({ db }) => {
    const links = await db
      .updateTable("signInLinks")
      .set((eb) => ({ codeTries: eb("codeTries", "+", 1) }))
      .where("emailHash", "=", hashEmail(services, email))
      .where("codeTries", "<", CODE_TRIES)
      .returning(["tokenHash", "codeHash"])
      .execute();
    const link = links.find(({ codeHash }) => codeHash === hashCode(services, code));
    return link ? redeem(services, db, link.tokenHash) : null;
  });
}

async function redeem(services: Services, db: Db, tokenHash: string): Promise<string | null> {
  const now = services.clock.now();
  const link = await db
    .deleteFrom("signInLinks")
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", now)
    .returning(["email", "emailHash", "guest"])
    .executeTakeFirst();
  if (!link) return null;
  const { keyring } = services.database;
  const id = newId();
  const wrappedKey = keyring.makeWrappedKey(id);
  const key = keyring.unwrap(id, wrappedKey);
  const forward = newForwardName(services);
  const user = await db
    .insertInto("users")
    .values({
      id,
      wrappedKey,
      email: key.seal(link.email),
      forwardName: key.seal(forward.name),
      forwardHash: forward.hash,
      emailHash: link.emailHash,
      guest: link.guest,
      createdAt: now,
    })
    // A guest whom the server has since admitted becomes an owner.
    .onConflict((conflict) =>
      conflict.column("emailHash").doUpdateSet({ guest: sql`users.guest and excluded.guest` }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return user.id;
}

export function findSession(
  { database }: Services,
  userId: string,
  sessionId: string,
): Promise<{ guest: boolean } | undefined> {
  return database.privilegedQuery((db) =>
    db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.ownerId")
      .select("users.guest")
      .where("sessions.ownerId", "=", userId)
      .where("sessions.id", "=", sessionId)
      .executeTakeFirst(),
  );
}

export function touchSession(
  { database, clock }: Services,
  refreshToken: string,
): Promise<{ userId: string; sessionId: string } | undefined> {
  return database.privilegedQuery((db) =>
    db
      .updateTable("sessions")
      .set({ lastUsedAt: clock.now() })
      .where("refreshHash", "=", hashToken(refreshToken))
      .where("lastUsedAt", ">", shifted(clock.now(), -IDLE_SESSION_LIFETIME))
      .returning(["ownerId as userId", "id as sessionId"])
      .executeTakeFirst(),
  );
}

export function endSession({ database }: Services, refreshToken: string): Promise<void> {
  return database.privileged(async ({ db, notify }) => {
    const ended = await db
      .deleteFrom("sessions")
      .where("refreshHash", "=", hashToken(refreshToken))
      .returning("ownerId")
      .executeTakeFirst();
    if (ended) notify(encodeHint({ userId: ended.ownerId, topic: "account", id: null }));
  });
}

export function pruneSignIns({ database, clock }: Services): Promise<void> {
  return database.privileged(async ({ db }) => {
    const idleSince = shifted(clock.now(), -IDLE_SESSION_LIFETIME);
    await db.deleteFrom("signInLinks").where("expiresAt", "<", clock.now()).execute();
    await db.deleteFrom("sessions").where("lastUsedAt", "<", idleSince).execute();
  });
}
