import type { Tx } from "../../core/transaction.ts";
import type { NewRow } from "./insert-rows.ts";

/** A page's record and those of its past, all but the text. */
export interface PageRows {
  page: Omit<NewRow<"documents">, "title" | "titleHash" | "body" | "folderId">;
  revisions: NewRow<"revisions">[];
  formerTitles: string[];
}

export interface PreparedPage {
  body: string;
  /** The archive's files to attach. */
  files: { path: string; name: string }[];
  /** What our own export knows besides. Other pages begin at their first version. */
  rows?(tx: Tx): PageRows;
}

/** A page of an archive, before its text is read. */
export interface PlannedPage {
  path: string;
  title: string;
  /** The names of its folders, from the top down. */
  folder: string[];
  /** May throw a `Skip`. */
  prepare(bytes: Uint8Array): PreparedPage;
  /** Of a page from our own export. */
  id?: string;
  inTrash?: boolean;
}

export interface Plan {
  folders: string[][];
  pages: PlannedPage[];
}

/** Leaves one file out, for the reason in its message. */
export class Skip extends Error {}
