import { create } from "zustand";

interface CommentDraft {
  body: string;
  quote: string | null;
}

const BLANK: CommentDraft = { body: "", quote: null };

// Kept outside the form, so that closing the sheet or leaving the page loses nothing typed.
const useDraftsByPage = create<Record<string, CommentDraft>>(() => ({}));

export function useCommentDraft(documentId: string): CommentDraft {
  return useDraftsByPage((drafts) => drafts[documentId] ?? BLANK);
}

export function changeCommentDraft(documentId: string, change: Partial<CommentDraft>): void {
  useDraftsByPage.setState((drafts) => ({ [documentId]: { ...(drafts[documentId] ?? BLANK), ...change } }));
}
