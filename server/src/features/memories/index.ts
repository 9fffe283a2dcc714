import {
  addMemory,
  deleteMemory,
  discardMemory,
  editMemory,
  getMemory,
  keepMemory,
  listMemories,
  listMemoryRuns,
  type Memory,
  type MemoryState,
  reviewMemories,
} from "@wiki/contract/memories";
import { sql } from "kysely";
import { AppError, found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { proposeOperation } from "./propose.ts";
import { findMemories, readMemory } from "./read.ts";
import { findRepeated, hashText, insertMemory, review } from "./write.ts";

export const memories: Feature = {
  operations: [
    proposeOperation,
    operation(listMemories, "owner", findMemories),
    operation(getMemory, "owner", (tx, { id }) => readMemory(tx, id)),

    operation(addMemory, "owner", async (tx, { text, kind }) => {
      const repeated = await findRepeated(tx, text);
      return decide(tx, repeated?.id ?? (await insertMemory(tx, { text, kind, state: "kept" })), "kept");
    }),

    operation(keepMemory, "owner", (tx, { id }) => decide(tx, id, "kept")),
    operation(discardMemory, "owner", (tx, { id }) => decide(tx, id, "discarded")),

    operation(reviewMemories, "owner", async (tx, { ids, state }) => {
      await review(tx, ids, state);
      return {};
    }),

    operation(editMemory, "owner", async (tx, { id, ...change }) => {
      const current = await readMemory(tx, id);
      const { text = current.text, kind = current.kind, pinned = current.pinned } = change;
      const repeated = await findRepeated(tx, text);
      if (repeated && repeated.id !== id)
        throw new AppError("conflict", `A ${repeated.state} memory already says this.`);
      await tx.db
        .updateTable("memories")
        .set({ text: tx.seal(text), textHash: hashText(tx, text), kind, pinned })
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id)
        .execute();
      tx.hint("memories");
      return { ...current, text, kind, pinned };
    }),

    operation(deleteMemory, "owner", async (tx, { id }) => {
      const query = tx.db.deleteFrom("memories").where("ownerId", "=", tx.userId).where("id", "=", id);
      found(await query.returning("id").executeTakeFirst(), "memory");
      tx.hint("memories");
      return {};
    }),

    operation(listMemoryRuns, "owner", async (tx, { id, cursor }) => {
      await readMemory(tx, id);
      const runs = tx.db
        .selectFrom("runs")
        .select(["id", "label", "startedAt"])
        .where("ownerId", "=", tx.userId);
      return newestFirst(runs.where(sql<boolean>`${id} = any(memory_ids)`), "runs.startedAt", cursor);
    }),
  ],
};

async function decide(tx: Tx, id: string, state: MemoryState): Promise<Memory> {
  await review(tx, [id], state);
  return readMemory(tx, id);
}
