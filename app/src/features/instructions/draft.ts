import type { Brief, BriefContent } from "@wiki/contract/brief";
import { create } from "zustand";

/** Unsaved edits and the version they began from. They outlive leaving the screen, and a refetch never replaces them. */
export const useBriefDrafts = create<Record<string, { base: Brief; content: BriefContent } | undefined>>(
  () => ({}),
);

/** The owner's own words, for showing what changed between two briefs. */
export function briefLines({ name, rules, behaviour }: BriefContent): string {
  return [name && `Name: ${name}`, ...rules.map((rule) => `Rule: ${rule}`), behaviour]
    .filter(Boolean)
    .join("\n");
}
