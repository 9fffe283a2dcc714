import type { Answer, Instruction } from "@wiki/contract/tools/runs";
import { reachableDocuments, withinFolders } from "../../core/access.ts";
import { AppError } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";

interface AnsweringRun {
  id: string;
  commentIds: string[];
  startedAt: string;
}

/** The owner's open comments in a folder and below it, or on all that the actor may see. */
export function openInstructions(
  tx: Tx,
  folderId: string | null,
  { unheld = false } = {},
): Promise<Instruction[]> {
  const query = tx.db
    .selectFrom("comments")
    .innerJoin("documents", (join) =>
      join
        .onRef("documents.ownerId", "=", "comments.ownerId")
        .onRef("documents.id", "=", "comments.documentId"),
    )
    .select(["comments.id", "comments.documentId", "documents.title", "comments.body", "comments.quote"])
    .where(reachableDocuments(tx))
    .where("comments.state", "=", "open")
    .where("comments.instructedAt", "is not", null)
    .$if(unheld, (comments) => comments.where("comments.heldByRunId", "is", null))
    .orderBy("comments.id");
  return (folderId ? query.where("documents.folderId", "in", withinFolders(tx, [folderId])) : query)
    .execute()
    .then((rows) =>
      rows.map(({ id, documentId, title, body, quote }) => ({
        id,
        document_id: documentId,
        document_title: title,
        body,
        quote,
      })),
    );
}

/** The first answer wins, and a comment edited since the run began waits for the next. */
export async function answerComments(tx: Tx, run: AnsweringRun, answers: readonly Answer[]): Promise<void> {
  const stranger = answers.find((answer) => !run.commentIds.includes(answer.comment_id));
  if (stranger) {
    throw new AppError(
      "not_found",
      `This run did not receive comment ${stranger.comment_id}. Answer only the comments from start_run.`,
    );
  }
  for (const { comment_id: id, outcome, reply } of answers) {
    const handled = await tx.db
      .updateTable("comments")
      .set({ state: "handled", handledByRunId: run.id, heldByRunId: null, outcome, reply: tx.seal(reply) })
      .where("ownerId", "=", tx.userId)
      .where("id", "=", id)
      .where("state", "=", "open")
      .where("instructedAt", "<=", run.startedAt)
      .returning("documentId")
      .executeTakeFirst();
    if (handled) tx.hint("comments", handled.documentId);
  }
}

export async function commentsLeftOpen(tx: Tx, { commentIds }: AnsweringRun): Promise<string[]> {
  if (commentIds.length === 0) return [];
  const open = await tx.db
    .selectFrom("comments")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(commentIds))))
    .where("state", "=", "open")
    .execute();
  return open.map(({ id }) => id);
}

/** Keeps the comments from other tasks' runs until this one ends. */
export async function holdComments(tx: Tx, runId: string, commentIds: string[]): Promise<void> {
  if (commentIds.length === 0) return;
  const held = await tx.db
    .updateTable("comments")
    .set({ heldByRunId: runId })
    .where("ownerId", "=", tx.userId)
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(commentIds))))
    .returning("documentId")
    .execute();
  for (const { documentId } of held) tx.hint("comments", documentId);
}

/** What a successful run still holds is handled, and labelled unanswered. A failed run's stay open. */
export async function releaseComments(
  tx: Tx,
  run: AnsweringRun,
  { failed }: { failed: boolean },
): Promise<void> {
  if (run.commentIds.length === 0) return;
  const held = tx.db
    .updateTable("comments")
    .where("ownerId", "=", tx.userId)
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(run.commentIds))))
    .where("heldByRunId", "=", run.id);
  if (!failed) {
    await held
      .set({ state: "handled", handledByRunId: run.id, outcome: "unanswered", reply: null })
      .where("state", "=", "open")
      .where("instructedAt", "<=", run.startedAt)
      .execute();
  }
  const released = await held.set({ heldByRunId: null }).returning("documentId").execute();
  for (const { documentId } of released) tx.hint("comments", documentId);
}
