import type { InboundEmail } from "@wiki/contract/inbox";
import type { Tint } from "../../ui/Notice.tsx";

export function describeState({ state, isConfirmation }: InboundEmail): {
  label: string;
  tint: Tint;
} {
  if (state === "rejected") return { label: "Rejected: too large", tint: "danger" };
  if (state === "converted") return { label: "Converted", tint: "added" };
  return isConfirmation
    ? { label: "Confirm forwarding", tint: "action" }
    : { label: "Waiting", tint: "neutral" };
}

export function subjectOf({ subject }: InboundEmail): string {
  return subject || "(no subject)";
}
