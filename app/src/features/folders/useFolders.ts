import { type Folder, listFolders } from "@wiki/contract/folders";
import { useMemo } from "react";
import { useRead } from "../../data/queries.ts";
import type { Fetching } from "../../ui/States.tsx";

export const TOP_LEVEL = "Top level";

export interface PlacedFolder extends Folder {
  /** Such as "Clients / Acme". */
  path: string;
  /** Ids from the top folder down to this one. */
  lineage: string[];
}

export interface Folders extends Fetching<PlacedFolder[]> {
  /** Undefined for the top level and for a folder that is gone. */
  byId(id: string | null | undefined): PlacedFolder | undefined;
}

/** Every folder, live, with each one's subfolders straight after it. */
export function useFolders(): Folders {
  const { data, error, refetch } = useRead(listFolders, {});
  return useMemo(() => {
    const placed = data && inTreeOrder(data.items);
    const byId = new Map(placed?.map((folder) => [folder.id, folder]));
    return { data: placed, error, refetch, byId: (id) => (id ? byId.get(id) : undefined) };
  }, [data, error, refetch]);
}

/** Where a page is or was, for use in a sentence. */
export function placeName(folders: Folders, id: string | null): string {
  return id ? (folders.byId(id)?.path ?? "a deleted folder") : TOP_LEVEL;
}

function inTreeOrder(folders: readonly Folder[]): PlacedFolder[] {
  const children = new Map<string | null, Folder[]>();
  for (const folder of folders) {
    const siblings = children.get(folder.parentId) ?? [];
    siblings.push(folder);
    children.set(folder.parentId, siblings);
  }
  const below = (parent?: PlacedFolder): PlacedFolder[] =>
    (children.get(parent?.id ?? null) ?? []).flatMap((folder) => {
      const path = parent ? `${parent.path} / ${folder.name}` : folder.name;
      const placed = { ...folder, path, lineage: [...(parent?.lineage ?? []), folder.id] };
      return [placed, ...below(placed)];
    });
  return below();
}
