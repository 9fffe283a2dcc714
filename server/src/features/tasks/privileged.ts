import type { DoneBy } from "@wiki/contract/tasks";
import { sql } from "kysely";
import { MINUTE, shifted } from "../../core/clock.ts";
import type { JobData } from "../../core/jobs.ts";
import type { Services } from "../../core/services.ts";

const JOB_LOST_AFTER = MINUTE;
const UNCLAIMED_AFTER = 60 * MINUTE;
/** The built-in runner reports several times a minute for as long as its server lives. */
const CUT_OFF_AFTER = 2 * MINUTE;
const SILENT_AFTER = 30 * MINUTE;

export interface QuietRun extends JobData {
  builtin: boolean;
  lastActiveAt: string;
}

export function dueTasks({ database, clock }: Services): Promise<JobData[]> {
  return database.privilegedQuery((db) =>
    db
      .selectFrom("tasks")
      .select(["ownerId", "id"])
      .where("nextRunAt", "<=", clock.now())
      .orderBy("nextRunAt")
      .execute(),
  );
}

/** Queued runs that nobody has begun in good time, and that the owner has not been told of. */
export function overdueRuns({ database, clock }: Services, doneBy: DoneBy): Promise<JobData[]> {
  const before = shifted(clock.now(), -(doneBy === "builtin" ? JOB_LOST_AFTER : UNCLAIMED_AFTER));
  return database.privilegedQuery((db) =>
    db
      .selectFrom("runs")
      .innerJoin("tasks", (join) =>
        join.onRef("tasks.ownerId", "=", "runs.ownerId").onRef("tasks.id", "=", "runs.taskId"),
      )
      .select(["runs.ownerId", "runs.id"])
      .where("runs.status", "=", sql.lit("queued"))
      .where("tasks.doneBy", "=", doneBy)
      .where("runs.lastActiveAt", "<=", before)
      .$if(doneBy === "agent", (runs) => runs.where("runs.unclaimedAt", "is", null))
      .execute(),
  );
}

export function quietRuns({ database, clock }: Services): Promise<QuietRun[]> {
  const builtin = sql<boolean>`exists (select from connections
    where connections.owner_id = runs.owner_id and connections.id = runs.connection_id and kind = 'builtin')`;
  const ago = (milliseconds: number): string => shifted(clock.now(), -milliseconds);
  return database.privilegedQuery((db) =>
    db
      .selectFrom("runs")
      .select(["ownerId", "id", "lastActiveAt", builtin.as("builtin")])
      .where("status", "=", sql.lit("running"))
      .where("lastActiveAt", "<=", ago(CUT_OFF_AFTER))
      .where((eb) => eb.or([builtin, eb("lastActiveAt", "<=", ago(SILENT_AFTER))]))
      .execute(),
  );
}
