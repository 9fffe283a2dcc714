import { comparable } from "@wiki/contract/fields";
import type { Tx } from "../../core/transaction.ts";
import { hashTitle } from "../documents/read.ts";
import { linkedNames } from "./mend-links.ts";
import type { PlannedPage, PreparedPage } from "./plan.ts";
import type { ReadyPage } from "./store-pages.ts";

/** The page of the wiki that stands in for one of the archive. */
export interface PresentPage {
  id: string;
  reason: string;
}

/** Finds the pages that were there before this import, so that importing again makes no duplicates. */
export async function presentPages(
  tx: Tx,
  planned: PlannedPage[],
): Promise<(page: ReadyPage) => PresentPage | undefined> {
  const rows = await tx.db
    .selectFrom("documents")
    .select(["id", "folderId", "titleHash", "deletedAt"])
    .where("ownerId", "=", tx.userId)
    .execute();
  const ids = new Set(rows.map(({ id }) => id));
  // An export may hold two pages of one title, and the first does not stand in for the second.
  const plannedIds = new Set(planned.map(({ id }) => id));
  const places = new Map(
    rows
      .filter(({ id }) => !plannedIds.has(id))
      .map((row) => [`${row.folderId} ${row.titleHash} ${Boolean(row.deletedAt)}`, row.id]),
  );
  return ({ id, folderId, title, inTrash = false }) => {
    if (id && ids.has(id)) return { id, reason: "It is already in your wiki." };
    const other = places.get(`${folderId} ${hashTitle(tx, title)} ${inTrash}`);
    return other ? { id: other, reason: "A page with this title is already in that folder." } : undefined;
  };
}

/** What an import that was cut off did not attach. A page that only shares the title gets only files that it links to. */
export async function missingFiles(
  { db, userId }: Tx,
  id: string,
  page: ReadyPage,
): Promise<PreparedPage["files"]> {
  const attached = await db
    .selectFrom("attachments")
    .select("name")
    .where("ownerId", "=", userId)
    .where("documentId", "=", id)
    .execute();
  const names = new Set(attached.map(({ name }) => comparable(name)));
  const missing = page.files.filter(({ name }) => !names.has(comparable(name)));
  if (missing.length === 0) return [];
  const query = db.selectFrom("documents").select("body").where("ownerId", "=", userId);
  const stored = await query.where("id", "=", id).executeTakeFirst();
  if (!stored) return [];
  const linked = linkedNames(stored.body);
  return missing.filter(({ name }) => id === page.id || linked.has(comparable(name)));
}
