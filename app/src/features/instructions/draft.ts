import type { Brief, BriefContent } from "@wiki/contract/brief";
import { useEffect } from "react";
import { create } from "zustand";
import { useSession } from "../../data/session.ts";
import { readStored, updateStored } from "../../data/storage";

interface BriefDraft {
  /** The version that the edits began from. */
  base: Brief;
  content: BriefContent;
}

/** Unsaved edits. A refetch never replaces them. Undefined until the device has been read. */
const useDraftStore = create<{ draft?: BriefDraft | null }>(() => ({}));

useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) useDraftStore.setState({ draft: undefined });
});

const storageKey = (): string => `${useSession.getState().user?.id}/brief-draft`;

export function useBriefDraft(): BriefDraft | null | undefined {
  useEffect(() => {
    void readStored<BriefDraft>(storageKey())
      .catch(() => undefined)
      .then((stored) =>
        useDraftStore.setState(({ draft }) => ({ draft: draft === undefined ? (stored ?? null) : draft })),
      );
  }, []);
  return useDraftStore(({ draft }) => draft);
}

/** Also keeps it on the device, so that it outlives a reload. */
export function setBriefDraft(draft: BriefDraft | null): void {
  useDraftStore.setState({ draft });
  updateStored(storageKey(), () => draft ?? undefined).catch((error) =>
    console.warn("The brief's draft was not stored.", error),
  );
}

/** What was typed while a save was under way stays as a draft on top of it. */
export function rebaseBriefDraft(saved: Brief): void {
  setBriefDraft({ base: saved, content: useDraftStore.getState().draft?.content ?? saved });
}

/** What saving would send. */
export function withoutBlankRules({ name, rules, behaviour }: BriefContent): BriefContent {
  return { name, rules: rules.filter((rule) => rule.trim() !== ""), behaviour };
}

export function isUnsaved(draft: BriefDraft | null | undefined): boolean {
  return draft ? briefLines(withoutBlankRules(draft.content)) !== briefLines(draft.base) : false;
}

/** The owner's own words, for showing what changed between two briefs. */
export function briefLines({ name, rules, behaviour }: BriefContent): string {
  return [name && `Name: ${name}`, ...rules.map((rule) => `Rule: ${rule}`), behaviour]
    .filter(Boolean)
    .join("\n");
}
