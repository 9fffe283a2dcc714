import type { Notification as Event } from "@wiki/contract/notifications";
import type { Permission } from "./system.ts";

const listeners = new Set<(data: unknown) => void>();

export async function permission(): Promise<Permission> {
  // Safari on iOS has none outside an installed app.
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

export async function askPermission(): Promise<Permission> {
  await Notification.requestPermission();
  return permission();
}

export async function show({ id, title, body, data }: Event): Promise<void> {
  // The tag keeps several tabs from showing it twice.
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    for (const open of listeners) open(data);
  };
}

export function onPressed(open: (data: unknown) => void): () => void {
  listeners.add(open);
  return () => listeners.delete(open);
}

/** A tab in the background keeps its socket, so it needs no waking. */
export function defineBackgroundFetch(): () => Promise<void> {
  return () => Promise.resolve();
}
