import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";

/** The change numbers of an owner's last write to a page, last erasure and last change to kept memories. */
export interface Progress {
  pages: number;
  erasure: number;
  memories: number;
}

export async function readProgress({ db, userId }: Tx): Promise<Progress> {
  const { rows } = await sql<Progress>`select
    coalesce((select change_number from documents where owner_id = ${userId}
      order by change_number desc limit 1), 0) as pages,
    coalesce(max(erasure), 0) as erasure, coalesce(max(memories), 0) as memories
    from search_stamps where owner_id = ${userId}`.execute(db);
  return rows[0] as Progress;
}

/** Takes text that is erased out of the stored snapshot too. Deleting a page does so by a trigger. */
export async function noteErasure({ db, userId }: Tx): Promise<void> {
  await sql`select note_erasure(${userId})`.execute(db);
}
