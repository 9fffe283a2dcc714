import type { MemoryKind, MemoryState } from "@wiki/contract/memories";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface MemoryTables {
  memories: OwnedRow & {
    text: Sealed<string>;
    textHash: string;
    kind: MemoryKind;
    state: MemoryState;
    sourceRunId: string | null;
  };
}
