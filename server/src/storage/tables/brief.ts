import type { BriefContent } from "@wiki/contract/brief";
import type { BriefPatch } from "@wiki/contract/suggestions";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface BriefTables {
  briefVersions: OwnedRow & {
    version: number;
    snapshot: Sealed<BriefContent>;
    source: "user" | "suggestion";
  };
  suggestions: OwnedRow & {
    runId: string | null;
    patch: Sealed<BriefPatch>;
    patchHash: string;
    state: Generated<"pending" | "accepted" | "rejected">;
  };
}
