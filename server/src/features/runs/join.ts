import { briefText } from "@wiki/contract/brief-text";
import type { OutputOf, ParsedInputOf, Route } from "@wiki/contract/route";
import { sql } from "kysely";
import type { Agent } from "../../core/actor.ts";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { currentBrief } from "../brief/current.ts";
import { confinedInput } from "./mail-confinement.ts";
import { type ActiveRun, openRun } from "./open.ts";

/** An agent's write. It joins a run, and outside one it opens a run and hands over the brief. */
export function runOperation<R extends Route>(
  route: R,
  write: (tx: Tx<Agent>, input: ParsedInputOf<R>, run: ActiveRun) => Promise<OutputOf<R>>,
  { afterFinishing = false } = {},
): Operation<R> {
  return operation(route, "writingAgent", async (tx, input) => {
    const { run_id: runId } = input as { run_id?: string };
    const joined = (afterFinishing && runId && (await finishedRun(tx, runId))) || (await joinRun(tx, runId));
    if (joined) return write(tx, joined.fromMail ? confinedInput(route, input, joined) : input, joined);
    const brief = await currentBrief(tx);
    const run = await openRun(tx, { folderId: null, implicit: true, briefVersion: brief.version });
    return Object.assign({ run_id: run.id, brief: briefText(brief) }, await write(tx, input, run));
  });
}

/** `finish_run` invites a suggestion, which then belongs to the run that just ended. */
function finishedRun(tx: Tx<Agent>, runId: string): Promise<ActiveRun | undefined> {
  return tx.db
    .selectFrom("runs")
    .select(["id", "connectionId", "taskId", "folderId", "fromMail"])
    .where("ownerId", "=", tx.userId)
    .where("connectionId", "=", tx.actor.connectionId)
    .where("id", "=", runId)
    .where("endedAt", "is not", null)
    .executeTakeFirst();
}

/** The named run, or else the connection's one open run. */
export async function joinRun(tx: Tx<Agent>, runId: string | undefined): Promise<ActiveRun | undefined> {
  const open = tx.db
    .updateTable("runs")
    .set({ lastActiveAt: tx.now })
    .where("ownerId", "=", tx.userId)
    .where("connectionId", "=", tx.actor.connectionId)
    .where("status", "=", sql.lit("running"))
    .returning(["id", "connectionId", "taskId", "folderId", "fromMail"]);
  const runs = await (runId ? open.where("id", "=", runId) : open).execute();
  if (runId && runs.length === 0) {
    throw new AppError(
      "not_found",
      "That run is not open for this connection. Call start_run to begin a new one.",
    );
  }
  if (runs.length > 1) {
    const ids = runs.map(({ id }) => id).join(", ");
    throw new AppError(
      "invalid",
      `This connection has several open runs (${ids}). Pass the run_id from your start_run.`,
    );
  }
  return runs[0];
}
