import { create } from "zustand";
import { readStored, storedKeys, updateStored } from "../storage";
import { tellOtherTabs } from "../tabs";
import type { Entry } from "./entry.ts";

interface Drafts {
  loaded: boolean;
  entries: Record<string, Entry>;
  /** Pages whose entry the device refused to store, which therefore lives in memory only. */
  unstored: string[];
}

const NO_DRAFTS: Drafts = { loaded: false, entries: {}, unstored: [] };

/** This tab's copy of the signed-in account's save queue. */
export const useDrafts = create<Drafts>(() => NO_DRAFTS);

function draftsPrefix(userId: string): string {
  return `${userId}/drafts/`;
}

export interface DraftStore {
  load(): Promise<void>;
  refresh(key: string): Promise<void>;
  update(id: string, change: (entry: Entry | undefined) => Entry | undefined): Promise<void>;
  close(): void;
}

/** Keeps `useDrafts` in step with what the device stores for one account. */
export function openDraftStore(userId: string): DraftStore {
  const prefix = draftsPrefix(userId);
  let closed = false;
  const isUnstored = (id: string): boolean => useDrafts.getState().unstored.includes(id);

  function show(id: string, entry: Entry | undefined, stored: boolean): void {
    if (closed) return;
    useDrafts.setState(({ entries: { [id]: _, ...others }, unstored }) => ({
      entries: entry ? { ...others, [id]: entry } : others,
      unstored: [...unstored.filter((other) => other !== id), ...(stored ? [] : [id])],
    }));
  }

  async function refresh(key: string): Promise<void> {
    const id = key.slice(prefix.length);
    if (key.startsWith(prefix) && !isUnstored(id)) show(id, await readStored(key), true);
  }

  return {
    refresh,
    async load() {
      await Promise.allSettled((await storedKeys(prefix).catch(() => [])).map(refresh));
      if (!closed) useDrafts.setState({ loaded: true });
    },
    async update(id, change) {
      const inMemory = (): Entry | undefined => (closed ? undefined : useDrafts.getState().entries[id]);
      let next: Entry | undefined;
      try {
        await updateStored<Entry>(prefix + id, (stored) => {
          next = change(isUnstored(id) ? inMemory() : stored);
          return next;
        });
        tellOtherTabs(prefix + id);
        show(id, next, true);
      } catch {
        // A full disk must not also stop the text from reaching the server.
        show(id, change(inMemory()), false);
      }
    },
    close() {
      closed = true;
      useDrafts.setState(NO_DRAFTS);
    },
  };
}

/** How many pages have text that the server lacks. */
export function unsentDraftCount(): number {
  return Object.values(useDrafts.getState().entries).filter((entry) => entry.draft).length;
}
