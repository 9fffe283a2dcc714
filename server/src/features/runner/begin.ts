import type { OutputOf } from "@wiki/contract/route";
import { type ClaimedTask, startRunTool } from "@wiki/contract/tools/runs";
import { type Agent, onBehalfOf } from "../../core/actor.ts";
import type { JobData } from "../../core/jobs.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { type ModelChoice, modelChoice } from "../models/choice.ts";
import { localTime } from "../tasks/next-run.ts";
import type { AgentTools } from "./agent-tools.ts";

export interface BegunRun extends ModelChoice {
  agent: Agent;
  given: OutputOf<typeof startRunTool>;
  task: ClaimedTask;
  localTime: string;
  readsWiki: boolean;
}

/** Claims a queued run. Returns null if it was cancelled, or if another job or an agent came first. */
export async function beginRun(
  services: Services,
  tools: AgentTools,
  { ownerId, id }: JobData,
): Promise<BegunRun | null> {
  const prepared = await transact(services, onBehalfOf(ownerId), "writes", async (tx) => {
    const task = await taskWaitingWith(tx, id);
    if (!task) return null;
    await ensureConnection(tx, task.id);
    return { task, choice: await modelChoice(tx) };
  });
  if (!prepared) return null;
  const { task, choice } = prepared;
  const readsWiki = !(task.origin === "mail" && choice.webSearch);
  const agent: Agent = {
    kind: "agent",
    userId: ownerId,
    connectionId: task.id,
    level: "write",
    folderIds: null,
    readsMemories: readsWiki,
  };
  return transact(services, agent, "writes", async (tx) => {
    const waiting = await taskWaitingWith(tx, id);
    if (!waiting) return null;
    const given = await tools.within(tx, startRunTool, { task_id: task.id });
    const time = localTime(tx.now, waiting.schedule.timeZone);
    return given.task && { ...choice, agent, given, task: given.task, localTime: time, readsWiki };
  });
}

function taskWaitingWith(
  tx: Tx,
  runId: string,
): Promise<{ id: string; origin: string; schedule: { timeZone: string } } | undefined> {
  const queued = tx.db
    .selectFrom("runs")
    .select("taskId")
    .where("ownerId", "=", tx.userId)
    .where("id", "=", runId)
    .where("status", "=", "queued");
  return tx.db
    .selectFrom("tasks")
    .select(["id", "origin", "schedule"])
    .where("ownerId", "=", tx.userId)
    .where("id", "=", queued)
    .where("doneBy", "=", "builtin")
    .executeTakeFirst();
}

/** Each task has its own connection, under the task's id, so that every read belongs to one open run. */
async function ensureConnection(tx: Tx, id: string): Promise<void> {
  await tx.db
    .insertInto("connections")
    .values({
      ownerId: tx.userId,
      id,
      kind: "builtin",
      label: tx.seal("Built-in runner"),
      level: "write",
      readsMemories: true,
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
