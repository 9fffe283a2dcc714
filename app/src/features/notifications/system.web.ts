// Android's Chrome shows notifications only through a service worker. Its side is public/notifications.js.
import { getPathFromState } from "@react-navigation/native";
import type { Notification as Event } from "@wiki/contract/notifications";
import { screenPaths } from "../frame/paths.ts";
import { routeOf } from "./route.ts";
import type { Permission } from "./system.ts";

// Plain http has no service workers, and Safari on iOS has no notifications outside an installed app.
const workers = "Notification" in window ? navigator.serviceWorker : undefined;

export async function permission(): Promise<Permission> {
  if (!workers) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

export async function askPermission(): Promise<Permission> {
  await Notification.requestPermission();
  return permission();
}

/** Only the worker can tell whether any of the app's tabs is in front. */
export async function showUnlessInFront({ id, title, body, data }: Event): Promise<void> {
  const path = getPathFromState({ routes: [routeOf(data)] }, { screens: screenPaths });
  (await workers?.ready)?.active?.postMessage({
    notification: { title, body, tag: id, data: { ...data, path } },
  });
}

export async function withdrawAllBut(ids: string[]): Promise<void> {
  const registration = await workers?.getRegistration();
  for (const shown of (await registration?.getNotifications()) ?? [])
    if (!ids.includes(shown.tag)) shown.close();
}

export function onPressed(open: (data: unknown) => void): () => void {
  const listener = ({ data }: MessageEvent): void => open(data.pressed);
  workers?.addEventListener("message", listener);
  return () => workers?.removeEventListener("message", listener);
}

/** A tab in the background keeps its socket, so it needs no waking. */
export function defineBackgroundFetch(): () => Promise<void> {
  return () => Promise.resolve();
}
