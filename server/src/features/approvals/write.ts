import type { UpdateObject } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

export async function updateRequest(
  tx: Tx,
  id: string,
  change: UpdateObject<Tables, "outboundRequests">,
): Promise<void> {
  await tx.db
    .updateTable("outboundRequests")
    .set(change)
    .where("ownerId", "=", tx.userId)
    .where("id", "=", id)
    .execute();
  tx.hint("approvals", id);
}

/** An optional remark, where a blank one counts as none. */
export function sealNote(tx: Tx, note: string | undefined): ReturnType<typeof tx.seal<string>> | null {
  return note?.trim() ? tx.seal(note) : null;
}
