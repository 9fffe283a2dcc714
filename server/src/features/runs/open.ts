import type { Agent } from "../../core/actor.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { noteBriefRead } from "../connections/write.ts";

/** The run that a write belongs to. */
export interface ActiveRun {
  id: string;
  connectionId: string | null;
  taskId: string | null;
  folderId: string | null;
  fromMail: boolean;
}

interface Opening {
  folderId: string | null;
  implicit: boolean;
  briefVersion: number;
  memoryIds?: string[];
  commentIds?: string[];
}

export async function openRun(tx: Tx<Agent>, opening: Opening): Promise<ActiveRun> {
  const { connectionId } = tx.actor;
  const run = { id: newId(), connectionId, taskId: null, folderId: opening.folderId, fromMail: false };
  await tx.db
    .insertInto("runs")
    .values((eb) => ({
      ...opening,
      ...run,
      ownerId: tx.userId,
      // Copied as it is sealed: both rows are under the same owner's key.
      label: eb
        .selectFrom("connections")
        .select("label")
        .where("ownerId", "=", tx.userId)
        .where("id", "=", connectionId)
        .$castTo<never>(),
      status: "running",
      startedAt: tx.now,
      lastActiveAt: tx.now,
    }))
    .execute();
  await noteBriefRead(tx, opening.briefVersion);
  tx.hint("runs", run.id);
  return run;
}

/** Turns a task's queued run into this agent's running one. */
export async function beginQueuedRun(tx: Tx<Agent>, id: string, opening: Opening): Promise<ActiveRun> {
  await noteBriefRead(tx, opening.briefVersion);
  tx.hint("runs", id);
  const { connectionId } = tx.actor;
  return tx.db
    .updateTable("runs")
    .set({ ...opening, connectionId, status: "running", startedAt: tx.now, lastActiveAt: tx.now })
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .returning(["id", "connectionId", "taskId", "folderId", "fromMail"])
    .executeTakeFirstOrThrow();
}
