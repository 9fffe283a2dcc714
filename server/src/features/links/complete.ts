import { comparable } from "@wiki/contract/fields";
import type { LinkedPage } from "@wiki/contract/links";
import { perServer } from "../../core/services.ts";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";

const MOST_OFFERED = 10;
const MOST_OWNERS_REMEMBERED = 50;

interface Titles {
  /** The last change taken in. */
  changeNumber: number;
  pages: Map<string, LinkedPage & { plain: string; changeNumber: number }>;
}

/** Titles are sealed, so each server opens them once and afterwards reads only what changed. */
const titlesByOwner = perServer(() => new Map<string, Titles>());

export async function completions(tx: Tx, query: string): Promise<(LinkedPage & { target: string })[]> {
  const { pages } = await currentTitles(tx);
  const typed = plain(query);
  const words = typed.split(/\s+/);
  const closeness = (title: string): number => Number(title === typed) + Number(title.startsWith(typed));
  const matches = [...pages.values()]
    .filter((page) => words.every((word) => page.plain.includes(word)))
    .sort((a, b) => closeness(b.plain) - closeness(a.plain) || b.changeNumber - a.changeNumber);
  const offered = matches.slice(0, MOST_OFFERED);
  const live = await tx.db
    .selectFrom("documents")
    .select("id")
    .where("ownerId", "=", tx.userId)
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(offered.map(({ id }) => id)))))
    .execute();
  const erased = offered.filter(({ id }) => !live.some((page) => page.id === id));
  for (const { id } of erased) pages.delete(id);
  if (erased.length > 0) return completions(tx, query);

  const tree = await FolderTree.load(tx);
  return offered.map(({ id, title, folderId, plain }) => {
    const ambiguous = folderId && matches.some((other) => other.plain === plain && other.id !== id);
    return { id, title, folderId, target: ambiguous ? `${tree.pathOf(folderId)}/${title}` : title };
  });
}

async function currentTitles(tx: Tx): Promise<Titles> {
  const owners = titlesByOwner(tx.services);
  const titles: Titles = owners.get(tx.userId) ?? { changeNumber: 0, pages: new Map() };
  owners.delete(tx.userId);
  owners.set(tx.userId, titles);
  for (const idle of [...owners.keys()].slice(0, -MOST_OWNERS_REMEMBERED)) owners.delete(idle);

  const changed = await tx.db
    .selectFrom("documents")
    .select(["id", "title", "folderId", "changeNumber", "deletedAt"])
    .where("ownerId", "=", tx.userId)
    .where("kind", "=", "page")
    .where("changeNumber", ">", titles.changeNumber)
    .orderBy("changeNumber")
    .execute();
  for (const { deletedAt, ...page } of changed) {
    // Another request may have got further in the meantime.
    if (page.changeNumber <= titles.changeNumber) continue;
    titles.changeNumber = page.changeNumber;
    if (deletedAt) titles.pages.delete(page.id);
    else titles.pages.set(page.id, { ...page, plain: plain(page.title) });
  }
  return titles;
}

function plain(title: string): string {
  return comparable(title)
    .normalize("NFD")
    .replace(/\p{Diacritic}/gu, "");
}
