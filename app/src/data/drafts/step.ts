import { fitsInDocument, saveDocument, UNTITLED } from "@wiki/contract/documents";
import { TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import {
  type Attempt,
  type Content,
  contentOf,
  dueAt,
  type Entry,
  mergeContent,
  type Problem,
  type Shown,
  type Snapshot,
  sameContent,
  snapshotOf,
} from "./entry.ts";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;
/** Long enough for every tab to have fetched the saved version. */
const KEEP_SAVED_MS = 10 * 60_000;

export type Answer =
  { kind: "saved"; version: number } | { kind: "unanswered" } | { kind: "folder_deleted" } | Problem;

export type QueueEvent =
  | { type: "edited"; from: Shown; content: Content; sendAt: number | undefined }
  | { type: "saveAsked"; auto: boolean }
  | { type: "held" }
  | { type: "due"; saveId: string }
  | { type: "answered"; saveId: string; answer: Answer }
  | { type: "woke" }
  /** A conflict is settled: `content` goes on top of their version. */
  | { type: "resolved"; content: Content }
  | { type: "discarded" };

export type Effect =
  | { type: "send"; attempt: Attempt }
  /** Another tab's draft that would otherwise be overwritten. */
  | { type: "saveCopy"; content: Content }
  | { type: "tell"; message: string };

export interface Step {
  entry: Entry | undefined;
  effect?: Effect;
}

/** The whole save queue, for one page. It reads no clock and touches nothing. */
export function step(entry: Entry | undefined, event: QueueEvent & { id: string; now: number }): Step {
  const { id, now } = event;
  if (event.type === "edited") return edited(entry, event);
  if (!entry?.draft) return { entry: entry && now - entry.changedAt < KEEP_SAVED_MS ? entry : undefined };
  const { draft, base, attempt, retry, problem } = entry;
  switch (event.type) {
    case "saveAsked": {
      const stays = problem?.kind === "conflict" || event.auto ? problem : check(draft);
      const asked = { sendAt: now, auto: event.auto, retry: retry && { ...retry, at: now } };
      return { entry: { ...entry, ...asked, problem: stays } };
    }
    case "held":
      return { entry: entry.auto ? { ...entry, sendAt: undefined } : entry };
    case "due": {
      if ((dueAt(entry) ?? Infinity) > now) return { entry };
      const frozen = attempt ?? { ...draft, version: base.version, saveId: event.saveId, auto: entry.auto };
      return { entry: { ...entry, attempt: frozen }, effect: { type: "send", attempt: frozen } };
    }
    case "answered":
      return attempt?.saveId === event.saveId
        ? answered(entry, draft, attempt, event.answer, now)
        : { entry };
    case "woke": {
      const sooner = retry && { ...retry, at: Math.min(retry.at, retry.failedAt + FIRST_RETRY_MS) };
      return { entry: { ...entry, retry: sooner } };
    }
    case "resolved": {
      if (problem?.kind !== "conflict") return { entry };
      const settled = { id, base: problem.theirs, sendAt: now, auto: false, changedAt: now };
      return { entry: withDraft(settled, event.content) };
    }
    case "discarded":
      return { entry: undefined };
  }
}

function edited(
  entry: Entry | undefined,
  { id, now, from, content, sendAt }: Extract<QueueEvent, { type: "edited" }> & { id: string; now: number },
): Step {
  const timing = { sendAt, auto: true, changedAt: now };
  if (!entry?.draft) {
    // The text that was typed over may have been saved in the meantime.
    const saved = entry && entry.base.version > from.base.version && sameContent(entry.base, from.content);
    return { entry: withDraft({ id, base: saved ? entry.base : from.base, ...timing }, content) };
  }
  const merged = sameContent(entry.draft, from.content)
    ? content
    : mergeContent(from.content, content, entry.draft);
  return {
    entry: withDraft({ ...entry, ...timing, ...(!merged && { base: from.base }) }, merged ?? content),
    effect: merged ? undefined : { type: "saveCopy", content: entry.draft },
  };
}

function answered(entry: Entry, draft: Content, attempt: Attempt, answer: Answer, now: number): Step {
  const open = { ...entry, attempt: undefined, retry: undefined, changedAt: now };
  switch (answer.kind) {
    case "unanswered": {
      const failures = (entry.retry?.failures ?? 0) + 1;
      const wait = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      return { entry: { ...entry, retry: { failures, failedAt: now, at: now + wait } } };
    }
    case "saved":
      return {
        entry: withDraft({ ...open, base: { ...contentOf(attempt), version: answer.version } }, draft),
      };
    case "folder_deleted": {
      if (draft.folderId !== attempt.folderId) return { entry: open };
      const folderId = entry.base.folderId === draft.folderId ? null : entry.base.folderId;
      const place = folderId ? "stays where it was" : "is saved outside any folder";
      return {
        entry: withDraft(open, { ...draft, folderId }),
        effect: { type: "tell", message: `That folder was deleted, so the page ${place}.` },
      };
    }
    case "conflict":
      return { entry: conflicted(open, draft, attempt, snapshotOf(answer.theirs)) };
    default: {
      const aboutOlderText = !outlastsEdits(answer) && !sameContent(draft, attempt);
      return { entry: aboutOlderText ? withDraft(open, draft) : { ...open, problem: answer } };
    }
  }
}

/** Nobody needs to choose when the other side only moved the page, or wrote just what was sent. */
function conflicted(entry: Entry, draft: Content, attempt: Attempt, theirs: Snapshot): Entry {
  const known = [attempt, entry.base].find(
    ({ title, body }) => body === theirs.body && (title.trim() || UNTITLED) === theirs.title,
  );
  if (!known) return { ...entry, problem: { kind: "conflict", theirs } };
  const folderId = draft.folderId === entry.base.folderId ? theirs.folderId : draft.folderId;
  return withDraft({ ...entry, base: { ...theirs, title: known.title } }, { ...draft, folderId });
}

function withDraft(entry: Entry, draft: Content): Entry {
  const { id, base, attempt, problem, changedAt } = entry;
  if (problem && outlastsEdits(problem)) return { ...entry, draft };
  if (!attempt && base.version > 0 && sameContent(draft, base)) return { id, base, auto: true, changedAt };
  return { ...entry, draft, problem: check(draft) };
}

function outlastsEdits({ kind }: Problem): boolean {
  return kind !== "too_large" && kind !== "refused";
}

const SavedContent = saveDocument.input.pick({ title: true, body: true });

function check(content: Content): Problem | undefined {
  if (!fitsInDocument(content.body)) return { kind: "too_large", message: TOO_LARGE_MESSAGE };
  const issue = SavedContent.safeParse(content).error?.issues[0];
  const part = issue?.path[0] === "title" ? "title" : "text";
  return issue && { kind: "refused", message: `The ${part} cannot be saved. ${issue.message}` };
}
