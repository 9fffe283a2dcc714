import { comparable } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import { AppError } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import { storedName } from "../folders/tree.ts";
import { insertRows, type NewRow, type Write } from "./insert-rows.ts";

const FOLDERS_AT_A_TIME = 500;

/** Gives the id of the folder with these names, from the top down. */
export type FindFolder = (names: string[]) => string | null;

interface Wanted {
  name: string;
  parent?: Wanted;
  children: Map<string, Wanted>;
  id?: string;
}

/** Makes those that are missing. */
export async function makeFolders(write: Write, paths: string[][]): Promise<FindFolder> {
  const top: Wanted = { name: "", children: new Map() };
  const parentsFirst: Wanted[] = [];
  for (const names of paths) {
    let parent = top;
    for (const name of names) {
      const known = parent.children.get(comparable(name));
      const folder: Wanted = known ?? { name, parent, children: new Map() };
      if (!known && parentsFirst.push(folder) > limits.folders) throw tooMany();
      parent.children.set(comparable(name), folder);
      parent = folder;
    }
  }
  while (parentsFirst.length > 0)
    await write((tx) => makeMissing(tx, parentsFirst.splice(0, FOLDERS_AT_A_TIME)));
  return (names) =>
    names.reduce<Wanted | undefined>((folder, name) => folder?.children.get(comparable(name)), top)?.id ??
    null;
}

async function makeMissing(tx: Tx, batch: Wanted[]): Promise<void> {
  const existing = await tx.db
    .selectFrom("folders")
    .select(["id", "parentId", "nameHash"])
    .where("ownerId", "=", tx.userId)
    .execute();
  const byPlace = new Map(existing.map(({ id, parentId, nameHash }) => [`${parentId} ${nameHash}`, id]));
  const rows: NewRow<"folders">[] = [];
  for (const folder of batch) {
    const row = { ...storedName(tx, folder.name), id: newId(), parentId: folder.parent?.id ?? null };
    folder.id = byPlace.get(`${row.parentId} ${row.nameHash}`) ?? row.id;
    if (folder.id === row.id) rows.push({ ...row, createdAt: tx.now, updatedAt: tx.now });
  }
  if (rows.length > 0 && existing.length + rows.length > limits.folders) throw tooMany();
  await insertRows(tx, "folders", rows);
  tx.hint("folders");
}

function tooMany(): AppError {
  const most = limits.folders.toLocaleString("en");
  return new AppError(
    "too_large",
    `A wiki has at most ${most} folders, so no page was imported. Import less.`,
  );
}
