import { createFolderTool, renameFolderTool } from "@wiki/contract/tools/folders";
import { isLimitedToFolders } from "../../core/access.ts";
import { AppError } from "../../core/errors.ts";
import type { Operation } from "../../core/operation.ts";
import { runOperation } from "../runs/join.ts";
import { noteRename } from "../runs/renames.ts";
import { FolderTree } from "./tree.ts";

export const folderTools: Operation[] = [
  runOperation(createFolderTool, async (tx, { folder }) => {
    const tree = await FolderTree.load(tx);
    const id = named(await tree.findOrMake(folder));
    return { id, path: tree.pathOf(id) };
  }),

  runOperation(renameFolderTool, async (tx, { folder, name }, run) => {
    const tree = await FolderTree.load(tx);
    const id = named(tree.find(folder));
    // Its siblings are out of reach, and a clash would give their names away.
    if (isLimitedToFolders(tx) && tree.lineage(id).length === 1) {
      throw new AppError(
        "forbidden",
        "This connection may rename only folders inside the ones it was given. Ask the owner to rename this one.",
      );
    }
    if (name.includes("/")) throw new AppError("invalid", "name: Give the new name alone, not a path.");
    await noteRename(tx, run.id, { id, formerName: tree.get(id).name, name });
    await tree.change(id, { name });
    return { id, path: tree.pathOf(id) };
  }),
];

function named(folderId: string | null): string {
  if (folderId) return folderId;
  throw new AppError("invalid", "folder: Give a path such as Clients/Acme.");
}
