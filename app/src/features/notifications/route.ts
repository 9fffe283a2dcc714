import type { NotificationPayload } from "@wiki/contract/notifications";
import type { ScreenName } from "../frame/screens.ts";

/** The screen that a notification is about. */
export function routeOf({ screen, id }: NotificationPayload["data"]): {
  name: ScreenName;
  params?: { id: string };
} {
  return { name: screen, params: screen === "Run" && id ? { id } : undefined };
}
