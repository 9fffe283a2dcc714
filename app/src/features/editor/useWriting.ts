import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import {
  type Content,
  type Entry,
  newestOf,
  type SaveStatus,
  type Snapshot,
  statusOf,
} from "../../data/drafts/entry.ts";
import { useSaveQueue } from "../../data/drafts/queue.ts";
import type { QueueEvent } from "../../data/drafts/step.ts";
import { useDrafts } from "../../data/drafts/store.ts";
import { startWriting } from "../../data/drafts/writing.ts";
import { useOnline } from "../../data/network.ts";
import { askBeforeClosing } from "../../data/tabs";
import { usePreferences } from "../../ui/preferences.ts";

const AUTO_SAVE_AFTER_MS = 2000;

export interface OpenPage {
  content: Content;
  entry: Entry | undefined;
  /** Undefined for a new page with nothing in it yet. */
  status: SaveStatus | undefined;
  edit(change: Partial<Content>): void;
  /** Tells the queue something, after all that was typed. */
  dispatch(event: QueueEvent): Promise<void>;
  save(): Promise<void>;
}

/** Joins an open editor to the save queue. `fetched` is the page as the server last gave it. */
export function useWriting(id: string, fetched: Snapshot): OpenPage {
  const queue = useSaveQueue();
  const online = useOnline();
  const autoSave = usePreferences((preferences) => preferences.autoSave);
  const entry = useDrafts((drafts) => drafts.entries[id]);
  const lastFetched = useRef(fetched);
  const [writing] = useState(() =>
    startWriting({
      dispatch: (event) => queue.dispatch(id, event),
      newest: () => newestOf(useDrafts.getState().entries[id], lastFetched.current),
      sendAt: () => (usePreferences.getState().autoSave ? Date.now() + AUTO_SAVE_AFTER_MS : undefined),
    }),
  );
  const { content, queued } = useStore(writing.state);

  useLayoutEffect(() => {
    const known = entry && entry.base.version > fetched.version ? entry.base : fetched;
    if (known.version >= lastFetched.current.version) lastFetched.current = known;
    writing.follow();
  }, [writing, entry, fetched]);

  useEffect(() => {
    async function leave(): Promise<void> {
      await writing.flush();
      const waiting = useDrafts.getState().entries[id];
      if (waiting?.sendAt && !waiting.attempt)
        await queue.dispatch(id, { type: "saveAsked", auto: waiting.auto });
    }
    const background = AppState.addEventListener("change", (state) => state !== "active" && void leave());
    const stopAsking = askBeforeClosing(() => {
      void writing.flush();
      return !writing.state.getState().queued;
    });
    return () => {
      background.remove();
      stopAsking();
      void leave();
    };
  }, [writing, queue, id]);

  async function dispatch(event: QueueEvent): Promise<void> {
    await writing.flush();
    await queue.dispatch(id, event);
  }

  const untouched = queued && !entry && lastFetched.current.version === 0 && fetched.version === 0;
  const typing = { ...(entry ?? { id, base: fetched, auto: true, changedAt: 0 }), draft: content };
  const status = statusOf(queued ? entry : { ...typing, sendAt: autoSave ? 0 : undefined }, online);
  return {
    content,
    entry,
    status: untouched ? undefined : status,
    edit: writing.edit,
    dispatch,
    save() {
      if (untouched) writing.edit({});
      return dispatch({ type: "saveAsked", auto: false });
    },
  };
}
