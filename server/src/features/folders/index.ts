import { changeFolder, createFolder, deleteFolder, listFolders } from "@wiki/contract/folders";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import { removeFolder } from "./remove.ts";
import { folderTools } from "./tools.ts";
import { FolderTree } from "./tree.ts";

const { compare } = new Intl.Collator("en", { numeric: true });

export const folders: Feature = {
  operations: [
    ...folderTools,
    operation(listFolders, "owner", async (tx) =>
      wholeList((await FolderTree.load(tx)).all().sort((a, b) => compare(a.name, b.name))),
    ),
    operation(createFolder, "owner", async (tx, { name, parentId }) =>
      (await FolderTree.load(tx)).make(name, parentId ?? null),
    ),
    operation(changeFolder, "owner", async (tx, { id, ...change }) =>
      (await FolderTree.load(tx)).change(id, change),
    ),
    operation(deleteFolder, "owner", async (tx, { id, moveTo }) => {
      await removeFolder(tx, id, moveTo ?? null);
      return {};
    }),
  ],
};
