import { deleteRun } from "@wiki/contract/runs";
import { AppError } from "../../core/errors.ts";
import { operation } from "../../core/operation.ts";
import { trashDocument } from "./page-versions.ts";
import { readRun } from "./read.ts";

export const deleteOperation = operation(deleteRun, "owner", async (tx, { id }) => {
  const { status, logDocumentId } = await readRun(tx, id);
  if (status === "queued" || status === "running") {
    throw new AppError("conflict", "This run has not ended yet. Delete it once it has.");
  }
  await tx.db.deleteFrom("runs").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
  if (logDocumentId) await trashDocument(tx, logDocumentId);
  for (const topic of ["runs", "documents", "comments", "tasks"] as const) tx.hint(topic);
  return {};
});
