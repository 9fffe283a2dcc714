import { UNTITLED } from "@wiki/contract/documents";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import { hashTitle } from "../documents/read.ts";
import { hashName } from "./resolve.ts";

/** Keeps a former title as an alias. One that was typed in passing is kept only if a link uses it. */
export async function rememberTitle(
  tx: Tx,
  { id, title }: { id: string; title: string },
  { onlyIfLinked }: { onlyIfLinked: boolean },
): Promise<void> {
  const nameHash = hashName(tx, title);
  await sql`insert into aliases (owner_id, document_id, title_hash, name_hash)
    select ${tx.userId}::uuid, ${id}::uuid, ${hashTitle(tx, title)}, ${nameHash}
    where ${!onlyIfLinked && title !== UNTITLED}
      or exists (select from links where owner_id = ${tx.userId} and name_hash = ${nameHash})
    on conflict do nothing`.execute(tx.db);
}

export async function forgetUnusedTitles(tx: Tx, documentId: string): Promise<void> {
  await sql`delete from aliases where owner_id = ${tx.userId} and document_id = ${documentId}
    and not exists (select from links where owner_id = aliases.owner_id and name_hash = aliases.name_hash)`.execute(
    tx.db,
  );
}
