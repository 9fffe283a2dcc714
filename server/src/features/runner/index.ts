import type { Usage } from "@wiki/contract/models";
import type { Agent } from "../../core/actor.ts";
import { DAY, SECOND } from "../../core/clock.ts";
import { AppError, toAppError } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import type { JobData } from "../../core/jobs.ts";
import type { Operation } from "../../core/operation.ts";
import { countAgainst, type RateLimit } from "../../core/rate-limit/privileged.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { closeRun } from "../runs/close.ts";
import { joinRun } from "../runs/join.ts";
import { readRun } from "../runs/read.ts";
import { RUN_WORKER } from "../tasks/queue.ts";
import { AgentTools } from "./agent-tools.ts";
import { applyResult } from "./apply.ts";
import { beginRun } from "./begin.ts";
import { gatherInput } from "./gather.ts";
import { localRunner } from "./local-runner.ts";
import type { ModelRunner } from "./model-runner.ts";
import { toolLoop } from "./tool-loop.ts";

const HEARTBEAT = 20 * SECOND;

/** An ordinary agent that lives in the server. It is handed the operations, among which are its tools. */
export function builtinRunner(operations: () => readonly Operation[]): Feature {
  return {
    operations: [],
    workers: [
      { name: RUN_WORKER, run: (services, job) => doRun(services, new AgentTools(operations()), job) },
    ],
  };
}

function operatorsModel({ settings }: Services): RateLimit {
  return {
    name: "operators-model",
    most: settings.models.runsADay,
    windowMs: DAY,
    of: "runs a day on this server's model",
  };
}

async function doRun(services: Services, tools: AgentTools, job: JobData): Promise<void> {
  const run = await beginRun(services, tools, job);
  if (!run) return;
  const write = <Result>(work: (tx: Tx<Agent>) => Promise<Result>): Promise<Result> =>
    transact(services, run.agent, "writes", work);
  const closed = new AbortController();
  const heartbeat = setInterval(() => {
    write((tx) => joinRun(tx, job.id)).catch((error) => {
      if (["not_found", "unauthenticated"].includes(toAppError(error).code)) closed.abort();
    });
  }, HEARTBEAT).unref();
  const noteUsage = (usage: Usage): Promise<void> =>
    write(async (tx) => {
      await tx.db
        .updateTable("runs")
        .set({ usage })
        .where("ownerId", "=", job.ownerId)
        .where("id", "=", job.id)
        .execute();
      tx.hint("runs", job.id);
    });
  const runner: ModelRunner = run.access
    ? toolLoop({
        access: run.access,
        webSearch: run.webSearch,
        caps: services.settings.models.caps,
        noteUsage,
      })
    : localRunner(services.publicUrl);

  try {
    if (run.access?.chosenBy === "operator")
      await countAgainst(services, operatorsModel(services), job.ownerId);
    const result = await runner.run(await gatherInput(services, tools, run, closed.signal));
    await write((tx) => applyResult(tx, tools, run, result));
  } catch (error) {
    if (closed.signal.aborted) return;
    const reason = toAppError(error);
    if (error instanceof AppError) services.log.event("run_failed", { id: job.id, code: reason.code });
    else services.log.failure("run_failed", error, { id: job.id });
    await write(async (tx) => {
      // The scan may have closed it already.
      if ((await readRun(tx, job.id)).status !== "running") return;
      await closeRun(tx, job.id, { failed: true, summary: `${reason.message} Nothing was changed.` });
    });
  } finally {
    clearInterval(heartbeat);
  }
}
