import { briefText } from "@wiki/contract/brief-text";
import { finishRunTool, startRunTool } from "@wiki/contract/tools/runs";
import type { Agent } from "../../core/actor.ts";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { currentBrief } from "../brief/current.ts";
import { answerComments, commentsLeftOpen, openInstructions } from "../comments/instructions.ts";
import { documentUrl } from "../documents/read.ts";
import { FolderTree } from "../folders/tree.ts";
import { memoriesForRun } from "../memories/for-run.ts";
import { closeRun } from "./close.ts";
import { joinRun } from "./join.ts";
import { openRun } from "./open.ts";

export const runTools: Operation[] = [
  operation(startRunTool, "agent", async (tx, { folder }) => {
    const folderId = folder ? (await FolderTree.load(tx)).find(folder) : null;
    await closeImplicitRuns(tx);
    const brief = await currentBrief(tx);
    const memories = await memoriesForRun(tx);
    const comments = await openInstructions(tx, folderId);
    const run = await openRun(tx, {
      folderId,
      implicit: false,
      briefVersion: brief.version,
      memoryIds: memories.map(({ id }) => id),
      commentIds: comments.map(({ id }) => id),
    });
    return { run_id: run.id, brief: briefText(brief), memories, comments };
  }),

  operation(finishRunTool, "agent", async (tx, { run_id: id, summary, failed = false, answers = [] }) => {
    await joinRun(tx, id);
    if (answers.length > 0 && tx.actor.level === "read") {
      throw new AppError(
        "forbidden",
        "This connection is read-only, so it cannot answer comments. Leave out answers.",
      );
    }
    const run = await tx.db
      .selectFrom("runs")
      .select(["id", "commentIds", "startedAt"])
      .where("ownerId", "=", tx.userId)
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    if (!failed) await answerComments(tx, run, answers);
    const logId = await closeRun(tx, id, { summary, failed });
    return { url: documentUrl(tx, logId), open_comments: await commentsLeftOpen(tx, run) };
  }),
];

async function closeImplicitRuns(tx: Tx<Agent>): Promise<void> {
  const open = await tx.db
    .selectFrom("runs")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where("connectionId", "=", tx.actor.connectionId)
    .where("status", "=", "running")
    .where("implicit", "=", true)
    .execute();
  for (const { id } of open)
    await closeRun(tx, id, { summary: "The agent wrote without starting a run.", failed: false });
}
