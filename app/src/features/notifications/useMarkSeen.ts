import type { Route } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import {
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
  type Notification,
  NotificationPayload,
} from "@wiki/contract/notifications";
import { useEffect } from "react";
import { AppState } from "react-native";
import { api } from "../../data/api.ts";

const SHOWS_EVENTS: string[] = ["Dashboard", ...NotificationPayload.shape.data.shape.screen.options];

/**
 * An event counts as read when the owner opens its screen or the Dashboard, returns to it, or acts on it.
 * An app that is merely left open reads nothing, so the owner's other devices still tell them.
 */
export function useMarkSeen(route: Route<string> | undefined): void {
  const client = useQueryClient();
  const screen = route?.name ?? "";
  const shownId = (route?.params as { id?: string } | undefined)?.id;
  useEffect(() => {
    if (!SHOWS_EVENTS.includes(screen)) return;
    let left = false;
    const seen = (): void => {
      if (AppState.currentState !== "active") return;
      api(listNotifications, {})
        .then(({ items }) => (left ? undefined : markSeen(items, screen, shownId)))
        .catch(() => undefined);
    };
    seen();
    const returned = AppState.addEventListener("change", seen);
    const stopWatching = client.getMutationCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success") seen();
    });
    return () => {
      left = true;
      returned.remove();
      stopWatching();
    };
  }, [client, screen, shownId]);
}

async function markSeen(items: Notification[], screen: string, shownId: string | undefined): Promise<void> {
  if (screen === "Dashboard" && items[0]) await api(markNotificationsRead, { upTo: items[0].id });
  const shown = items.filter(
    ({ data }) => data.screen === screen && (screen !== "Run" || data.id === shownId),
  );
  await Promise.all(shown.map(({ id }) => api(markNotificationRead, { id })));
}
