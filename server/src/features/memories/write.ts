import { comparable } from "@wiki/contract/fields";
import type { MemoryKind, MemoryState } from "@wiki/contract/memories";
import { sql } from "kysely";
import { notFound } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

export function hashText(tx: Tx, text: string): string {
  return tx.hash(
    "memory",
    comparable(text)
      .replace(/\s+/g, " ")
      .replace(/[.!。]$/, ""),
  );
}

export async function findRepeated(
  tx: Tx,
  text: string,
): Promise<{ id: string; state: MemoryState } | undefined> {
  const query = sql<{
    id: string;
    state: MemoryState;
  }>`select * from find_repeated_memory(${hashText(tx, text)})`;
  return (await query.execute(tx.db)).rows[0];
}

export async function insertMemory(
  tx: Tx,
  {
    text,
    ...memory
  }: { text: string; kind: MemoryKind; state: MemoryState; sourceRunId?: string; replacesId?: string },
): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto("memories")
    .values({
      ...memory,
      ownerId: tx.userId,
      id,
      text: tx.seal(text),
      textHash: hashText(tx, text),
      proposed: memory.state === "pending",
      createdAt: tx.now,
    })
    .execute();
  tx.hint("memories");
  return id;
}

/** Keeping a replacement discards the memory that it replaces, and undoing that brings it back. */
export async function review(tx: Tx, ids: readonly string[], state: MemoryState): Promise<void> {
  const own = sql`owner_id = ${tx.userId}`;
  // What was discarded before is not this decision's doing, so Undo must not bring it back.
  if (state === "kept") {
    await sql`update memories set replaces_id = null where ${own} and id = any(${ids}) and state != 'kept'
      and replaces_id in (select id from memories where ${own} and state = 'discarded')`.execute(tx.db);
  }
  if (state !== "discarded") {
    const [before, from, to] =
      state === "kept" ? ["pending", "kept", "discarded"] : ["kept", "discarded", "kept"];
    await sql`update memories set state = ${to} where ${own} and state = ${from}
      and id in (select replaces_id from memories where ${own} and id = any(${ids}) and state = ${before})`.execute(
      tx.db,
    );
  }
  const { numAffectedRows } =
    await sql`update memories set state = ${state} where ${own} and id = any(${ids})`.execute(tx.db);
  if (Number(numAffectedRows) < new Set(ids).size) throw notFound("memory");
  tx.hint("memories");
}
