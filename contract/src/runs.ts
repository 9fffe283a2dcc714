import * as z from "zod";
import { ById, Id, listOf, Nothing, Paged, Timestamp } from "./fields.ts";
import { Usage } from "./models.ts";
import { route } from "./route.ts";

export const RunStatus = z.enum(["queued", "running", "succeeded", "failed"]);
export type RunStatus = z.infer<typeof RunStatus>;

export const Run = z.object({
  id: Id,
  taskId: Id.nullable(),
  connectionId: Id.nullable(),
  /** The task's title, or else the connection's label, when the run began. */
  label: z.string(),
  status: RunStatus,
  startedAt: Timestamp,
  endedAt: Timestamp.nullable(),
  logDocumentId: Id.nullable(),
  summary: z.string().nullable(),
  error: z.string().nullable(),
  /** When the owner was told that no agent has claimed it. */
  unclaimedAt: Timestamp.nullable(),
  undoneAt: Timestamp.nullable(),
  /** A task's failed run can be retried once. */
  canRetry: z.boolean(),
  /** What the built-in runner's model used. */
  usage: Usage.nullable(),
});
export type Run = z.infer<typeof Run>;

export const getRun = route({
  method: "GET",
  path: "/api/runs/:id",
  summary: "One run.",
  input: ById,
  output: Run,
  staleOn: ["runs"],
});

export const listRuns = route({
  method: "GET",
  path: "/api/runs",
  summary: "Runs, newest first.",
  input: Paged.extend({ taskId: Id.optional(), connectionId: Id.optional(), status: RunStatus.optional() }),
  output: listOf(Run),
  staleOn: ["runs"],
});

export const deleteRun = route({
  method: "DELETE",
  path: "/api/runs/:id",
  summary: "Delete a run that has ended, with its receipt. Its log goes to Trash; what it wrote stays.",
  input: ById,
  output: Nothing,
});
