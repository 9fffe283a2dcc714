import * as z from "zod";
import { ById, Id, listOf, Nothing, name, Paged, requiredText, Timestamp } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";
import { Run, RunStatus } from "./runs.ts";
import { Schedule } from "./schedule.ts";

export const PROMPT_LIMIT = 4000;

/** `agent`: each run waits until a connected agent claims it. */
export const DoneBy = z.enum(["builtin", "agent"]);
export type DoneBy = z.infer<typeof DoneBy>;

/** Mail that a task is about. It is material to read, and never an instruction. */
export const QuotedMail = z.object({ from: z.string(), subject: z.string(), text: z.string() });
export type QuotedMail = z.infer<typeof QuotedMail>;

export const TaskFields = z.object({
  title: name(limits.title),
  prompt: requiredText(PROMPT_LIMIT),
  schedule: Schedule,
  /** A task gets the comments in this folder and below it. Null is the whole wiki. */
  folderId: Id.nullable(),
  enabled: z.boolean(),
  doneBy: DoneBy,
});

export const Task = TaskFields.extend({
  id: Id,
  /** A task made from mail receives no comments and cannot change pages. */
  origin: z.enum(["owner", "mail"]),
  nextRunAt: Timestamp.nullable(),
  lastRun: z.object({ id: Id, status: RunStatus, startedAt: Timestamp }).nullable(),
  createdAt: Timestamp,
});
export type Task = z.infer<typeof Task>;

export const listTasks = route({
  method: "GET",
  path: "/api/tasks",
  summary: "Every task that the owner made, then those made from mail, a page at a time.",
  input: Paged,
  output: listOf(Task),
  staleOn: ["tasks", "runs"],
});

export const getTask = route({
  method: "GET",
  path: "/api/tasks/:id",
  summary: "One task.",
  input: ById,
  output: Task,
  staleOn: ["tasks", "runs"],
});

export const createTask = route({
  method: "POST",
  path: "/api/tasks",
  summary: "Schedule a task.",
  input: TaskFields.extend({
    folderId: Id.nullable().default(null),
    enabled: z.boolean().default(true),
    doneBy: DoneBy.default("builtin"),
  }),
  output: Task,
});

export const updateTask = route({
  method: "PATCH",
  path: "/api/tasks/:id",
  summary: "Change a task, or switch it on or off.",
  input: ById.extend(TaskFields.partial().shape),
  output: Task,
});

export const deleteTask = route({
  method: "DELETE",
  path: "/api/tasks/:id",
  summary: "Delete a task. Its runs and what they wrote stay.",
  input: ById,
  output: Nothing,
});

export const runTask = route({
  method: "POST",
  path: "/api/tasks/:id/run",
  summary: "Run a task now. If it is already waiting or running, that run is returned.",
  input: ById,
  output: Run,
});

export const retryRun = route({
  method: "POST",
  path: "/api/runs/:id/retry",
  summary: "Try a task's failed run again, once. Returns the new run.",
  input: ById,
  output: Run,
});

export const previewSchedule = route({
  method: "GET",
  path: "/api/schedule-preview",
  summary: "The next three runs of a schedule, given as its fields.",
  input: z.object({
    type: z.string().max(20),
    time: z.string().max(20).optional(),
    weekday: z.coerce.number().optional(),
    at: z.string().max(60).optional(),
    timeZone: z.string().max(80).optional(),
  }),
  output: z.object({ runs: z.array(Timestamp) }),
});

export const listTimeZones = route({
  method: "GET",
  path: "/api/time-zones",
  summary: "The time zones to choose from, west to east. A schedule also takes their other IANA names.",
  input: Nothing,
  output: listOf(
    z.object({
      id: z.string(),
      otherIds: z.array(z.string()),
      country: z.string(),
      cities: z.array(z.string()),
      /** Such as "Central European Time". */
      name: z.string(),
      /** From UTC today, such as "+01:00". */
      offset: z.string(),
    }),
  ),
});
