import type { AccountTables } from "./accounts.ts";
import type { ApprovalTables } from "./approvals.ts";
import type { BriefTables } from "./brief.ts";
import type { CommentTables } from "./comments.ts";
import type { ConnectionTables } from "./connections.ts";
import type { DocumentTables } from "./documents.ts";
import type { InboxTables } from "./inbox.ts";
import type { MemoryTables } from "./memories.ts";
import type { NotificationTables } from "./notifications.ts";
import type { OAuthTables } from "./oauth.ts";
import type { ReceiptTables } from "./receipts.ts";
import type { RunTables } from "./runs.ts";
import type { ShareTables } from "./shares.ts";
import type { TaskTables } from "./tasks.ts";

export interface Tables
  extends AccountTables,
    ApprovalTables,
    BriefTables,
    CommentTables,
    ConnectionTables,
    DocumentTables,
    InboxTables,
    ShareTables,
    MemoryTables,
    NotificationTables,
    ReceiptTables,
    OAuthTables,
    RunTables,
    TaskTables {}
