import { type Restoring, restoreRows, sealOrNull } from "./restoring.ts";

/** Mail, requests and notifications come back as records: `imported` keeps them from starting or sending anything. */
export async function restoreMessages(restoring: Restoring): Promise<void> {
  const { records, ids } = restoring;
  await restoreRows(restoring, "inboundEmails", records.inbound_emails, (tx, row) => ({
    ...row,
    id: ids.of(row.id),
    taskId: ids.stored("tasks", row.taskId),
    sender: tx.seal(row.sender),
    subject: tx.seal(row.subject),
    content: tx.seal(row.content),
    contentHash: tx.hash("imported mail", row.id),
    imported: true,
  }));
  await restoreRows(restoring, "outboundRequests", records.outbound_requests, (tx, row) => ({
    ...row,
    id: ids.of(row.id),
    runId: ids.stored("runs", row.runId),
    connectionId: ids.stored("connections", row.connectionId),
    action: tx.seal(row.action),
    payload: tx.seal(row.payload),
    reason: sealOrNull(tx, row.reason),
    detail: sealOrNull(tx, row.detail),
    imported: true,
  }));
  await restoreRows(restoring, "notifications", records.notifications, (tx, { payload, ...row }) => ({
    ...row,
    id: ids.of(row.id),
    payload: tx.seal({ ...payload, data: { ...payload.data, id: ids.orNull(payload.data.id) } }),
  }));
}
