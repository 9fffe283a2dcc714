import { completeTitle, listBacklinks, resolveLink } from "@wiki/contract/links";
import { reachableDocuments } from "../../core/access.ts";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import { completions } from "./complete.ts";
import { hashName, linkResolver } from "./resolve.ts";

export const links: Feature = {
  operations: [
    operation(resolveLink, "owner", async (tx, { target, from }) => {
      const source = from ? await placeOf(tx, from) : undefined;
      return { id: (await linkResolver(tx, [target]))(target, source?.folderId ?? null) };
    }),

    operation(listBacklinks, "owner", async (tx, { id }) => {
      const { title } = found(await placeOf(tx, id), "page");
      const aliases = await tx.db
        .selectFrom("aliases")
        .select("nameHash")
        .where("ownerId", "=", tx.userId)
        .where("documentId", "=", id)
        .execute();
      const names = [hashName(tx, title), ...aliases.map(({ nameHash }) => nameHash)];
      const mentions = await tx.db
        .selectFrom("links")
        .innerJoin("documents", "documents.id", "links.documentId")
        .select(["id", "title", "folderId", "target"])
        .where(reachableDocuments(tx))
        .where("links.ownerId", "=", tx.userId)
        .where((eb) => eb("nameHash", "=", eb.fn.any(eb.val(names))))
        .where("id", "!=", id)
        .orderBy("updatedAt", "desc")
        .execute();
      if (mentions.length === 0) return wholeList([]);
      const follow = await linkResolver(
        tx,
        mentions.map(({ target }) => target),
      );
      const leadingHere = mentions.filter(({ target, folderId }) => follow(target, folderId) === id);
      return wholeList([...new Map(leadingHere.map(({ target: _, ...page }) => [page.id, page])).values()]);
    }),

    operation(completeTitle, "owner", async (tx, { query }) => wholeList(await completions(tx, query))),
  ],
};

function placeOf(tx: Tx, id: string): Promise<{ title: string; folderId: string | null } | undefined> {
  return tx.db
    .selectFrom("documents")
    .select(["title", "folderId"])
    .where(reachableDocuments(tx))
    .where("id", "=", id)
    .executeTakeFirst();
}
