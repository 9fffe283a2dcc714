import { hideSharedPage, listSharedIds, listSharedWithMe } from "@wiki/contract/shares";
import { sql } from "kysely";
import { found } from "../../core/errors.ts";
import { type Operation, operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";

export const recipientOperations: Operation[] = [
  operation(listSharedWithMe, "person", (tx, { hidden, cursor }) =>
    newestFirst(
      tx.db
        .selectFrom("sharedPages")
        .select(["id", "title", "sharedBy", "role", "hiddenByRecipient", "sharedAt", "updatedAt"])
        .where("hiddenByRecipient", "=", hidden === "true"),
      "sharedPages.sharedAt",
      cursor,
    ),
  ),

  operation(listSharedIds, "person", async ({ db }) => ({
    ids: (await db.selectFrom("sharedPages").select("id").execute()).map(({ id }) => id),
  })),

  operation(hideSharedPage, "person", async (tx, { id, hidden }) => {
    const { rows } = await sql<{
      done: true | null;
    }>`select hide_shared_page(${id}, ${hidden}) as done`.execute(tx.db);
    found(rows[0]?.done, "page");
    return {};
  }),
];
