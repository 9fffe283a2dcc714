import { getReceipt, type Receipt, type UndoItem } from "@wiki/contract/receipts";
import { sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import { found } from "../../core/errors.ts";
import { operation } from "../../core/operation.ts";
import type { Tx } from "../../core/transaction.ts";
import { outputsOf } from "./outputs.ts";
import { proposalsOf } from "./proposals.ts";
import { renamesOf } from "./renames.ts";
import { pagesLeft } from "./undo-purged.ts";

export const receiptOperation = operation(getReceipt, "owner", async (tx, { id }) => {
  const agent = sql<string | null>`(select c.label from connections c
    where c.owner_id = runs.owner_id and c.id = runs.connection_id and c.kind != 'builtin')`;
  const query = tx.db
    .selectFrom("runs")
    .select(["briefVersion", "memoryIds", "commentIds", "undoneAt", agent.as("agent")])
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id);
  const { memoryIds, commentIds, undoneAt, ...run } = found(await query.executeTakeFirst(), "run");
  const changes = {
    outputs: await outputsOf(tx, id),
    renamedFolders: await renamesOf(tx, id),
    proposals: (await proposalsOf(tx, id)).map(({ actedOn: _, ...proposal }) => proposal),
  };
  return {
    ...run,
    ...changes,
    left: undoneAt ? await leftovers(tx, id, changes) : [],
    memories: await tx.db
      .selectFrom("memories")
      .select(["id", "text"])
      .where("ownerId", "=", tx.userId)
      .where(sql<boolean>`id = any(${memoryIds})`)
      .orderBy("id")
      .execute(),
    comments: await tx.db
      .selectFrom("comments")
      .select(["id", "documentId", "body", "handledByRunId", "outcome", "reply"])
      .where("ownerId", "=", tx.userId)
      .where(sql<boolean>`id = any(${commentIds})`)
      .orderBy("id")
      .execute(),
    pages: await tx.db
      .selectFrom("documents")
      .select(["id", "title"])
      .where(reachableDocuments(tx))
      .where("id", "in", (eb) =>
        eb
          .selectFrom("runPages")
          .select("documentId")
          .where("ownerId", "=", tx.userId)
          .where("runId", "=", id),
      )
      .orderBy("id")
      .execute(),
  };
});

async function leftovers(
  tx: Tx,
  runId: string,
  { renamedFolders, proposals }: Pick<Receipt, "renamedFolders" | "proposals">,
): Promise<Receipt["left"]> {
  const items: UndoItem[] = [
    ...(await pagesLeft(tx, runId)),
    ...renamedFolders.map(({ id, name }) => ({ id, kind: "folder" as const, text: name })),
    ...proposals.map(({ state: _, ...item }) => item),
  ];
  const rows = await tx.db
    .selectFrom("runLeftovers")
    .select(["id", "reason"])
    .where("ownerId", "=", tx.userId)
    .where("runId", "=", runId)
    .execute();
  const reasons = Map.groupBy(rows, ({ id }) => id);
  return items.flatMap((item) => reasons.get(item.id)?.map(({ reason }) => ({ ...item, reason })) ?? []);
}
