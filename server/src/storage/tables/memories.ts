import type { MemoryKind, MemoryState } from "@wiki/contract/memories";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface MemoryTables {
  memories: OwnedRow & {
    text: Sealed<string>;
    textHash: string;
    kind: MemoryKind;
    state: MemoryState;
    changeNumber: Generated<number>;
    pinned: Generated<boolean>;
    proposed: Generated<boolean>;
    replacesId: string | null;
    sourceRunId: string | null;
  };
  searchSnapshots: { ownerId: string; format: number; changeNumber: number; content: Sealed<Uint8Array> };
}
