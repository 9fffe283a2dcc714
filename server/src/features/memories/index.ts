import { comparable } from "@wiki/contract/fields";
import {
  addMemory,
  discardMemory,
  keepMemory,
  listMemories,
  type Memory,
  type MemoryState,
} from "@wiki/contract/memories";
import { proposeMemoryTool } from "@wiki/contract/tools/memories";
import { sql } from "kysely";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { newId } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { runOperation } from "../runs/join.ts";

const COLUMNS = ["id", "text", "kind", "state", "sourceRunId", "createdAt"] as const;

export const memories: Feature = {
  operations: [
    runOperation(proposeMemoryTool, async (tx, { text, kind }, run) => {
      const repeated = await findRepeated(tx, text);
      return (
        repeated ?? {
          id: await insertMemory(tx, { text, kind, state: "pending", sourceRunId: run.id }),
          state: "pending" as const,
        }
      );
    }),

    operation(listMemories, "owner", (tx, { state, cursor }) => {
      const query = tx.db.selectFrom("memories").select(COLUMNS).where("ownerId", "=", tx.userId);
      return newestFirst(state ? query.where("state", "=", state) : query, "memories.createdAt", cursor);
    }),

    operation(addMemory, "owner", async (tx, { text, kind }) => {
      const repeated = await findRepeated(tx, text);
      return decide(
        tx,
        repeated?.id ?? (await insertMemory(tx, { text, kind, state: "kept", sourceRunId: null })),
        "kept",
      );
    }),

    operation(keepMemory, "owner", (tx, { id }) => decide(tx, id, "kept")),
    operation(discardMemory, "owner", (tx, { id }) => decide(tx, id, "discarded")),
  ],
};

export function hashText(tx: Tx, text: string): string {
  return tx.hash("memory", comparable(text).replace(/\s+/g, " "));
}

async function findRepeated(tx: Tx, text: string): Promise<{ id: string; state: MemoryState } | undefined> {
  const query = sql<{
    id: string;
    state: MemoryState;
  }>`select * from find_repeated_memory(${hashText(tx, text)})`;
  return (await query.execute(tx.db)).rows[0];
}

async function insertMemory(tx: Tx, { text, ...memory }: Omit<Memory, "id" | "createdAt">): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto("memories")
    .values({
      ...memory,
      ownerId: tx.userId,
      id,
      text: tx.seal(text),
      textHash: hashText(tx, text),
      createdAt: tx.now,
    })
    .execute();
  tx.hint("memories");
  return id;
}

async function decide(tx: Tx, id: string, state: MemoryState): Promise<Memory> {
  const memory = await tx.db
    .updateTable("memories")
    .set({ state })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .returning(COLUMNS)
    .executeTakeFirst();
  tx.hint("memories");
  return found(memory, "memory");
}
