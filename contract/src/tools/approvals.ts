import * as z from "zod";
import { ActionOutcome, ApprovalState, approvalLimits, Payload } from "../approvals.ts";
import { ById, Id, name, text } from "../fields.ts";
import { limits } from "../limits.ts";
import { tool } from "../route.ts";
import { InRun, OpenedRun } from "./fields.ts";

export const ActionRequest = z.object({ action: name(limits.label), payload: Payload });
export type ActionRequest = z.infer<typeof ActionRequest>;

export const DecidedAction = z.object({
  id: Id,
  action: z.string(),
  state: ApprovalState,
  reason: z.string().nullable(),
  outcome: ActionOutcome.nullable(),
  detail: z.string().nullable(),
});
export type DecidedAction = z.infer<typeof DecidedAction>;

export const requestActionTool = tool({
  name: "request_action",
  title: "Ask to act outside",
  description:
    "Ask the owner before you send or post anything. Put the destination and exact content in payload. email.send takes {to, subject, text}; the server sends it once approved. A later start_run lists decisions.",
  effect: "adds",
  input: z.object({ ...ActionRequest.shape, ...InRun.shape }),
  output: OpenedRun.extend({ id: Id, state: ApprovalState }),
});

export const claimActionTool = tool({
  name: "claim_action",
  title: "Claim an approval",
  description:
    "Get an approved action's payload, once. Do exactly that with your own tools, then report_action.",
  effect: "adds",
  input: ById,
  output: z.object({ id: Id, action: z.string(), payload: z.record(z.string(), z.unknown()) }),
});

export const reportActionTool = tool({
  name: "report_action",
  title: "Report an action",
  description: "Say how a claimed action went.",
  effect: "adds",
  input: ById.extend({ succeeded: z.boolean(), detail: text(approvalLimits.note).optional() }),
  output: z.object({ id: Id, outcome: ActionOutcome }),
});
