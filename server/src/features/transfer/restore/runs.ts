import { linkRows, type Restoring, restoreRows, sealOrNull } from "./restoring.ts";

const UNFINISHED = "It had not finished when the workspace was exported.";

/** Tasks come back switched off. */
export async function restoreTasks(restoring: Restoring): Promise<void> {
  const { write, records, ids } = restoring;
  const own = await write(({ db, userId }) =>
    db
      .selectFrom("tasks")
      .select(["id", "title", "prompt"])
      .where("ownerId", "=", userId)
      .where("origin", "=", "owner")
      .execute(),
  );
  const byWords = new Map(own.map(({ id, title, prompt }) => [`${title}\n${prompt}`, id]));
  for (const { id, title, prompt } of records.tasks) {
    const same = byWords.get(`${title}\n${prompt}`);
    if (same && !ids.stored("tasks", id)) ids.equate(id, same);
  }
  await restoreRows(restoring, "tasks", records.tasks, (tx, row) => ({
    ...row,
    id: ids.of(row.id),
    title: tx.seal(row.title),
    prompt: tx.seal(row.prompt),
    quotedMail: sealOrNull(tx, row.quotedMail),
    folderId: ids.stored("folders", row.folderId),
    enabled: false,
  }));
}

/** Connections come back revoked and without a token, and no run is left to be done. */
export async function restoreRuns(restoring: Restoring, hasBrief: boolean): Promise<void> {
  const { write, records, ids } = restoring;
  await restoreRows(restoring, "connections", records.connections, (tx, row) => ({
    ...row,
    id: ids.of(row.id),
    label: tx.seal(row.label),
    folderIds: row.folderIds?.map((id) => ids.of(id)) ?? null,
    briefVersion: hasBrief ? row.briefVersion : null,
    revokedAt: row.kind === "builtin" ? null : (row.revokedAt ?? tx.now),
  }));
  await write((tx) => ids.load(tx, ["connections", "tasks"]));
  await restoreRows(restoring, "runs", records.runs, (tx, row) => {
    const unfinished = row.status === "queued" || row.status === "running";
    return {
      ...row,
      id: ids.of(row.id),
      taskId: ids.stored("tasks", row.taskId),
      connectionId: ids.stored("connections", row.connectionId),
      folderId: ids.stored("folders", row.folderId),
      retryOf: ids.orNull(row.retryOf),
      memoryIds: row.memoryIds.map((id) => ids.of(id)),
      commentIds: row.commentIds.map((id) => ids.of(id)),
      logDocumentId: null,
      briefVersion: hasBrief ? row.briefVersion : null,
      label: tx.seal(row.label),
      summary: sealOrNull(tx, row.summary),
      status: unfinished ? ("failed" as const) : row.status,
      error: sealOrNull(tx, unfinished ? UNFINISHED : row.error),
      endedAt: row.endedAt ?? row.lastActiveAt,
    };
  });
  await write((tx) => ids.load(tx, ["runs"]));
}

export async function restoreReceipts(restoring: Restoring): Promise<void> {
  const { records, ids } = restoring;
  await linkRows(
    restoring,
    "runs",
    "log_document_id",
    records.runs.map(({ id, logDocumentId }) => [id, ids.stored("documents", logDocumentId)]),
  );
  await restoreRows(restoring, "runPages", records.run_pages, (_, row) => {
    const runId = ids.stored("runs", row.runId);
    return runId ? { runId, documentId: ids.of(row.documentId) } : null;
  });
  await restoreRows(restoring, "runRenames", records.run_renames, (tx, row) => {
    const [runId, folderId] = [ids.stored("runs", row.runId), ids.stored("folders", row.folderId)];
    if (!runId || !folderId) return null;
    return { runId, folderId, formerName: tx.seal(row.formerName), name: tx.seal(row.name) };
  });
  await restoreRows(restoring, "runLeftovers", records.run_leftovers, (_, row) => {
    const runId = ids.stored("runs", row.runId);
    return runId ? { runId, id: ids.of(row.id), reason: row.reason } : null;
  });
}
