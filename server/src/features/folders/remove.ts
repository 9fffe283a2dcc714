import { sql } from "kysely";
import { AppError } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "./tree.ts";

/** Deletes a folder and moves all that it held. A subfolder whose name is taken there gets a number. */
export async function removeFolder(tx: Tx, id: string, moveTo: string | null): Promise<void> {
  const tree = await FolderTree.load(tx);
  // It gives up its name first, because one of its subfolders may need it.
  await tree.change(id, { name: newId() });
  if (moveTo && tree.lineage(tree.get(moveTo).id).some((folder) => folder.id === id)) {
    throw new AppError("invalid", "Choose a place outside the folder that you are deleting.");
  }
  for (const child of tree.childrenOf(id)) {
    await tree.change(child.id, { name: tree.freeName(child.name, moveTo), parentId: moveTo });
  }
  await movePages(tx, id, moveTo);
  await tx.db
    .updateTable("tasks")
    .set(moveTo ? { folderId: moveTo } : { folderId: null, enabled: false, nextRunAt: null })
    .where("ownerId", "=", tx.userId)
    .where("folderId", "=", id)
    .execute();
  await tx.db
    .updateTable("runs")
    .set({ folderId: moveTo })
    .where("ownerId", "=", tx.userId)
    .where("folderId", "=", id)
    .where("endedAt", "is", null)
    .execute();
  await tx.db.deleteFrom("folders").where("ownerId", "=", tx.userId).where("id", "=", id).execute();
  for (const topic of ["documents", "tasks", "connections"] as const) tx.hint(topic);
}

/** One statement for any number of pages, Trash included. Their text is not read, and they keep their place in Recent. */
async function movePages(tx: Tx, from: string, to: string | null): Promise<void> {
  await sql`
    with moved as (
      update documents set folder_id = ${to}, version = version + 1, change_number = default,
        seen_version = case when agent_version <= seen_version then version + 1 else seen_version end
      where owner_id = ${tx.userId} and folder_id = ${from}
      returning owner_id, id, version, title, folder_id
    )
    insert into revisions (owner_id, document_id, version, title, folder_id, undo_is_snapshot, author_kind, created_at)
    select owner_id, id, version, title, folder_id, false, 'user', ${tx.now} from moved`.execute(tx.db);
}
