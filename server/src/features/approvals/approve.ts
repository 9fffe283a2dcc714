import { setTimeout } from "node:timers/promises";
import { type ActionOutcome, type Approval, approveAction, EmailPayload } from "@wiki/contract/approvals";
import type { Person } from "../../core/actor.ts";
import { SECOND } from "../../core/clock.ts";
import { AppError } from "../../core/errors.ts";
import { stagedOperation } from "../../core/operation.ts";
import type { Services } from "../../core/services.ts";
import { transact } from "../../core/transaction.ts";
import { DevMailbox } from "../../outside/dev-mailbox.ts";
import { NotSentError } from "../../outside/mailer.ts";
import { readApproval } from "./read.ts";
import { sealNote, updateRequest } from "./write.ts";

/** After this the reply says `sending`, and a live update brings the outcome. */
const PATIENCE = 5 * SECOND;

export const approveOperation = stagedOperation(
  approveAction,
  "owner",
  async ({ services, actor }, { id }) => {
    // The approval is spent and committed before the mail server hears of it, so nothing can send it twice.
    const toSend = await transact(services, actor, "writes", async (tx) => {
      const approval = await readApproval(tx, id);
      if (approval.state === "approved") return null;
      if (approval.state !== "pending") {
        const ending = approval.state === "denied" ? "was denied" : "has expired";
        throw new AppError("conflict", `This request ${ending}. The agent has to ask again.`);
      }
      const sends = approval.performer === "server";
      await updateRequest(tx, id, {
        state: "approved",
        decidedAt: tx.now,
        outcome: sends ? "sending" : null,
      });
      return sends ? approval : null;
    });
    if (toSend) {
      const sent = sendAndRecord(services, actor, toSend).catch((error) =>
        services.log.failure("outcome_not_recorded", error),
      );
      await Promise.race([sent, setTimeout(PATIENCE, undefined, { ref: false })]);
    }
    return transact(services, actor, "reads", (tx) => readApproval(tx, id));
  },
);

async function sendAndRecord(services: Services, owner: Person, approval: Approval): Promise<void> {
  const { outcome, detail } = await send(services, approval);
  await transact(services, owner, "writes", (tx) =>
    updateRequest(tx, approval.id, { outcome, detail: sealNote(tx, detail) }),
  );
}

async function send(
  { mailer }: Services,
  { payload }: Approval,
): Promise<{ outcome: ActionOutcome; detail?: string }> {
  try {
    await mailer.send(EmailPayload.parse(payload));
    return { outcome: mailer instanceof DevMailbox ? "mailbox" : "sent" };
  } catch (error) {
    return error instanceof NotSentError
      ? { outcome: "failed", detail: error.message }
      : { outcome: "unknown" };
  }
}
