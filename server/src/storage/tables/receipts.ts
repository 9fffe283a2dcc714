import type { LeftReason } from "@wiki/contract/receipts";
import type { Sealed } from "./columns.ts";

interface RunRow {
  ownerId: string;
  runId: string;
}

export interface ReceiptTables {
  runPages: RunRow & { documentId: string };
  runRenames: RunRow & { folderId: string; formerName: Sealed<string>; name: Sealed<string> };
  runLeftovers: RunRow & { id: string; reason: LeftReason };
}
