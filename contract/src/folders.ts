import * as z from "zod";
import { ById, Id, listOf, Nothing, name, Timestamp } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const FolderName = name(limits.folderName);

export const Folder = z.object({
  id: Id,
  name: z.string(),
  parentId: Id.nullable(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
});
export type Folder = z.infer<typeof Folder>;

export const listFolders = route({
  method: "GET",
  path: "/api/folders",
  summary: "Every folder, sorted by name.",
  input: Nothing,
  output: listOf(Folder),
  staleOn: ["folders"],
});

export const createFolder = route({
  method: "POST",
  path: "/api/folders",
  summary: "Make a folder.",
  input: z.object({ name: FolderName, parentId: Id.nullish() }),
  output: Folder,
});

export const changeFolder = route({
  method: "PATCH",
  path: "/api/folders/:id",
  summary: "Rename a folder or move it. A null `parentId` is the top level.",
  input: ById.extend({ name: FolderName.optional(), parentId: Id.nullish() }),
  output: Folder,
});

export const deleteFolder = route({
  method: "DELETE",
  path: "/api/folders/:id",
  summary: "Delete a folder. Its pages, subfolders and tasks go to `moveTo`, or else to the top level.",
  input: ById.extend({ moveTo: Id.nullish() }),
  output: Nothing,
});
