import { type Approval, SEND_EMAIL } from "@wiki/contract/approvals";
import type { Tint } from "../../ui/Notice.tsx";
import { formatMoment } from "../../ui/time.ts";
import { revealAsText } from "./reveal.ts";

export function titleOf({ action }: Pick<Approval, "action">): string {
  return action === SEND_EMAIL ? "Send an e-mail" : revealAsText(action);
}

export function consequenceOf({ performer, expiresAt }: Approval, usesMailbox: boolean): string {
  const effect = {
    server: usesMailbox
      ? "No mail server is set up, so nothing leaves: approving puts it in the dev mailbox, a test page whose address the server prints at start."
      : "Approving sends exactly this, at once. It cannot be taken back.",
    agent: "Approving lets the agent do this once, with its own tools.",
    nobody: "Whoever asked has no way to do this, so approving only records your decision.",
  }[performer];
  return `${effect} Expires ${formatMoment(expiresAt)}.`;
}

interface Standing {
  label: string;
  tint: Tint;
  text: string;
}

const standings = {
  pending: { label: "Waiting", tint: "action", text: "It waits for your decision." },
  approved: { label: "Approved", tint: "action", text: "Approved. The agent can do it on its next run." },
  denied: { label: "Denied", tint: "neutral", text: "You denied it, so nothing was done." },
  expired: { label: "Expired", tint: "neutral", text: "It expired after seven days, and nothing was done." },
  sending: { label: "Sending", tint: "action", text: "The e-mail is on its way to the mail server." },
  sent: { label: "Sent", tint: "added", text: "The e-mail was sent." },
  mailbox: {
    label: "Dev mailbox",
    tint: "neutral",
    text: "It went to the dev mailbox, because this server has no mail server.",
  },
  unknown: {
    label: "Unknown",
    tint: "danger",
    text: "Sending was cut off, so the e-mail may or may not have gone. It will not be sent again.",
  },
  claimed: {
    label: "No report yet",
    tint: "action",
    text: "The agent took the approval and has not said how it went.",
  },
  succeeded: { label: "Done", tint: "added", text: "The agent says that it is done." },
  failed: {
    label: "Failed",
    tint: "danger",
    text: "It failed, and will not be tried again unless the agent asks anew.",
  },
} satisfies Record<string, Standing>;

export function standingOf({ state, outcome, performer }: Approval): Standing {
  const standing = standings[outcome ?? state];
  const stranded = standing === standings.approved && performer === "nobody";
  return stranded ? { ...standing, text: "Approved, but whoever asked has no way to do it." } : standing;
}
