import { saveDocument } from "@wiki/contract/documents";
import { createContext, use } from "react";
import { AppState } from "react-native";
import { api } from "../api.ts";
import { newId } from "../ids";
import { useNetwork } from "../network.ts";
import { useSession } from "../session.ts";
import { askBeforeClosing, inOneTab, listenToOtherTabs } from "../tabs";
import { createDriver, type Driver } from "./driver.ts";
import { dueAt, type Entry } from "./entry.ts";
import { openDraftStore, useDrafts } from "./store.ts";

export interface SaveQueue extends Driver {
  stop(): void;
}

export const SaveQueueContext = createContext<SaveQueue | undefined>(undefined);

/** For screens behind Sign in. */
export function useSaveQueue(): SaveQueue {
  return use(SaveQueueContext) as SaveQueue;
}

/** Sends one account's drafts as they fall due, until it is stopped. */
export function startSaveQueue(userId: string, tell: (message: string) => void): SaveQueue {
  const store = openDraftStore(userId);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sending = false;
  let stopped = false;
  const entries = (): Entry[] => (stopped ? [] : Object.values(useDrafts.getState().entries));
  const driver = createDriver({
    entries,
    update: store.update,
    async send(id, attempt) {
      if (useSession.getState().user?.id !== userId) throw new Error("Another account is signed in.");
      return api(saveDocument, { id, ...attempt });
    },
    tell,
    now: Date.now,
    newId,
  });

  function schedule(): void {
    clearTimeout(timer);
    const next = Math.min(...entries().map((entry) => dueAt(entry) ?? Infinity));
    if (!sending && next < Infinity) timer = setTimeout(send, next - Date.now());
  }

  function send(): void {
    sending = true;
    void inOneTab(`save-queue/${userId}`, driver.sendDue).finally(() => {
      sending = false;
      schedule();
    });
  }

  async function wake(): Promise<void> {
    // A tab that was asleep has missed what the others stored.
    await store.load();
    for (const { id } of entries()) await driver.dispatch(id, { type: "woke" });
  }

  const foreground = AppState.addEventListener("change", (state) => state === "active" && void wake());
  const subscriptions = [
    () => foreground.remove(),
    useDrafts.subscribe(schedule),
    useNetwork.subscribe(({ online }, before) => online && !before.online && void wake()),
    listenToOtherTabs((key) => void store.refresh(key)),
    askBeforeClosing(() =>
      entries().some(({ id, draft }) => draft && useDrafts.getState().unstored.includes(id)),
    ),
  ];
  void wake();
  return {
    ...driver,
    stop() {
      stopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      store.close();
    },
  };
}
