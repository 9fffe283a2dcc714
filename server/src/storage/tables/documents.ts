import type { AuthorKind } from "@wiki/contract/author";
import type { DocumentKind } from "@wiki/contract/documents";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

export interface DocumentTables {
  folders: OwnedRow & {
    parentId: string | null;
    name: Sealed<string>;
    nameHash: string;
    updatedAt: string;
  };
  documents: OwnedRow & {
    folderId: string | null;
    title: Sealed<string>;
    titleHash: string;
    body: Sealed<string>;
    kind: DocumentKind;
    authorKind: AuthorKind;
    createdByConnectionId: string | null;
    updatedByKind: AuthorKind;
    updatedByRunId: string | null;
    version: number;
    changeNumber: Generated<number>;
    updatedAt: string;
    deletedAt: string | null;
  };
  revisions: {
    ownerId: string;
    documentId: string;
    version: number;
    title: Sealed<string>;
    folderId: string | null;
    undo: SealedOrNull<Uint8Array>;
    undoIsSnapshot: boolean;
    authorKind: AuthorKind;
    runId: string | null;
    sessionId: string | null;
    saveId: string | null;
    openUntil: string | null;
    createdAt: string;
  };
}
