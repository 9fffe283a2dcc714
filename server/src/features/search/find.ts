import type { SearchHit } from "@wiki/contract/search";
import { isLimitedToFolders, reachableDocuments } from "../../core/access.ts";
import type { Actor } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { documentUrl } from "../documents/read.ts";
import { FolderTree } from "../folders/tree.ts";
import { keptMemories } from "../memories/kept.ts";
import { PageIndex, pageIndexes } from "./page-index.ts";
import { snippetOf } from "./snippet.ts";
import { type Match, rank } from "./text-index.ts";

const MEMORY_SHARE = 0.3;

interface Request {
  query: string;
  folder: string | undefined;
  limit: number;
  runLogs: boolean;
}

export async function find({ services, actor }: Call<Actor>, request: Request): Promise<SearchHit[]> {
  const indexes = pageIndexes(services);
  const index = indexes.get(actor.userId) ?? new PageIndex();
  indexes.set(actor.userId, index);
  const hits = await transact(services, actor, "reads", async (tx) =>
    (await isCurrent(tx, index)) ? findIn(tx, index, request) : null,
  );
  if (hits) return hits;
  await index.catchUp(services, actor.userId);
  return transact(services, actor, "reads", (tx) => findIn(tx, index, request));
}

async function isCurrent({ db, userId }: Tx, { changeNumber }: PageIndex): Promise<boolean> {
  const newer = db
    .selectFrom("documents")
    .select("id")
    .where("ownerId", "=", userId)
    .where("changeNumber", ">", changeNumber);
  return changeNumber >= 0 && !(await newer.orderBy("changeNumber").limit(1).executeTakeFirst());
}

async function findIn(
  tx: Tx,
  index: PageIndex,
  { query, folder, limit, runLogs }: Request,
): Promise<SearchHit[]> {
  const admitsPlace = await placeFilter(tx, folder, runLogs);
  const admits = (id: string): boolean => admitsPlace(index.places.get(id) ?? "log:");
  const memories =
    folder || (tx.actor.kind === "agent" && !tx.actor.readsMemories) ? undefined : await keptMemories(tx);
  for (const loosely of [false, true]) {
    const pages = await confirm(tx, rank(index.text, query, { loosely, admits }), limit);
    const remembered = (memories ? rank(memories.index, query, { loosely }) : []).slice(
      0,
      Math.max(Math.floor(limit * MEMORY_SHARE), limit - pages.length),
    );
    const url = `${tx.services.publicUrl}/memory?tab=kept`;
    const hits = remembered.map(
      ({ id }): SearchHit => ({
        id,
        kind: "memory",
        title: "Memory",
        url,
        snippet: memories?.byId.get(id)?.text ?? "",
      }),
    );
    // Scores of two indexes do not compare, so memories follow the pages and get a share of the list.
    if (pages.length + hits.length > 0) return [...pages.slice(0, limit - hits.length), ...hits];
  }
  return [];
}

async function placeFilter(
  tx: Tx,
  folder: string | undefined,
  runLogs: boolean,
): Promise<(place: string) => boolean> {
  const limited = isLimitedToFolders(tx);
  if (!folder && !limited) return (place) => runLogs || !place.startsWith("log:");
  const tree = await FolderTree.load(tx);
  const top = tree.find(folder ?? "");
  const places = new Set(
    tree
      .all()
      .filter(({ id }) => !top || tree.lineage(id).some((above) => above.id === top))
      .map(({ id }) => id),
  );
  if (!top && !limited) places.add("");
  if (runLogs && tx.actor.kind === "agent") places.add(`log:${tx.actor.connectionId}`);
  return (place) => places.has(place);
}

/** The database has the last word on what the actor may see, and on pages erased since they were indexed. */
async function confirm(tx: Tx, matches: Match[], limit: number): Promise<SearchHit[]> {
  const hits: SearchHit[] = [];
  for (let from = 0; from < matches.length && hits.length < limit; from += limit) {
    const batch = matches.slice(from, from + limit);
    const pages = await tx.db
      .selectFrom("documents")
      .select(["id", "kind", "title", "body"])
      .where(reachableDocuments(tx))
      .where((eb) => eb("id", "=", eb.fn.any(eb.val(batch.map(({ id }) => id)))))
      .execute();
    for (const { id, terms } of batch) {
      const page = pages.find((candidate) => candidate.id === id);
      if (page)
        hits.push({
          id,
          kind: page.kind,
          title: page.title,
          url: documentUrl(tx, id),
          snippet: snippetOf(page.body, terms),
        });
    }
  }
  return hits.slice(0, limit);
}
