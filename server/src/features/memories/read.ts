import type { List } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import type { Memory, MemoryState } from "@wiki/contract/memories";
import { type SelectQueryBuilder, sql } from "kysely";
import { found } from "../../core/errors.ts";
import { newestFirst, wholeList } from "../../core/paging.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";
import { rank } from "../search/rank.ts";
import { queryTerms, termsOf } from "../search/terms.ts";
import { TextIndex } from "../search/text-index.ts";
import { type KeptMemories, type KeptMemory, keptMemories } from "./kept.ts";

/** The share of a proposal's terms that a kept memory needs to be shown beside it. */
const SIMILAR_FROM = 0.5;

type Row = Omit<Memory, "similar">;

export async function readMemory(tx: Tx, id: string): Promise<Memory> {
  const [memory] = await withSimilar(tx, await selectMemories(tx).where("id", "=", id).execute());
  return found(memory, "memory");
}

export async function findMemories(
  tx: Tx,
  { state, query, cursor }: { state?: MemoryState; query?: string; cursor?: string },
): Promise<List<Memory>> {
  const inState = state ? selectMemories(tx).where("state", "=", state) : selectMemories(tx);
  if (!query?.trim()) {
    const { items, nextCursor } = await newestFirst(inState, "memories.createdAt", cursor);
    return { items: await withSimilar(tx, items), nextCursor };
  }
  const index = state === "kept" ? (await keptMemories(tx)).index : indexOf(await inState.execute());
  const exact = rank(index, query, { limit: limits.pageSize });
  const { ids } =
    exact.ids.length > 0 ? exact : rank(index, query, { limit: limits.pageSize, loosely: true });
  const rows = await inState.where(sql<boolean>`id = any(${ids})`).execute();
  return wholeList(
    await withSimilar(
      tx,
      rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
    ),
  );
}

function indexOf(rows: Row[]): TextIndex {
  const index = new TextIndex();
  for (const { id, text } of rows) index.set(id, text);
  return index;
}

function selectMemories(tx: Tx): SelectQueryBuilder<Tables, "memories", Row> {
  const label = sql<
    string | null
  >`(select label from runs where runs.owner_id = memories.owner_id and runs.id = source_run_id)`;
  return tx.db
    .selectFrom("memories")
    .select([
      "id",
      "text",
      "kind",
      "state",
      "pinned",
      "proposed",
      "replacesId",
      "sourceRunId",
      "createdAt",
      label.as("sourceLabel"),
    ])
    .where("ownerId", "=", tx.userId);
}

async function withSimilar(tx: Tx, rows: Row[]): Promise<Memory[]> {
  const kept = rows.some(({ state }) => state === "pending") ? await keptMemories(tx) : undefined;
  return rows.map((row) => {
    if (!kept || row.state !== "pending") return { ...row, similar: null };
    const similar = kept.byId.get(row.replacesId ?? "") ?? mostAlike(kept, row.text);
    return { ...row, similar: similar ? { id: similar.id, text: similar.text } : null };
  });
}

function mostAlike({ index, byId }: KeptMemories, text: string): KeptMemory | undefined {
  const closest = byId.get(rank(index, text, { limit: 1 }).ids[0] ?? "");
  const held = new Set(termsOf(closest?.text ?? ""));
  const asked = queryTerms(text);
  return asked.filter((term) => held.has(term)).length >= SIMILAR_FROM * asked.length ? closest : undefined;
}
