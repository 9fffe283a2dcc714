import { comparable } from "@wiki/contract/fields";
import { MB } from "@wiki/contract/limits";
import type { LinkedPage } from "@wiki/contract/links";
import { ownerCaches } from "../../core/owner-cache.ts";
import type { Tx } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";

const MOST_OFFERED = 10;
const BYTES_A_TITLE = 400;

type Title = LinkedPage & { plain: string };

class Titles {
  /** The last change taken in. */
  changeNumber = 0;
  /** In the order of their changes. */
  readonly pages = new Map<string, Title>();

  get weight(): number {
    return this.pages.size * BYTES_A_TITLE;
  }
}

/** Titles are sealed, so each server opens them once and afterwards reads only what changed. */
const titlesByOwner = ownerCaches(64 * MB, () => new Titles());

export async function completions(tx: Tx, query: string): Promise<(LinkedPage & { target: string })[]> {
  const { pages } = await currentTitles(tx);
  const typed = plain(query);
  const words = typed.split(/\s+/);
  // From the loosest match to the closest, each with its newest last.
  const byCloseness: Title[][] = [[], [], []];
  for (const page of pages.values()) {
    if (hasAll(page.plain, words))
      byCloseness[Number(page.plain === typed) + Number(page.plain.startsWith(typed))]?.push(page);
  }
  const matches = ([] as Title[]).concat(...byCloseness);
  const offered = matches.slice(-MOST_OFFERED).reverse();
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
  const titles = owners.of(tx.userId);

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
    const { id, title, folderId } = page;
    titles.pages.delete(id);
    if (!deletedAt) titles.pages.set(id, { id, title, folderId, plain: plain(title) });
  }
  owners.reweigh(tx.userId);
  return titles;
}

function hasAll(title: string, words: string[]): boolean {
  for (const word of words) if (!title.includes(word)) return false;
  return true;
}

function plain(title: string): string {
  return comparable(title)
    .normalize("NFD")
    .replace(/\p{Diacritic}/gu, "");
}
