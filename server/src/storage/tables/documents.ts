import type { AuthorKind } from "@wiki/contract/author";
import type { DocumentKind } from "@wiki/contract/documents";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

interface OfDocument {
  ownerId: string;
  documentId: string;
}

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
    seenVersion: Generated<number>;
    agentVersion: Generated<number>;
    changeNumber: Generated<number>;
    updatedAt: string;
    deletedAt: string | null;
  };
  revisions: OfDocument & {
    version: number;
    title: Sealed<string>;
    folderId: string | null;
    undo: SealedOrNull<Uint8Array>;
    undoIsSnapshot: boolean;
    authorKind: AuthorKind;
    runId: string | null;
    sessionId: string | null;
    openUntil: string | null;
    createdAt: string;
  };
  saveAnswers: OfDocument & { saveId: string; version: number; createdAt: string };
  setAsideDrafts: OwnedRow & {
    documentId: string;
    title: Sealed<string>;
    body: Sealed<string>;
    folderId: string | null;
    contentHash: string;
  };
  links: OfDocument & { target: Sealed<string>; nameHash: string };
  aliases: OfDocument & { titleHash: string; nameHash: string };
}
