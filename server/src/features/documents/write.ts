import { type DocumentKind, fitsInDocument } from "@wiki/contract/documents";
import { TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import { sql } from "kysely";
import { AppError, found } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { rememberTitle } from "../links/former-titles.ts";
import { recordLinks } from "../links/record.ts";
import { openUntil, takeOpenRevision } from "./collapse.ts";
import { type Content, type CurrentDocument, hashTitle } from "./read.ts";
import { recordUndo } from "./undo-record.ts";

const SNAPSHOT_EVERY = 100;

/** Why a revision is written. A run makes it the AI's; without one it is the owner's. */
export interface Cause {
  run?: { id: string; connectionId: string | null };
  /** An auto-save, which may take the place of the same device's last one. */
  auto?: boolean;
}

/** Every new document comes through here. Returns its id; its version is 1. */
export async function insertDocument(
  tx: Tx,
  { id = newId(), kind = "page", title, body, folderId }: Content & { id?: string; kind?: DocumentKind },
  cause: Cause,
): Promise<string> {
  requireFit(body);
  const { authorKind, runId, sessionId } = authorship(tx, cause);
  const shared = {
    ownerId: tx.userId,
    title: tx.seal(title),
    folderId,
    authorKind,
    version: 1,
    createdAt: tx.now,
  };
  const inserted = await tx.db
    .insertInto("documents")
    .values({
      ...shared,
      id,
      kind,
      titleHash: hashTitle(tx, title),
      body: tx.seal(body),
      createdByConnectionId: cause.run?.connectionId ?? null,
      updatedByKind: authorKind,
      updatedByRunId: runId,
      updatedAt: tx.now,
      seenVersion: cause.run ? 0 : 1,
      agentVersion: cause.run ? 1 : 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  // The id is taken by a page that the actor cannot see.
  found(inserted, "page");
  await tx.db
    .insertInto("revisions")
    .values({
      ...shared,
      documentId: id,
      undoIsSnapshot: false,
      runId,
      sessionId,
      openUntil: cause.auto ? openUntil(tx) : null,
    })
    .execute();
  await recordLinks(tx, id, "", body);
  tx.hint("documents", id);
  return id;
}

/** Every change to a document's title, text or folder comes through here. Returns the version. */
export async function reviseDocument(
  tx: Tx,
  current: CurrentDocument,
  change: Partial<Content>,
  cause: Cause,
): Promise<number> {
  const { title = current.title, body = current.body, folderId = current.folderId } = change;
  if (title === current.title && body === current.body && folderId === current.folderId)
    return current.version;
  requireFit(body);
  const { authorKind, runId, sessionId } = authorship(tx, cause);
  const absorbed = cause.auto ? await takeOpenRevision(tx, current, body, sessionId) : undefined;
  const snapshot = absorbed?.undoIsSnapshot ?? current.version % SNAPSHOT_EVERY === 0;
  const undo = recordUndo(body, absorbed?.textBefore ?? current.body, snapshot);
  const open = absorbed?.openUntil ?? (cause.auto ? openUntil(tx) : null);
  const { rows } = await sql<{ version: number | null }>`select save_document(
    ${current.id}, ${current.version}, ${tx.seal(body)}, ${tx.seal(title)}, ${hashTitle(tx, title)},
    ${folderId}, ${tx.seal(undo)}, ${snapshot}, ${authorKind}, ${runId}, ${sessionId},
    ${open}, ${tx.now}) as version`.execute(tx.db);
  if (title !== current.title) await rememberTitle(tx, current, { onlyIfLinked: Boolean(absorbed) });
  await recordLinks(tx, current.id, current.body, body);
  tx.hint("documents", current.id);
  return found(rows[0]?.version, "version of the page");
}

function authorship(
  { actor }: Tx,
  { run }: Cause,
): { authorKind: "user" | "agent"; runId: string | null; sessionId: string | null } {
  const sessionId = actor.kind === "person" ? actor.sessionId : null;
  return { authorKind: run ? "agent" : "user", runId: run?.id ?? null, sessionId };
}

function requireFit(body: string): void {
  if (!fitsInDocument(body)) throw new AppError("too_large", TOO_LARGE_MESSAGE);
}
