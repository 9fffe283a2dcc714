import type { SearchHit } from "@wiki/contract/search";
import { sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import type { Actor } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { documentUrl } from "../documents/read.ts";
import { type KeptMemories, keptMemories } from "../memories/kept.ts";
import { type PageIndex, pageIndexes } from "./page-index.ts";
import { placeFilter } from "./places.ts";
import { type Progress, readProgress } from "./progress.ts";
import { type Ranking, rank } from "./rank.ts";
import { snippetOf } from "./snippet.ts";

const MEMORY_SHARE = 0.3;

interface Request {
  query: string;
  folder: string | undefined;
  limit: number;
  runLogs: boolean;
}

interface Found {
  hits: SearchHit[];
  terms: ReadonlySet<string>;
}

export async function find({ services, actor }: Call<Actor>, request: Request): Promise<Found> {
  const index = pageIndexes(services).of(actor.userId);
  const { progress, found } = await transact(services, actor, "reads", async (tx) => {
    const progress = await readProgress(tx);
    return { progress, found: index.isCurrent(progress) && (await findIn(tx, index, progress, request)) };
  });
  if (found) return found;
  await index.catchUp(services, actor.userId, progress);
  return transact(services, actor, "reads", (tx) => findIn(tx, index, progress, request));
}

async function findIn(
  tx: Tx,
  index: PageIndex,
  progress: Progress,
  { query, folder, limit, runLogs }: Request,
): Promise<Found> {
  const admits = await placeFilter(tx, folder, runLogs);
  const withMemories = !folder && (tx.actor.kind === "person" || tx.actor.readsMemories);
  const kept = withMemories ? await keptMemories(tx, progress) : undefined;
  for (const loosely of [false, true]) {
    const pages = rank(index.text, query, { limit, loosely, admits });
    // Scores of two indexes do not compare, so memories follow the pages and get a share of the list.
    const room = Math.max(Math.floor(limit * MEMORY_SHARE), limit - pages.ids.length);
    const memories = kept && room > 0 ? rank(kept.index, query, { limit: room, loosely }) : undefined;
    const remembered = kept && memories ? memoryHits(tx, kept, memories) : [];
    const hits = [...(await pageHits(tx, pages, limit - remembered.length)), ...remembered];
    if (hits.length > 0) return { hits, terms: new Set([...pages.terms, ...(memories?.terms ?? [])]) };
  }
  return { hits: [], terms: new Set() };
}

/** The database has the last word on what the actor may see. */
async function pageHits(tx: Tx, { ids, terms }: Ranking, limit: number): Promise<SearchHit[]> {
  if (ids.length === 0) return [];
  const pages = await tx.db
    .selectFrom("documents")
    .select(["id", "kind", "title", "body"])
    .where(reachableDocuments(tx))
    .where(sql<boolean>`id = any(${ids.slice(0, limit)})`)
    .execute();
  return pages
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ body, ...page }) => ({
      ...page,
      url: documentUrl(tx, page.id),
      snippet: snippetOf(body, terms),
    }));
}

function memoryHits({ services }: Tx, { byId }: KeptMemories, { ids }: Ranking): SearchHit[] {
  return ids.map((id) => ({
    id,
    kind: "memory",
    title: "Memory",
    url: `${services.publicUrl}/memory?tab=kept&id=${id}`,
    snippet: byId.get(id)?.text ?? "",
  }));
}
