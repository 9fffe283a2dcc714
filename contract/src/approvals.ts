import * as z from "zod";
import {
  ById,
  countBytes,
  Email,
  Id,
  listOf,
  Nothing,
  name,
  Paged,
  requiredText,
  storableText,
  Timestamp,
  text,
} from "./fields.ts";
import { KB } from "./limits.ts";
import { route } from "./route.ts";

/** The one action that the server performs itself. */
export const SEND_EMAIL = "email.send";

export const approvalLimits = {
  payloadBytes: 64 * KB,
  depth: 8,
  values: 500,
  note: 2000,
  days: 7,
} as const;

/** Goes level by level, so that no nesting can overflow the stack. */
function isReadable(payload: object): boolean {
  let level: unknown[] = [payload];
  let count = 0;
  for (let depth = 0; level.length > 0; depth += 1) {
    if (depth > approvalLimits.depth || count > approvalLimits.values) return false;
    level = level.flatMap((value) => (value && typeof value === "object" ? Object.values(value) : []));
    count += level.length;
  }
  return true;
}

function isStorable(value: unknown): boolean {
  if (typeof value === "string") return storableText.safeParse(value).success;
  return !value || typeof value !== "object" || Object.entries(value).flat().every(isStorable);
}

export const Payload = z
  .record(z.string(), z.unknown())
  .refine(isReadable, {
    error: `The owner must be able to read it: use at most ${approvalLimits.values} values, ${approvalLimits.depth} levels deep.`,
    abort: true,
  })
  .refine(isStorable, "Remove the NUL or broken Unicode character.")
  .refine((payload) => countBytes(JSON.stringify(payload)) <= approvalLimits.payloadBytes, {
    error: `The payload is over the limit of ${approvalLimits.payloadBytes / KB} KB. Shorten it.`,
    params: { code: "too_large" },
  });
export type Payload = z.infer<typeof Payload>;

/** Strict, because a `cc` that the owner approved and the server dropped would mislead both sides. */
export const EmailPayload = z.strictObject({
  to: Email.regex(
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}.-]+$/u,
    "Give one plain address.",
  ),
  subject: name(300),
  text: requiredText(approvalLimits.payloadBytes),
});

export const ApprovalState = z.enum(["pending", "approved", "denied", "expired"]);
export type ApprovalState = z.infer<typeof ApprovalState>;

/** What became of an approved action. `mailbox`: the server has no mail server, so nothing left it. */
export const ActionOutcome = z.enum([
  "sending",
  "sent",
  "mailbox",
  "unknown",
  "claimed",
  "succeeded",
  "failed",
]);
export type ActionOutcome = z.infer<typeof ActionOutcome>;

export const Approval = z.object({
  id: Id,
  runId: Id.nullable(),
  /** The run's label, or the connection's once the run is deleted. */
  label: z.string().nullable(),
  action: z.string(),
  payload: z.record(z.string(), z.unknown()),
  /** `nobody`: the connection that asked is revoked, or has no tools of its own. */
  performer: z.enum(["server", "agent", "nobody"]),
  state: ApprovalState,
  /** Why the owner denied it. */
  reason: z.string().nullable(),
  outcome: ActionOutcome.nullable(),
  detail: z.string().nullable(),
  createdAt: Timestamp,
  decidedAt: Timestamp.nullable(),
  expiresAt: Timestamp,
});
export type Approval = z.infer<typeof Approval>;

export const listApprovals = route({
  method: "GET",
  path: "/api/approvals",
  summary: "Actions that agents asked for, newest first. `closed` is every state but pending.",
  input: Paged.extend({ state: z.enum([...ApprovalState.options, "closed"]).optional() }),
  output: listOf(Approval),
  staleOn: ["approvals", "connections"],
});

export const approveAction = route({
  method: "POST",
  path: "/api/approvals/:id/approve",
  summary: "Approve an action. An e-mail is sent at once; approving again sends nothing.",
  input: ById,
  output: Approval,
});

export const denyAction = route({
  method: "POST",
  path: "/api/approvals/:id/deny",
  summary: "Deny an action, or take back an approval that is not used yet. The agent gets the reason.",
  input: ById.extend({ reason: text(approvalLimits.note).optional() }),
  output: Approval,
});

export const deleteApproval = route({
  method: "DELETE",
  path: "/api/approvals/:id",
  summary: "Delete a request and its content. If it was not used yet, it never can be.",
  input: ById,
  output: Nothing,
});

const NoticeSetting = z.object({ enabled: z.boolean() });

export const getApprovalNotice = route({
  method: "GET",
  path: "/api/approval-notice",
  summary: "Whether the owner is e-mailed when approvals wait.",
  input: Nothing,
  output: NoticeSetting,
  staleOn: ["account"],
});

export const setApprovalNotice = route({
  method: "PUT",
  path: "/api/approval-notice",
  summary: "Switch the e-mail notice on or off. It has no content, and comes at most once an hour.",
  input: NoticeSetting,
  output: NoticeSetting,
});
