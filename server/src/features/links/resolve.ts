import { comparable } from "@wiki/contract/fields";
import { sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import type { Tx } from "../../core/transaction.ts";
import { hashTitle } from "../documents/read.ts";
import { FolderTree } from "../folders/tree.ts";

const MOST_SLASHES_IN_TITLE = 8;

interface Candidate {
  id: string;
  folderId: string | null;
  titleHash: string;
  former: boolean;
}

/** The hash that a title shares with every link that may lead to it. */
export function hashName(tx: Tx, titleOrTarget: string): string {
  return hashTitle(tx, withoutExtension(titleOrTarget).split("/").at(-1) ?? "");
}

/**
 * Prepares to follow these wikilink targets. Among the pages that fit one, one in the named folder wins, then a current
 * title over a former one, then one beside the linking page, then the oldest.
 */
export async function linkResolver(
  tx: Tx,
  targets: readonly string[],
): Promise<(target: string, fromFolderId: string | null) => string | null> {
  const readings = new Map([...new Set(targets)].map((target) => [target, readingsOf(tx, target)]));
  const hashes = [...readings.values()].flat().map(({ titleHash }) => titleHash);
  const { rows } = await sql<Candidate>`
    select id, folder_id, title_hash, false as former, created_at from documents
    where ${reachableDocuments(tx)} and title_hash = any(${hashes})
    union all
    select id, folder_id, aliases.title_hash, true, created_at from aliases
    join documents on documents.owner_id = aliases.owner_id and documents.id = aliases.document_id
    where ${reachableDocuments(tx)} and aliases.title_hash = any(${hashes})
    order by created_at, id`.execute(tx.db);
  const byTitle = Map.groupBy(rows, ({ titleHash }) => titleHash);
  const tree = targets.some((target) => target.includes("/")) ? await FolderTree.load(tx) : undefined;

  return (target, fromFolderId) => {
    let best: { id: string | null; flaws: number } = { id: null, flaws: Number.POSITIVE_INFINITY };
    for (const { folder, titleHash } of readings.get(target) ?? []) {
      for (const { id, folderId, former } of byTitle.get(titleHash) ?? []) {
        // A page outside the named folder still fits, since folders get renamed and pages move.
        const elsewhere = folder !== "" && !comparable(`/${tree?.pathOf(folderId)}`).endsWith(`/${folder}`);
        const flaws = 4 * Number(elsewhere) + 2 * Number(former) + Number(folderId !== fromFolderId);
        if (flaws < best.flaws) best = { id, flaws };
      }
    }
    return best.id;
  };
}

/** A slash may end a folder or be part of the title, and so may `.md`. Longer titles come first. */
export function readingsOf(tx: Tx, target: string): { folder: string; title: string; titleHash: string }[] {
  return [...new Set([target, withoutExtension(target)])].flatMap((spelling) => {
    const parts = spelling.split("/");
    return [...parts.keys()].slice(-1 - MOST_SLASHES_IN_TITLE).map((start) => ({
      folder: parts
        .slice(0, start)
        .map(comparable)
        .filter((part) => !/^\.{0,2}$/.test(part))
        .join("/"),
      title: parts.slice(start).join("/").trim(),
      titleHash: hashTitle(tx, parts.slice(start).join("/")),
    }));
  });
}

function withoutExtension(target: string): string {
  return target.trim().replace(/\.md$/i, "");
}
