import type { Approval } from "@wiki/contract/approvals";
import { claimActionTool, reportActionTool, requestActionTool } from "@wiki/contract/tools/approvals";
import { AppError } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { runOperation } from "../runs/join.ts";
import { readApproval } from "./read.ts";
import { requestAction } from "./request.ts";
import { sealNote, updateRequest } from "./write.ts";

export const approvalTools: Operation[] = [
  runOperation(requestActionTool, requestAction),

  operation(claimActionTool, "writingAgent", async (tx, { id }) => {
    const approval = await readApproval(tx, id);
    const refusal = whyNotClaimable(approval);
    if (refusal) throw new AppError("conflict", refusal);
    await updateRequest(tx, id, { outcome: "claimed", told: true });
    return { id, action: approval.action, payload: approval.payload };
  }),

  operation(reportActionTool, "writingAgent", async (tx, { id, succeeded, detail }) => {
    const approval = await readApproval(tx, id);
    const outcome = succeeded ? ("succeeded" as const) : ("failed" as const);
    if (approval.performer === "server") throw new AppError("conflict", SERVER_SENDS);
    if (approval.outcome === "claimed")
      await updateRequest(tx, id, { outcome, detail: sealNote(tx, detail) });
    else if (approval.outcome === null)
      throw new AppError("conflict", "Claim it with claim_action before you act and report.");
    else if (approval.outcome !== outcome)
      throw new AppError("conflict", `It is already reported as ${approval.outcome}.`);
    return { id, outcome };
  }),
];

const SERVER_SENDS =
  "The server sends an approved e-mail itself. Do not send it; start_run tells you how it went.";

function whyNotClaimable({ state, performer, outcome, reason }: Approval): string | null {
  if (state === "pending")
    return "The owner has not decided yet. Do not act; a later start_run lists the decision.";
  if (state === "denied")
    return `The owner denied it, so do not act.${reason ? ` Their reason: ${reason}` : ""}`;
  if (state === "expired")
    return "It has expired, so do not act. Ask again with request_action if it is still needed.";
  if (performer === "server") return SERVER_SENDS;
  return (
    outcome && "It was already claimed, and an approval is used once. To try again, ask with request_action."
  );
}
