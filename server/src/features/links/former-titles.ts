import { UNTITLED } from "@wiki/contract/documents";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import { hashTitle } from "../documents/read.ts";
import { hashName, readingsOf } from "./resolve.ts";

interface Spelling {
  documentId: string;
  titleHash: string;
  text: string;
}

/** Aliases are stored as hashes, so their words come from the page's history or, once that is purged, from a link. */
export async function formerTitles(tx: Tx): Promise<{ documentId: string; title: string }[]> {
  const { rows } = await sql<Spelling>`
    select a.document_id, a.title_hash, s.text from aliases a, lateral (
      select title as text, version from revisions where owner_id = a.owner_id and document_id = a.document_id
      union all
      select target, null from links where owner_id = a.owner_id and name_hash = a.name_hash
    ) s where a.owner_id = ${tx.userId} order by a.document_id, s.version`.execute(tx.db);
  const found = new Map<string, { documentId: string; title: string }>();
  for (const { documentId, titleHash, text } of rows) {
    const key = `${documentId} ${titleHash}`;
    if (found.has(key)) continue;
    const title =
      hashTitle(tx, text) === titleHash
        ? text
        : readingsOf(tx, text).find((reading) => reading.titleHash === titleHash)?.title;
    if (title) found.set(key, { documentId, title });
  }
  return [...found.values()];
}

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
