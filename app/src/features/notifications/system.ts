import type { Notification } from "@wiki/contract/notifications";
import { registerTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

const TASK = "fetch-notifications";
const CHANNEL = "events";

export type Permission = "granted" | "denied" | "undetermined";

export async function permission(): Promise<Permission> {
  return (await Notifications.getPermissionsAsync()).status;
}

export async function askPermission(): Promise<Permission> {
  // Android 13 and later ask only once the app has a channel.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).status;
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Runs and reviews",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function showUnlessInFront({ id, title, body, data }: Notification): Promise<void> {
  if (AppState.currentState === "active") return;
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
}

export async function withdrawAllBut(ids: string[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync())
    if (!ids.includes(request.identifier)) await Notifications.dismissNotificationAsync(request.identifier);
}

/** Calls `open` for each pressed notification, the one that launched the app included. */
export function onPressed(open: (data: unknown) => void): () => void {
  const pressed = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data);
  };
  pressed(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(pressed);
  return () => subscription.remove();
}

/** A suspended app hears nothing on its socket, so the system wakes it: every 15 minutes at best. */
export function defineBackgroundFetch(work: () => Promise<void>): () => Promise<void> {
  defineTask(TASK, work);
  return () => registerTaskAsync(TASK, { minimumInterval: 15 });
}
