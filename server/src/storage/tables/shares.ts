import type { Role, SharedPage } from "@wiki/contract/shares";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

export interface ShareTables {
  releases: {
    ownerId: string;
    documentId: string;
    autoRelease: Generated<boolean>;
    heldVersion: number | null;
    heldTitle: SealedOrNull<string>;
    heldBody: SealedOrNull<string>;
    heldUpdatedAt: string | null;
  };
  shares: OwnedRow & {
    documentId: string;
    email: Sealed<string>;
    emailHash: string;
    recipientId: string | null;
    role: Role;
  };
  attachments: OwnedRow & {
    documentId: string;
    name: Sealed<string>;
    nameHash: string;
    content: Sealed<Uint8Array>;
    contentHash: string;
    size: number;
  };
  sharedPages: SharedPage & { ownerId: string; body: string; version: number };
  sharedComments: {
    id: string;
    documentId: string;
    authorId: string;
    authorEmail: string | null;
    body: string;
    quote: string | null;
    createdAt: string;
  };
  sharedAttachments: { documentId: string; nameHash: string; content: Uint8Array };
}
