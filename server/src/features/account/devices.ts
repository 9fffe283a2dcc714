import { listDevices, revokeDevice } from "@wiki/contract/account";
import { found } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";

// In order: a user agent also names the browsers and systems that it descends from.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrom|CriOS/,
  Safari: /Safari/,
  "The app": /CFNetwork|okhttp/,
};
const SYSTEMS = {
  iOS: /iPhone|iPad|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

export const deviceOperations: Operation[] = [
  operation(listDevices, "person", async (tx) => {
    const sessions = await tx.db
      .selectFrom("sessions")
      .select(["id", "userAgent", "createdAt", "lastUsedAt"])
      .where("ownerId", "=", tx.userId)
      .orderBy("lastUsedAt", "desc")
      .execute();
    return wholeList(
      sessions.map(({ userAgent, ...session }) => ({
        ...session,
        name: nameOf(userAgent),
        isThisOne: session.id === tx.actor.sessionId,
      })),
    );
  }),

  operation(revokeDevice, "person", async (tx, { id }) => {
    const query = tx.db.deleteFrom("sessions").where("ownerId", "=", tx.userId).where("id", "=", id);
    found(await query.returning("id").executeTakeFirst(), "device");
    tx.hint("account");
    return {};
  }),
];

function nameOf(userAgent: string): string {
  const first = (patterns: Record<string, RegExp>): string | undefined =>
    Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0];
  return [first(BROWSERS) ?? "A program", first(SYSTEMS)].filter(Boolean).join(" on ");
}
