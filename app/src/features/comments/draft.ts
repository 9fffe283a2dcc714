import { create } from "zustand";

interface CommentDraft {
  body: string;
  quote: string | null;
}

const BLANK: CommentDraft = { body: "", quote: null };

// Kept outside the form, so that closing the sheet or leaving the page loses nothing typed.
const useDraftsByPage = create<Record<string, CommentDraft>>(() => ({}));

const useEditsByComment = create<Record<string, string | undefined>>(() => ({}));

/** The unsaved text of a comment that is being edited. */
export function useCommentEdit(id: string): [string | undefined, (text: string | undefined) => void] {
  return [useEditsByComment((edits) => edits[id]), (text) => useEditsByComment.setState({ [id]: text })];
}

export function useCommentDraft(documentId: string): CommentDraft {
  return useDraftsByPage((drafts) => drafts[documentId] ?? BLANK);
}

export function changeCommentDraft(documentId: string, change: Partial<CommentDraft>): void {
  useDraftsByPage.setState((drafts) => ({ [documentId]: { ...(drafts[documentId] ?? BLANK), ...change } }));
}
