import * as z from "zod";
import { ById, Id, listOf, Nothing, Paged, requiredText, Timestamp, text, Version } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const CommentBody = requiredText(limits.comment);

export const Outcome = z.enum(["done", "declined"]);
export type Outcome = z.infer<typeof Outcome>;

export const Comment = z.object({
  id: Id,
  documentId: Id,
  /** Null for a recipient's comment that an import brought back. */
  authorId: Id.nullable(),
  /** The owner learns a recipient's, and recipients the owner's. */
  authorEmail: z.string().nullable(),
  /** Runs receive it while it is open. A recipient's comment needs Send to AI first. */
  instructs: z.boolean(),
  body: z.string(),
  quote: z.string().nullable(),
  state: z.enum(["open", "handled"]),
  handledByRunId: Id.nullable(),
  /** `unanswered`: a task's run held the comment and succeeded without answering it. */
  outcome: z.enum([...Outcome.options, "unanswered"]).nullable(),
  reply: z.string().nullable(),
  /** The first and last version that the answering run wrote to this page, if any. */
  change: z.object({ firstVersion: Version, lastVersion: Version }).nullable(),
  createdAt: Timestamp,
});
export type Comment = z.infer<typeof Comment>;

export const listComments = route({
  method: "GET",
  path: "/api/documents/:id/comments",
  summary: "A document's comments, newest first.",
  input: ById.extend(Paged.shape),
  output: listOf(Comment),
  staleOn: ["comments"],
});

export const createComment = route({
  method: "POST",
  path: "/api/documents/:id/comments",
  summary: "Comment on a document. The owner's comment instructs the next run.",
  input: ById.extend({ body: CommentBody, quote: text(limits.quote).nullish() }),
  output: Comment,
});

export const editComment = route({
  method: "PATCH",
  path: "/api/comments/:id",
  summary: "Change one's own comment. It then waits for the next run.",
  input: ById.extend({ body: CommentBody }),
  output: Nothing,
});

export const deleteComment = route({
  method: "DELETE",
  path: "/api/comments/:id",
  summary: "Delete a comment.",
  input: ById,
  output: Nothing,
});

export const resolveComment = route({
  method: "POST",
  path: "/api/comments/:id/resolve",
  summary: "Mark a comment as handled, without a run.",
  input: ById,
  output: Nothing,
});

export const reopenComment = route({
  method: "POST",
  path: "/api/comments/:id/reopen",
  summary: "Open a comment again.",
  input: ById,
  output: Nothing,
});

export const sendCommentToAi = route({
  method: "POST",
  path: "/api/comments/:id/send-to-ai",
  summary: "Make a recipient's comment an instruction.",
  input: ById,
  output: Nothing,
});
