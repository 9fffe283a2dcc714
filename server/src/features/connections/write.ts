import type { ConnectionTerms } from "@wiki/contract/connections";
import type { Agent } from "../../core/actor.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

/** A connection without a token of its own is an OAuth grant. */
export async function addConnection(
  tx: Tx,
  terms: ConnectionTerms,
  tokenHash: string | null,
): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto("connections")
    .values({
      ownerId: tx.userId,
      id,
      kind: tokenHash ? "token" : "oauth",
      label: tx.seal(terms.label),
      tokenHash,
      level: terms.level,
      folderIds: terms.folderIds,
      readsMemories: !terms.folderIds || terms.readsMemories,
      createdAt: tx.now,
    })
    .execute();
  tx.hint("connections");
  return id;
}

export async function endConnection(tx: Tx, id: string): Promise<void> {
  await tx.db
    .updateTable("connections")
    .set({ revokedAt: tx.now, tokenHash: null })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .where("revokedAt", "is", null)
    .execute();
  await tx.db
    .deleteFrom("oauthTokens")
    .where("ownerId", "=", tx.userId)
    .where("connectionId", "=", id)
    .execute();
  tx.hint("connections");
}

export async function noteBriefRead(tx: Tx<Agent>, briefVersion: number): Promise<void> {
  const changed = await tx.db
    .updateTable("connections")
    .set({ briefVersion })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", tx.actor.connectionId)
    .where("briefVersion", "is distinct from", briefVersion)
    .returning("id")
    .executeTakeFirst();
  if (changed) tx.hint("connections", changed.id);
}
