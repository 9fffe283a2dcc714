import { mergeText } from "@wiki/contract/merge";

export interface Content {
  title: string;
  body: string;
  folderId: string | null;
}

/** A page as the server held it. Version 0 is a page that it has not heard of. */
export interface Snapshot extends Content {
  version: number;
}

/** What an editor shows, and the server's version beneath it. */
export interface Shown {
  content: Content;
  base: Snapshot;
}

export interface Attempt extends Snapshot {
  saveId: string;
  auto: boolean;
}

export type Problem =
  | { kind: "conflict"; theirs: Snapshot }
  | { kind: "too_large" | "refused" | "trashed" | "page_deleted"; message: string };

/** One page in the save queue. */
export interface Entry {
  id: string;
  base: Snapshot;
  /** The newest text, for as long as the server lacks it. */
  draft?: Content;
  /** When to send the draft. Without it the draft waits for Save. */
  sendAt?: number;
  auto: boolean;
  /** Sent again exactly as it is, until the server answers. */
  attempt?: Attempt;
  retry?: { failures: number; failedAt: number; at: number };
  /** Needs the person. Nothing is sent meanwhile. */
  problem?: Problem;
  changedAt: number;
}

export type SaveStatus = "Saved" | "Saving" | "Offline – will retry" | "Too large" | "Not saved" | "Conflict";

export function statusOf(entry: Entry | undefined, online: boolean): SaveStatus {
  if (!entry?.draft) return "Saved";
  if (entry.problem?.kind === "conflict") return "Conflict";
  if (entry.problem?.kind === "too_large") return "Too large";
  if (entry.problem || entry.sendAt === undefined) return "Not saved";
  return entry.retry || !online ? "Offline – will retry" : "Saving";
}

/** When the entry next has something to send. */
export function dueAt({ attempt, retry, problem, draft, sendAt }: Entry): number | undefined {
  if (attempt) return retry?.at ?? 0;
  return draft && !problem ? sendAt : undefined;
}

/** The draft if there is one, and otherwise the newest version that this device has seen. */
export function newestOf(entry: Entry | undefined, fetched: Snapshot): Shown {
  const base = entry && (entry.draft || entry.base.version >= fetched.version) ? entry.base : fetched;
  return { base, content: entry?.draft ?? contentOf(base) };
}

export function contentOf({ title, body, folderId }: Content): Content {
  return { title, body, folderId };
}

export function snapshotOf(page: Snapshot): Snapshot {
  return { ...contentOf(page), version: page.version };
}

export function sameContent(a: Content, b: Content): boolean {
  return a.title === b.title && a.folderId === b.folderId && a.body === b.body;
}

/** Both sides' changes, or null when they overlap. If both moved the page, my folder wins. */
export function mergeContent(base: Content, mine: Content, theirs: Content): Content | null {
  const title = mergeText(base.title.trim(), mine.title.trim(), theirs.title.trim());
  const body = mergeText(base.body, mine.body, theirs.body);
  if (title === null || body === null) return null;
  return {
    title: title === mine.title.trim() ? mine.title : title,
    body,
    folderId: mine.folderId === base.folderId ? theirs.folderId : mine.folderId,
  };
}
