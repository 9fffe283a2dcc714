import { getRelease, listHeldPages, type Release, releasePage, setAutoRelease } from "@wiki/contract/shares";
import { type SelectQueryBuilder, sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import { AppError, found } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

const NOTHING_HELD = { heldVersion: null, heldTitle: null, heldBody: null, heldUpdatedAt: null };

/** A trigger holds the page's earlier text when an agent edits it: see `70-shares.sql`. */
export const releaseOperations: Operation[] = [
  operation(getRelease, "owner", (tx, { id }) => readRelease(tx, id)),

  operation(listHeldPages, "owner", async (tx) =>
    wholeList(await selectReleases(tx).where(sql<boolean>`releases.held_version is not null`).execute()),
  ),

  operation(releasePage, "owner", async (tx, { id, version }) => {
    if ((await readRelease(tx, id)).version !== version) {
      throw new AppError("conflict", "The page has changed again. Look at it, then release it.");
    }
    return change(tx, id, NOTHING_HELD);
  }),

  operation(setAutoRelease, "owner", (tx, { id, autoRelease }) =>
    change(tx, id, { autoRelease, ...(autoRelease && NOTHING_HELD) }),
  ),
];

async function change(
  tx: Tx,
  id: string,
  values: Partial<typeof NOTHING_HELD & { autoRelease: boolean }>,
): Promise<Record<string, never>> {
  const release = tx.db
    .updateTable("releases")
    .set(values)
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", id);
  found(await release.returning("documentId").executeTakeFirst(), "shared page");
  const shares = await tx.db
    .selectFrom("shares")
    .select("recipientId")
    .where("ownerId", "=", tx.userId)
    .where("documentId", "=", id)
    .execute();
  for (const { recipientId } of shares) if (recipientId) tx.hint("documents", id, recipientId);
  tx.hint("shares", id);
  return {};
}

async function readRelease(tx: Tx, id: string): Promise<Release> {
  return found(await selectReleases(tx).where("documents.id", "=", id).executeTakeFirst(), "page");
}

function selectReleases(tx: Tx): SelectQueryBuilder<Tables, "documents" | "releases", Release> {
  return tx.db
    .selectFrom("documents")
    .leftJoin("releases", (join) =>
      join
        .onRef("releases.ownerId", "=", "documents.ownerId")
        .onRef("releases.documentId", "=", "documents.id"),
    )
    .select(["documents.id", "documents.title", "documents.version", "releases.heldVersion"])
    .select(sql<boolean>`releases.auto_release is true`.as("autoRelease"))
    .where(reachableDocuments(tx)) as SelectQueryBuilder<Tables, "documents" | "releases", Release>;
}
