import type { Level } from "@wiki/contract/connections";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface ConnectionTables {
  connections: OwnedRow & {
    kind: "token" | "oauth" | "builtin";
    label: Sealed<string>;
    tokenHash: string | null;
    level: Level;
    folderIds: string[] | null;
    readsMemories: boolean;
    briefVersion: number | null;
    lastUsedAt: string | null;
    revokedAt: string | null;
  };
}
