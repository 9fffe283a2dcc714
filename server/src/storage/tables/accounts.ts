import type { Generated } from "kysely";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface AccountTables {
  users: {
    id: string;
    wrappedKey: string;
    email: Sealed<string>;
    emailHash: string;
    forwardName: Sealed<string>;
    forwardHash: string;
    passwordHash: string | null;
    guest: boolean;
    createdAt: string;
  };
  sessions: OwnedRow & {
    refreshHash: string;
    userAgent: Sealed<string>;
    lastUsedAt: string;
    phoneLinkHash: string | null;
    phoneLinkExpiresAt: string | null;
  };
  signInLinks: {
    tokenHash: string;
    emailHash: string;
    email: Sealed<string>;
    codeHash: string;
    codeTries: Generated<number>;
    guest: boolean;
    expiresAt: string;
  };
  invitations: { emailHash: string; expiresAt: string };
  rateCounts: { keyHash: string; count: number; resetsAt: string };
}
