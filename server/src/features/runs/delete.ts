import { deleteRun } from "@wiki/contract/runs";
import { reachableDocuments } from "../../core/access.ts";
import { AppError } from "../../core/errors.ts";
import { operation } from "../../core/operation.ts";
import { trashDocument } from "../documents/trash.ts";
import { readRun } from "./read.ts";

export const deleteOperation = operation(deleteRun, "owner", async (tx, { id }) => {
  const { status, logDocumentId } = await readRun(tx, id);
  if (status === "queued" || status === "running") {
    throw new AppError("conflict", "This run has not ended yet. Delete it once it has.");
  }
  await tx.db.deleteFrom("runs").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
  const log = await tx.db
    .selectFrom("documents")
    .select("id")
    .where(reachableDocuments(tx))
    .where("id", "=", logDocumentId)
    .executeTakeFirst();
  if (log) await trashDocument(tx, log.id);
  for (const topic of ["runs", "documents", "comments", "tasks"] as const) tx.hint(topic);
  return {};
});
