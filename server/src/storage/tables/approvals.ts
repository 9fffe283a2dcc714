import type { ActionOutcome, Payload } from "@wiki/contract/approvals";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

export interface ApprovalTables {
  outboundRequests: OwnedRow & {
    runId: string | null;
    connectionId: string | null;
    action: Sealed<string>;
    payload: Sealed<Payload>;
    contentHash: string | null;
    state: Generated<"pending" | "approved" | "denied">;
    reason: SealedOrNull<string>;
    outcome: ActionOutcome | null;
    detail: SealedOrNull<string>;
    told: Generated<boolean>;
    imported: Generated<boolean>;
    decidedAt: string | null;
  };
  approvalNotices: { ownerId: string; lastSentAt: string | null };
}
