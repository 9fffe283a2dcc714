import { proposeMemoryTool } from "@wiki/contract/tools/memories";
import { sql } from "kysely";
import { found } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import { notifyOwner } from "../notifications/notify.ts";
import { runOperation } from "../runs/join.ts";
import { requireRoomForReview } from "../runs/review-room.ts";
import { keptMemories } from "./kept.ts";
import { findRepeated, insertMemory } from "./write.ts";

export const proposeOperation = runOperation(proposeMemoryTool, async (tx, { text, kind, replaces }, run) => {
  const repeated = await findRepeated(tx, text);
  // A connection that gets no memories must not learn what the owner has kept, and an id shows its age.
  if (repeated) return tx.actor.readsMemories ? repeated : { id: newId(), state: "pending" as const };
  if (replaces) {
    const kept = tx.actor.readsMemories ? (await keptMemories(tx)).byId.get(replaces) : undefined;
    found(kept, "memory", "Give the id of a memory from start_run, or leave out replaces.");
  }
  const { rows } = await sql<{ pending: number; fromConnection: number; fromRun: number }>`
    select * from count_pending_memories(${run.id}, ${tx.actor.connectionId})`.execute(tx.db);
  requireRoomForReview("memories", {
    inAll: rows[0]?.pending ?? 0,
    fromConnection: rows[0]?.fromConnection ?? 0,
  });
  const id = await insertMemory(tx, {
    text,
    kind,
    state: "pending",
    sourceRunId: run.id,
    replacesId: replaces,
  });
  if (rows[0]?.fromRun === 0) {
    await notifyOwner(tx, "memories_pending", {
      title: "Memories wait for you",
      body: "Keep or discard what your AI proposed.",
      data: { screen: "Memory", id },
    });
  }
  return { id, state: "pending" as const };
});
