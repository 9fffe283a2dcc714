import { MINUTE, shifted } from "../../core/clock.ts";
import type { Tx } from "../../core/transaction.ts";
import type { CurrentDocument } from "./read.ts";
import { applyUndos, sharedEnds } from "./undo-record.ts";

const OPEN_FOR = 5 * MINUTE;
const LARGE_DELETION_BYTES = 200;
/** On a short page, losing half of it counts as large from this many bytes. */
const SMALLEST_LARGE_DELETION_BYTES = 20;

/** Until when an auto-save that is made now takes in the same device's next ones. */
export function openUntil(tx: Tx): string {
  return shifted(tx.now, OPEN_FOR);
}

/** Removes the newest revision if an auto-save of `body` may take its place. */
export async function takeOpenRevision(
  tx: Tx,
  current: CurrentDocument,
  body: string,
  sessionId: string | null,
): Promise<{ textBefore: string; undoIsSnapshot: boolean; openUntil: string | null } | undefined> {
  if (losesMuch(current.body, body)) return undefined;
  const open = await tx.db
    .deleteFrom("revisions")
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", current.id)
    .where("version", "=", current.version)
    .where("sessionId", "=", sessionId)
    .where("openUntil", ">", tx.now)
    .returning(["undo", "undoIsSnapshot", "openUntil"])
    .executeTakeFirst();
  return open && { ...open, textBefore: open.undo ? applyUndos(current.body, [open.undo]) : "" };
}

/** Stops later auto-saves from replacing the page's newest revision, because something now refers to it. */
export async function keepRevision(tx: Tx, documentId: string): Promise<void> {
  await tx.db
    .updateTable("revisions")
    .set({ openUntil: null })
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", documentId)
    .where("version", "=", (eb) =>
      eb.selectFrom("documents").select("documents.version").where("documents.id", "=", documentId),
    )
    .where("openUntil", "is not", null)
    .execute();
}

function losesMuch(before: string, after: string): boolean {
  const earlier = Buffer.from(before);
  const { head, tail } = sharedEnds(earlier, Buffer.from(after));
  const half = Math.max(earlier.length / 2, SMALLEST_LARGE_DELETION_BYTES);
  return earlier.length - head - tail >= Math.min(LARGE_DELETION_BYTES, half);
}
