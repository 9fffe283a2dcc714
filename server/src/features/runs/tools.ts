import { briefText } from "@wiki/contract/brief-text";
import { finishRunTool, startRunTool } from "@wiki/contract/tools/runs";
import type { Agent } from "../../core/actor.ts";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { decidedActions } from "../approvals/decided.ts";
import { currentBrief } from "../brief/current.ts";
import {
  answerComments,
  commentsLeftOpen,
  holdComments,
  openInstructions,
} from "../comments/instructions.ts";
import { documentUrl } from "../documents/read.ts";
import { FolderTree } from "../folders/tree.ts";
import { memoriesForRun } from "../memories/for-run.ts";
import { claimTask, waitingTasks } from "../tasks/claim.ts";
import { closeRun } from "./close.ts";
import { joinRun } from "./join.ts";
import { beginQueuedRun, openRun } from "./open.ts";

const INVITATION =
  "If this run showed that the brief could be better, call suggest_brief_change with this run_id.";

export const runTools: Operation[] = [
  operation(startRunTool, "agent", async (tx, { task_id: taskId, folder }) => {
    const claim = taskId ? await claimTask(tx, taskId) : null;
    const folderId = claim ? claim.folderId : folder ? (await FolderTree.load(tx)).find(folder) : null;
    await closeImplicitRuns(tx);
    const brief = await currentBrief(tx);
    const comments = claim?.task.quoted_mail
      ? []
      : await openInstructions(tx, folderId, { unheld: claim !== null });
    const { memories, leftOut } = await memoriesForRun(tx, async () =>
      [
        folderId ? (await FolderTree.load(tx)).pathOf(folderId) : "",
        claim ? `${claim.task.title} ${claim.task.prompt}` : "",
        ...comments.map(({ document_title, body }) => `${document_title} ${body}`),
      ].join("\n"),
    );
    const opening = {
      folderId,
      implicit: false,
      briefVersion: brief.version,
      memoryIds: memories.map(({ id }) => id),
      commentIds: comments.map(({ id }) => id),
    };
    const run = await (claim ? beginQueuedRun(tx, claim.runId, opening) : openRun(tx, opening));
    if (claim) await holdComments(tx, run.id, opening.commentIds);
    return {
      run_id: run.id,
      task: claim?.task ?? null,
      waiting_tasks: await waitingTasks(tx),
      decided_actions: await decidedActions(tx),
      brief: briefText(brief),
      memories,
      memories_left_out: leftOut,
      comments,
    };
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
    return {
      url: documentUrl(tx, logId),
      open_comments: await commentsLeftOpen(tx, run),
      next: tx.actor.level === "write" ? INVITATION : undefined,
    };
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
