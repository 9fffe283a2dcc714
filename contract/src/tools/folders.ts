import * as z from "zod";
import { Id } from "../fields.ts";
import { FolderName } from "../folders.ts";
import { tool } from "../route.ts";
import { FolderReference, InRun, OpenedRun } from "./fields.ts";

const Placed = OpenedRun.extend({ id: Id, path: z.string() });

export const createFolderTool = tool({
  name: "create_folder",
  title: "Create a folder",
  description: "Make a folder path.",
  effect: "adds",
  input: z.object({ folder: FolderReference, ...InRun.shape }),
  output: Placed,
});

export const renameFolderTool = tool({
  name: "rename_folder",
  title: "Rename a folder",
  description: "Rename a folder, given by path or id.",
  effect: "changes",
  input: z.object({ folder: FolderReference, name: FolderName, ...InRun.shape }),
  output: Placed,
});
