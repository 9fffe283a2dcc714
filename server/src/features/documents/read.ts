import type { Document, DocumentKind, DocumentSummary } from "@wiki/contract/documents";
import { comparable } from "@wiki/contract/fields";
import { type AliasedRawBuilder, type Expression, type SelectQueryBuilder, type SqlBool, sql } from "kysely";
import { reachableDocuments } from "../../core/access.ts";
import { found } from "../../core/errors.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Tables } from "../../storage/tables/index.ts";

/** What a revision holds. */
export interface Content {
  title: string;
  body: string;
  folderId: string | null;
}

export interface CurrentDocument extends Content {
  id: string;
  kind: DocumentKind;
  version: number;
}

type SummaryRow = Omit<DocumentSummary, "updatedBy"> & {
  updatedByKind: DocumentSummary["authorKind"];
  updatedByRunId: string | null;
  updatedByLabel: string | null;
};

export async function loadDocument(
  tx: Tx,
  id: string,
  ...alongside: AliasedRawBuilder<boolean, "noted">[]
): Promise<CurrentDocument> {
  const document = await tx.db
    .selectFrom("documents")
    .select(["id", "title", "body", "folderId", "kind", "version"])
    .select(alongside)
    .where(reachableDocuments(tx))
    .where("id", "=", id)
    .executeTakeFirst();
  return found(
    document,
    "page",
    tx.actor.kind === "agent" ? "Get its id from search or list_documents." : "",
  );
}

/** Fails unless the actor may reach the page. */
export async function requireDocument(tx: Tx, id: string): Promise<void> {
  const query = tx.db.selectFrom("documents").select("id").where(reachableDocuments(tx)).where("id", "=", id);
  found(await query.executeTakeFirst(), "page");
}

/** The document as the app shows it. */
export async function readDocument(tx: Tx, id: string): Promise<Document> {
  const row = await selectSummaries(tx, reachableDocuments(tx))
    .select("documents.body")
    .where("documents.id", "=", id)
    .executeTakeFirst();
  return withAuthor(found(row, "page"));
}

export function selectSummaries(
  tx: Tx,
  rows: Expression<SqlBool>,
): SelectQueryBuilder<Tables, "documents", SummaryRow> {
  return tx.db
    .selectFrom("documents")
    .select(["id", "ownerId", "folderId", "title", "kind", "authorKind", "version"])
    .select(["createdAt", "updatedAt", "deletedAt", "updatedByKind", "updatedByRunId"])
    .select(["seenVersion", sql<boolean>`agent_version > seen_version`.as("unseenAgentEdit")])
    .select((eb) =>
      eb
        .selectFrom("runs")
        .select("runs.label")
        .whereRef("runs.ownerId", "=", "documents.ownerId")
        .whereRef("runs.id", "=", "documents.updatedByRunId")
        .as("updatedByLabel"),
    )
    .where(rows);
}

export function withAuthor<Row extends SummaryRow>({
  updatedByKind: kind,
  updatedByRunId: runId,
  updatedByLabel: label,
  ...summary
}: Row): Omit<Row, "updatedByKind" | "updatedByRunId" | "updatedByLabel"> &
  Pick<DocumentSummary, "updatedBy"> {
  return { ...summary, updatedBy: { kind, runId, label } };
}

export function hashTitle(tx: Tx, title: string): string {
  return tx.hash("title", comparable(title));
}

/** The id of a page with this title in this folder, if there is one. */
export async function findByTitle(
  tx: Tx,
  title: string,
  folderId: string | null,
): Promise<string | undefined> {
  const pages = await tx.db
    .selectFrom("documents")
    .select(["id", "folderId"])
    .where(reachableDocuments(tx))
    .where("titleHash", "=", hashTitle(tx, title))
    .where("kind", "=", "page")
    .execute();
  return pages.find((page) => page.folderId === folderId)?.id;
}

export function documentUrl(tx: Tx, id: string): string {
  return `${tx.services.publicUrl}/documents/${id}`;
}
