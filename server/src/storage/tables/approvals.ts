import type { Generated } from "kysely";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface ApprovalTables {
  outboundRequests: OwnedRow & {
    runId: string | null;
    action: Sealed<string>;
    payload: Sealed<object>;
    state: Generated<"pending" | "approved" | "denied">;
  };
}
