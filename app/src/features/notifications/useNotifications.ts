import { listNotifications, type Notification, NotificationPayload } from "@wiki/contract/notifications";
import { useEffect, useEffectEvent } from "react";
import { api } from "../../data/api.ts";
import { useRead } from "../../data/queries.ts";
import { restoreSession, useSession } from "../../data/session.ts";
import { readStored, updateStored } from "../../data/storage";
import type { ScreenName } from "../frame/screens.ts";
import { routeOf } from "./route.ts";
import { defineBackgroundFetch, onPressed, permission, showUnlessInFront, withdrawAllBut } from "./system";

const MOST_AT_ONCE = 3;

const registerBackgroundFetch = defineBackgroundFetch(async () => {
  if (useSession.getState().user === undefined) await restoreSession();
  if (useSession.getState().user?.guest === false) await deliver((await api(listNotifications, {})).items);
});

// What they say is private, so they leave with the account.
useSession.subscribe(({ user }, before) => {
  if (before.user && user === null) withdrawAllBut([]).catch(() => undefined);
});

/** Shows events while the app is in the background. In front, the Dashboard and its counts show them. */
export function useNotifications(open: (screen: ScreenName, params?: object) => void): void {
  const { data, isStale } = useRead(listNotifications, {});
  const onPress = useEffectEvent((pressed: unknown) => {
    const parsed = NotificationPayload.shape.data.safeParse(pressed);
    if (!parsed.success) return;
    const { name, params } = routeOf(parsed.data);
    open(name, params);
  });
  useEffect(() => onPressed((pressed) => onPress(pressed)), []);
  // A phone may forbid background work, and then the socket is all there is.
  useEffect(() => void registerBackgroundFetch().catch(() => undefined), []);
  // What could not be shown is tried again with the next answer. A stale list would withdraw newer ones.
  useEffect(() => {
    if (data && !isStale) deliver(data.items).catch(() => undefined);
  }, [data, isStale]);
}

/** Each device tells of an event once, and takes it back when it has been read on any of them. */
async function deliver(unread: Notification[]): Promise<void> {
  const key = `${useSession.getState().user?.id}/newest-notification`;
  if ((await permission()) === "granted") {
    await withdrawAllBut(unread.map(({ id }) => id));
    const told = (await readStored<string>(key)) ?? "";
    const fresh = unread.filter(({ id }) => id > told).slice(0, MOST_AT_ONCE);
    for (const notification of fresh.reverse()) await showUnlessInFront(notification);
  }
  const newest = unread[0]?.id;
  if (newest) await updateStored<string>(key, (told = "") => (newest > told ? newest : told));
}
