import type { DocumentKind } from "@wiki/contract/documents";
import { isLimitedToFolders } from "../../core/access.ts";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";

/** A page's group in the index: its folder's id and, for a run log, its connection's. */
export function placeOf(page: {
  kind: DocumentKind;
  folderId: string | null;
  createdByConnectionId: string | null;
}): string {
  const folder = page.folderId ?? "";
  return page.kind === "runlog" ? `${folder} ${page.createdByConnectionId}` : folder;
}

/** Tells whether a place is within both the request and the actor's reach. */
export async function placeFilter(
  tx: Tx,
  folder: string | undefined,
  runLogs: boolean,
): Promise<(place: string) => boolean> {
  const limited = isLimitedToFolders(tx);
  const tree = folder || limited ? await FolderTree.load(tx) : undefined;
  const top = tree?.find(folder ?? "");
  if (!tree && !runLogs) return (place) => !place.includes(" ");
  return (place) => {
    const [folderId = "", loggedBy] = place.split(" ");
    if (top && !tree?.lineage(folderId).some(({ id }) => id === top)) return false;
    if (loggedBy === undefined) return !limited || Boolean(tree?.lineage(folderId).length);
    return runLogs && (!limited || (tx.actor.kind === "agent" && loggedBy === tx.actor.connectionId));
  };
}
