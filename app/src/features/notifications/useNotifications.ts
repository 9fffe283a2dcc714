import {
  listNotifications,
  markNotificationsRead,
  type Notification,
  NotificationPayload,
} from "@wiki/contract/notifications";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { api } from "../../data/api.ts";
import { useRead } from "../../data/queries.ts";
import { restoreSession, useSession } from "../../data/session.ts";
import { defineBackgroundFetch, onPressed, permission, show } from "./system";

const MOST_AT_ONCE = 3;

const registerBackgroundFetch = defineBackgroundFetch(async () => {
  if (useSession.getState().user === undefined) await restoreSession();
  if (useSession.getState().user) await deliver((await api(listNotifications, {})).items);
});

/** Shows events while the app is in the background. In front, the Dashboard and its counts show them. */
export function useNotifications(open: (data: NotificationPayload["data"]) => void): void {
  const unread = useRead(listNotifications, {}).data?.items;
  const onPress = useEffectEvent((data: unknown) => {
    const parsed = NotificationPayload.shape.data.safeParse(data);
    if (parsed.success) open(parsed.data);
  });
  useEffect(() => onPressed((data) => onPress(data)), []);
  // A phone may forbid background work, and then the socket is all there is.
  useEffect(() => void registerBackgroundFetch().catch(() => undefined), []);
  // What could not be delivered stays unread for the next try.
  useEffect(() => void deliver(unread ?? []).catch(() => undefined), [unread]);
}

async function deliver(unread: Notification[]): Promise<void> {
  const [newest] = unread;
  if (!newest) return;
  if (AppState.currentState !== "active") {
    if ((await permission()) !== "granted") return;
    for (const notification of unread.slice(0, MOST_AT_ONCE)) await show(notification);
  }
  await api(markNotificationsRead, { upTo: newest.id });
}
