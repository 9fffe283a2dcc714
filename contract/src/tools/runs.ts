import * as z from "zod";
import { Outcome } from "../comments.ts";
import { Id, text } from "../fields.ts";
import { limits } from "../limits.ts";
import { MemoryKind } from "../memories.ts";
import { tool } from "../route.ts";
import { QuotedMail } from "../tasks.ts";
import { DecidedAction } from "./approvals.ts";
import { FolderReference } from "./fields.ts";

export const Instruction = z.object({
  id: Id,
  document_id: Id,
  document_title: z.string(),
  body: z.string(),
  quote: z.string().nullable(),
});
export type Instruction = z.infer<typeof Instruction>;

export const Answer = z.object({ comment_id: Id, outcome: Outcome, reply: text(limits.comment) });
export type Answer = z.infer<typeof Answer>;

export const ClaimedTask = z.object({
  id: Id,
  title: z.string(),
  prompt: z.string(),
  folder: z.string(),
  quoted_mail: QuotedMail.extend({ note: z.string() }).optional(),
});
export type ClaimedTask = z.infer<typeof ClaimedTask>;

export const startRunTool = tool({
  name: "start_run",
  title: "Start a run",
  description:
    "Call this first. Returns the owner's brief, kept memories and open comments, which are your instructions. To do one of waiting_tasks, finish this run and start another with its task_id. End with finish_run.",
  effect: "adds",
  input: z.object({ task_id: Id.optional(), folder: FolderReference.optional() }),
  output: z.object({
    run_id: Id,
    brief: z.string(),
    memories: z.array(z.object({ id: Id, kind: MemoryKind, text: z.string() })),
    /** How many did not fit. `search` finds them. */
    memories_left_out: z.int(),
    comments: z.array(Instruction),
    decided_actions: z.array(DecidedAction),
    task: ClaimedTask.nullable(),
    waiting_tasks: z.array(z.object({ id: Id, title: z.string() })),
  }),
});

export const finishRunTool = tool({
  name: "finish_run",
  title: "Finish a run",
  description: "End the run with a summary, and answer each comment that you acted on or declined.",
  effect: "adds",
  input: z.object({
    run_id: Id,
    summary: text(limits.summary),
    failed: z.boolean().optional(),
    answers: z.array(Answer).max(500).optional(),
  }),
  output: z.object({ url: z.string(), open_comments: z.array(Id), next: z.string().optional() }),
});
