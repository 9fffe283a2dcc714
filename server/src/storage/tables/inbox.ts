import type { InboundEmail, MailContent } from "@wiki/contract/inbox";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface InboxTables {
  inboundEmails: OwnedRow & {
    sender: Sealed<string>;
    subject: Sealed<string>;
    content: Sealed<MailContent>;
    contentHash: string;
    bodySize: number;
    state: InboundEmail["state"];
    isConfirmation: boolean;
    taskId: string | null;
    imported: Generated<boolean>;
    convertedAt: string | null;
  };
  spentWebhookTokens: { tokenHash: string; expiresAt: string };
}
