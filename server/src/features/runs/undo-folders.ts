import { comparable } from "@wiki/contract/fields";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";
import { renamesOf } from "./renames.ts";
import type { Reversal } from "./reversal.ts";

export async function* reverseRenames(tx: Tx, runId: string): AsyncGenerator<Reversal> {
  for (const { id, formerName, name } of await renamesOf(tx, runId)) {
    // Loaded for each folder, because the step before may have taken or freed a name.
    const tree = await FolderTree.load(tx);
    const folder = tree.lineage(id).at(-1);
    if (!folder || folder.name === formerName) continue;
    const item = { id, kind: "folder" as const, text: folder.name };
    const taken = tree
      .childrenOf(folder.parentId)
      .some((other) => other.id !== id && comparable(other.name) === comparable(formerName));
    if (folder.name !== name) yield { item, left: ["renamed_since"] };
    else if (taken) yield { item, left: ["name_taken"] };
    else
      yield {
        item,
        left: [],
        step: { effect: "renamed_back", apply: () => tree.change(id, { name: formerName }) },
      };
  }
}
