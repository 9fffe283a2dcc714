import * as z from "zod";
import { Comment } from "./comments.ts";
import { ById, Id, Version } from "./fields.ts";
import { route } from "./route.ts";
import { Run } from "./runs.ts";

/** Versions of a page that one run wrote in a row, with nobody else's in between. */
const Span = z.object({ firstVersion: Version, lastVersion: Version });

export const Output = z.object({ id: Id, title: z.string(), inTrash: z.boolean(), spans: z.array(Span) });
export type Output = z.infer<typeof Output>;

export const Proposal = z.object({
  id: Id,
  kind: z.enum(["memory", "suggestion", "action"]),
  text: z.string(),
  /** What tells one action from another of its name, such as a mail's recipient and subject. */
  about: z.string().optional(),
  state: z.enum(["pending", "kept", "discarded", "accepted", "rejected", "approved", "denied", "expired"]),
});
export type Proposal = z.infer<typeof Proposal>;

const UndoEffect = z.enum(["reverted", "trashed", "renamed_back", "withdrawn", "reopened"]);
export type UndoEffect = z.infer<typeof UndoEffect>;

export const LeftReason = z.enum([
  "text_overlaps",
  "too_large",
  "renamed_since",
  "name_taken",
  "moved_since",
  "folder_gone",
  "history_purged",
  "in_trash",
  "used_since",
  "accepted",
  "acted_on",
]);
export type LeftReason = z.infer<typeof LeftReason>;

const UndoItem = z.object({
  id: Id,
  kind: z.enum(["page", "folder", "comment", ...Proposal.shape.kind.options]),
  text: z.string(),
  about: Proposal.shape.about,
});
export type UndoItem = z.infer<typeof UndoItem>;

const Left = UndoItem.extend({ reason: LeftReason });

export const UndoPlan = z.object({
  steps: z.array(UndoItem.extend({ effect: UndoEffect })),
  left: z.array(Left),
});
export type UndoPlan = z.infer<typeof UndoPlan>;

const ReceiptComment = Comment.pick({
  id: true,
  documentId: true,
  body: true,
  handledByRunId: true,
  outcome: true,
  reply: true,
});

export const Receipt = z.object({
  /** The connection's label. Null for the built-in runner, and while nobody has taken the run. */
  agent: z.string().nullable(),
  outputs: z.array(Output),
  renamedFolders: z.array(z.object({ id: Id, formerName: z.string(), name: z.string() })),
  proposals: z.array(Proposal),
  /** What Undo run could not revert. */
  left: z.array(Left),
  briefVersion: Version.nullable(),
  memories: z.array(z.object({ id: Id, text: z.string() })),
  comments: z.array(ReceiptComment),
  pages: z.array(z.object({ id: Id, title: z.string() })),
});
export type Receipt = z.infer<typeof Receipt>;

const staleOn = ["runs", "documents", "folders", "comments", "memories", "suggestions", "approvals"] as const;

export const getReceipt = route({
  method: "GET",
  path: "/api/runs/:id/receipt",
  summary: "What a run was given and all that it changed. What has been deleted since is left out.",
  input: ById,
  output: Receipt,
  staleOn,
});

export const previewUndo = route({
  method: "GET",
  path: "/api/runs/:id/undo",
  summary: "What undoing the run would do now, and what it would leave alone.",
  input: ById,
  output: UndoPlan,
  staleOn,
});

export const undoRun = route({
  method: "POST",
  path: "/api/runs/:id/undo",
  summary: "Undo a run, keeping later edits. An open run is ended first; undoing again changes nothing.",
  input: ById,
  output: Run.extend(UndoPlan.shape),
});
