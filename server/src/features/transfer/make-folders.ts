import { comparable } from "@wiki/contract/fields";
import { FolderTree } from "../folders/tree.ts";
import type { Write } from "./insert-rows.ts";

const FOLDERS_AT_A_TIME = 100;

/** Gives the id of the folder with these names, from the top down. */
export type FindFolder = (names: string[]) => string | null;

/** Makes those that are missing. */
export async function makeFolders(write: Write, folders: string[][]): Promise<FindFolder> {
  const keyOf = (names: string[]): string => JSON.stringify(names.map(comparable));
  const wanted = [...Map.groupBy(folders, keyOf).values()].map(([names = []]) => names);
  const ids = new Map<string, string>();
  while (wanted.length > 0) {
    await write(async (tx) => {
      const tree = await FolderTree.load(tx);
      const children = new Map(
        tree.all().map(({ id, parentId, name }) => [`${parentId} ${comparable(name)}`, id]),
      );
      for (const names of wanted.splice(0, FOLDERS_AT_A_TIME)) {
        let id: string | null = null;
        for (const name of names) {
          const place: string = `${id} ${comparable(name)}`;
          id = children.get(place) ?? (await tree.make(name, id)).id;
          children.set(place, id);
        }
        if (id) ids.set(keyOf(names), id);
      }
    });
  }
  return (names) => ids.get(keyOf(names)) ?? null;
}
