import type { Usage } from "@wiki/contract/models";
import type { RunStatus } from "@wiki/contract/runs";
import type { Generated } from "kysely";
import type { Sealed, SealedOrNull } from "./columns.ts";

export interface RunTables {
  runs: {
    ownerId: string;
    id: string;
    taskId: string | null;
    connectionId: string | null;
    folderId: string | null;
    label: Sealed<string>;
    status: RunStatus;
    implicit: Generated<boolean>;
    fromMail: Generated<boolean>;
    retryOf: string | null;
    unclaimedAt: string | null;
    usage: Usage | null;
    briefVersion: number | null;
    memoryIds: Generated<string[]>;
    commentIds: Generated<string[]>;
    summary: SealedOrNull<string>;
    error: SealedOrNull<string>;
    logDocumentId: string | null;
    startedAt: string;
    lastActiveAt: string;
    endedAt: string | null;
    undoneAt: string | null;
  };
}
