import { cutTo } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import type { InputOf, Route } from "@wiki/contract/route";
import { requestActionTool } from "@wiki/contract/tools/approvals";
import { suggestBriefChangeTool } from "@wiki/contract/tools/brief";
import { appendToDocumentTool, createDocumentTool, editDocumentTool } from "@wiki/contract/tools/documents";
import { proposeMemoryTool } from "@wiki/contract/tools/memories";
import { finishRunTool } from "@wiki/contract/tools/runs";
import { sql } from "kysely";
import type { Agent } from "../../core/actor.ts";
import { AppError } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import { findByTitle } from "../documents/read.ts";
import { joinRun } from "../runs/join.ts";
import type { AgentTools } from "./agent-tools.ts";
import type { BegunRun } from "./begin.ts";
import type { RunResult } from "./model-runner.ts";

/** Writes a whole result, or nothing. Edits are replayed on the pages as they are now. */
export async function applyResult(
  tx: Tx<Agent>,
  tools: AgentTools,
  run: BegunRun,
  result: RunResult,
): Promise<void> {
  const { run_id } = run.given;
  const folderId = (await joinRun(tx, run_id))?.folderId ?? null;

  for (const edit of result.edits) {
    const editing =
      "find" in edit
        ? tools.within(tx, editDocumentTool, { ...edit, run_id })
        : tools.within(tx, appendToDocumentTool, { ...edit, run_id });
    await editing.catch((error) => {
      if (!(error instanceof AppError) || !["invalid", "not_found"].includes(error.code)) throw error;
      throw new AppError(
        "conflict",
        "A page changed during the run, and the model's edit no longer fits it.",
      );
    });
  }
  for (const { title, text } of result.documents) {
    await tools.within(tx, createDocumentTool, {
      title: await datedTitle(tx, title, folderId, run.localTime),
      text,
      run_id,
    });
  }

  // A proposal that is refused, say because the brief is full, is no reason to lose the work.
  const notes = [result.summary];
  const propose = async <R extends Route>(route: R, input: InputOf<R>): Promise<void> => {
    await sql`savepoint proposal`.execute(tx.db);
    await tools.within(tx, route, input).catch(async (error) => {
      if (!(error instanceof AppError)) throw error;
      await sql`rollback to savepoint proposal`.execute(tx.db);
      notes.push(`One proposal was left out: ${error.message}`);
    });
  };
  for (const memory of result.memories) await propose(proposeMemoryTool, { ...memory, run_id });
  for (const suggestion of result.suggestions)
    await propose(suggestBriefChangeTool, { ...suggestion, run_id });
  for (const request of result.outbound) await propose(requestActionTool, { ...request, run_id });

  const summary = cutTo(notes.join("\n\n").toWellFormed(), limits.summary);
  await tools.within(tx, finishRunTool, { run_id, summary, answers: result.answers });
}

/** The title with the date. A second page that day gets the time too, and a third that minute a number. */
async function datedTitle(
  tx: Tx,
  title: string,
  folderId: string | null,
  localTime: string,
): Promise<string> {
  for (let tries = 0; ; tries += 1) {
    const suffix = ` · ${[localTime.slice(0, 10), localTime][tries] ?? `${localTime} (${tries})`}`;
    const dated = cutTo(title, limits.title, suffix);
    if (!(await findByTitle(tx, dated, folderId))) return dated;
  }
}
