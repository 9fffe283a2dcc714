import * as z from "zod";
import { ById, Id, listOf, Paged, requiredText, Timestamp, text, Version } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const CommentBody = requiredText(limits.comment);

export const Outcome = z.enum(["done", "declined"]);
export type Outcome = z.infer<typeof Outcome>;

export const Comment = z.object({
  id: Id,
  documentId: Id,
  authorId: Id,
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
