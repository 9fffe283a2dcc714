import { ActionOutcome, approvalLimits, EmailPayload, Payload, SEND_EMAIL } from "@wiki/contract/approvals";
import { AuthorKind } from "@wiki/contract/author";
import { BriefContent } from "@wiki/contract/brief";
import { Comment } from "@wiki/contract/comments";
import { Level } from "@wiki/contract/connections";
import { Body, Title } from "@wiki/contract/documents";
import { Email, Id, text } from "@wiki/contract/fields";
import { FolderName } from "@wiki/contract/folders";
import { InboundEmail, MailContent, mailLimits } from "@wiki/contract/inbox";
import { KB } from "@wiki/contract/limits";
import { MemoryContent, MemoryState } from "@wiki/contract/memories";
import { Usage } from "@wiki/contract/models";
import { NotificationEvent, NotificationPayload } from "@wiki/contract/notifications";
import { LeftReason } from "@wiki/contract/receipts";
import { RunStatus } from "@wiki/contract/runs";
import { BriefPatch, SuggestionState } from "@wiki/contract/suggestions";
import { QuotedMail, Task, TaskFields } from "@wiki/contract/tasks";
import * as z from "zod";
import { newId } from "../../../core/ids.ts";
import { Ordinal, Reference, Time } from "../manifest.ts";

/** For what the server or a stranger wrote, which no form limits. */
function bounded<Schema extends z.ZodType>(schema: Schema, characters: number): Schema {
  return schema.refine((value) => JSON.stringify(value).length <= characters, "This is too long.");
}

const owned = { id: Id, createdAt: Time };
const Label = text(KB);
const Remark = bounded(z.string(), 128 * KB).nullable();
// JSON spends up to six characters on one.
const MAIL_CHARACTERS = 8 * mailLimits.bytes;
const MailHeader = bounded(z.string(), MAIL_CHARACTERS);

/** A row of each file that an import restores. Other fields and files are ignored. */
export const recordSchemas = {
  revisions: z.object({
    documentId: Id,
    version: Ordinal.min(1),
    title: Title,
    folderId: Reference,
    undo: z.base64().nullable(),
    undoIsSnapshot: z.boolean(),
    authorKind: AuthorKind,
    runId: Reference,
    createdAt: Time,
  }),
  aliases: z.object({ documentId: Id, title: Label }),
  set_aside_drafts: z.object({ ...owned, documentId: Id, title: Title, body: Body, folderId: Reference }),
  comments: Comment.pick({ state: true, outcome: true }).extend({
    ...owned,
    ownerId: Id,
    authorId: Id.nullable(),
    authorEmail: Email.nullish(),
    documentId: Id,
    // Earlier releases put a recipient's address before their imported comment.
    body: text(5000),
    quote: Remark,
    reply: Remark,
    instructedAt: Time.nullable(),
    heldByRunId: Reference,
    handledByRunId: Reference,
  }),
  shares: z.object({ recipientId: Reference, email: Email }),
  brief_versions: z.object({
    ...owned,
    version: Ordinal.min(1),
    snapshot: BriefContent,
    source: z.enum(["user", "suggestion"]),
  }),
  suggestions: z.object({
    ...owned,
    runId: Reference,
    patch: bounded(BriefPatch, 128 * KB),
    state: SuggestionState,
  }),
  memories: MemoryContent.extend({
    ...owned,
    // A memory is known by its text.
    id: Id.default(newId),
    state: MemoryState,
    pinned: z.boolean(),
    proposed: z.boolean().optional(),
    replacesId: Reference,
    sourceRunId: Reference,
  }),
  connections: z.object({
    ...owned,
    kind: z.enum(["token", "oauth", "builtin"]),
    label: Label,
    level: Level,
    folderIds: z.array(Id).max(1000).nullable(),
    readsMemories: z.boolean(),
    briefVersion: Ordinal.nullable(),
    lastUsedAt: Time.nullable(),
    revokedAt: Time.nullable(),
  }),
  tasks: TaskFields.extend({
    ...owned,
    origin: Task.shape.origin,
    quotedMail: bounded(QuotedMail, MAIL_CHARACTERS).nullable(),
  }),
  runs: z.object({
    id: Id,
    taskId: Reference,
    connectionId: Reference,
    folderId: Reference,
    label: Label,
    status: RunStatus,
    implicit: z.boolean(),
    fromMail: z.boolean(),
    retryOf: Reference,
    usage: Usage.extend({ model: Label }).nullable(),
    briefVersion: Ordinal.nullable(),
    memoryIds: z.array(Id).max(100_000),
    commentIds: z.array(Id).max(100_000),
    summary: Remark,
    error: Remark,
    logDocumentId: Reference,
    startedAt: Time,
    lastActiveAt: Time,
    unclaimedAt: Time.nullable(),
    endedAt: Time.nullable(),
    undoneAt: Time.nullable(),
  }),
  run_pages: z.object({ runId: Id, documentId: Id }),
  run_renames: z.object({ runId: Id, folderId: Id, formerName: FolderName, name: FolderName }),
  run_leftovers: z.object({ runId: Id, id: Id, reason: LeftReason }),
  inbound_emails: InboundEmail.pick({ state: true, isConfirmation: true }).extend({
    ...owned,
    sender: MailHeader,
    subject: MailHeader,
    content: bounded(MailContent, MAIL_CHARACTERS),
    bodySize: z.int32().min(0),
    taskId: Reference,
    convertedAt: Time.nullable(),
  }),
  outbound_requests: z
    .object({
      ...owned,
      runId: Reference,
      connectionId: Reference,
      action: Label,
      payload: Payload,
      state: z.enum(["pending", "approved", "denied"]),
      reason: text(approvalLimits.note).nullable(),
      outcome: ActionOutcome.nullable(),
      detail: Remark,
      told: z.boolean(),
      decidedAt: Time.nullable(),
    })
    .refine(
      ({ state, outcome }) => !outcome || state === "approved",
      "Only an approved request has an outcome.",
    )
    .refine(
      ({ action, payload }) => action !== SEND_EMAIL || EmailPayload.safeParse(payload).success,
      "This is not an e-mail.",
    ),
  notifications: z.object({
    ...owned,
    event: NotificationEvent,
    payload: bounded(NotificationPayload, 128 * KB),
    readAt: Time.nullable(),
  }),
};

export type Records = { [File in keyof typeof recordSchemas]: z.infer<(typeof recordSchemas)[File]>[] };
