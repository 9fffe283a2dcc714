import { type Document, getDocument, UNTITLED } from "@wiki/contract/documents";
import { useMemo } from "react";
import { useRead } from "../queries.ts";
import type { ApiError } from "../send.ts";
import { useUser } from "../session.ts";
import type { Entry } from "./entry.ts";
import { useDrafts } from "./store.ts";

export interface PageWithDraft {
  /** Its version is 0 while the page exists on this device only. */
  data: Document | undefined;
  error: ApiError | null;
  refetch(): unknown;
  /** What is shown has not reached the server yet. */
  unsent: boolean;
}

/** A page as its author last left it on this device: with the unsent draft, if there is one. */
export function usePage(id: string): PageWithDraft {
  const { data: fetched, error, errorUpdatedAt, refetch } = useRead(getDocument, { id });
  const entry = useDrafts((drafts) => drafts.entries[id]);
  const ownerId = useUser().id;
  const goneAt = error?.code === "not_found" ? errorUpdatedAt : 0;
  const data = useMemo(() => {
    if (!entry) return fetched;
    const justSaved = entry.base.version > (fetched?.version ?? 0) && entry.changedAt > goneAt;
    if (!entry.draft && !justSaved) return fetched;
    const page = { ...(fetched ?? unfetched(entry, ownerId)), ...entry.base, ...entry.draft };
    return { ...page, title: page.title.trim() || UNTITLED };
  }, [fetched, entry, ownerId, goneAt]);
  return { data, error: data && !fetched ? null : error, refetch, unsent: Boolean(entry?.draft) };
}

function unfetched({ id, base, changedAt }: Entry, ownerId: string): Document {
  const at = new Date(changedAt).toISOString();
  return {
    ...base,
    id,
    ownerId,
    kind: "page",
    authorKind: "user",
    updatedBy: { kind: "user", runId: null, label: null },
    createdAt: at,
    updatedAt: at,
    deletedAt: null,
    seenVersion: base.version,
    unseenAgentEdit: false,
  };
}
