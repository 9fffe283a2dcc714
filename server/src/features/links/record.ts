import { limits } from "@wiki/contract/limits";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import type { Cipher } from "../../storage/sealing.ts";
import { sharedEnds } from "../documents/undo-record.ts";
import { hashName } from "./resolve.ts";

const LINE_FEED = 10;
const MAY_LINK = /\[\[|\.md\b/i;
/** A link, or a fence that turns the links below it into code. */
const AFFECTS_LINKS = /\[\[|\.md\b|```|~~~/i;

/** Brings a page's rows of `links` up to date. An edit that is nowhere near a link costs no parsing and no query. */
export async function recordLinks(tx: Tx, documentId: string, before: string, after: string): Promise<void> {
  if (!MAY_LINK.test(before) && !MAY_LINK.test(after)) return;
  if (!changedLines(before, after).some((lines) => AFFECTS_LINKS.test(lines))) return;
  if (MAY_LINK.test(before)) {
    await tx.db
      .deleteFrom("links")
      .where("ownerId", "=", tx.userId)
      .where("documentId", "=", documentId)
      .execute();
  }
  const links = await linksIn(tx, after);
  if (links.length === 0) return;
  const sealed = links.map(({ target }) => target);
  const hashes = links.map(({ nameHash }) => nameHash);
  await sql`insert into links (owner_id, document_id, target, name_hash)
    select ${tx.userId}::uuid, ${documentId}::uuid, * from unnest(${sealed}::bytea[], ${hashes}::text[])`.execute(
    tx.db,
  );
}

export async function linksIn(tx: Tx, body: string): Promise<{ target: Cipher<string>; nameHash: string }[]> {
  if (!MAY_LINK.test(body)) return [];
  const { linkTargets } = await import("@wiki/contract/markdown/outline");
  return linkTargets(body)
    .slice(0, limits.backlinksFromPage)
    .map((target) => ({ target: tx.seal(target), nameHash: hashName(tx, target) }));
}

/** Of each text, the whole lines in which the two differ. */
function changedLines(before: string, after: string): string[] {
  const texts = [Buffer.from(before), Buffer.from(after)] as const;
  const { head, tail } = sharedEnds(...texts);
  const addsLinesAtEnd = head === texts[0].length && texts[1][head] === LINE_FEED;
  const start = addsLinesAtEnd ? head : texts[0].subarray(0, head).lastIndexOf(LINE_FEED) + 1;
  return texts.map((text) => {
    const end = text.indexOf(LINE_FEED, text.length - tail);
    return text.toString("utf8", start, end === -1 ? text.length : end);
  });
}
