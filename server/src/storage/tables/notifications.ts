import type { NotificationEvent, NotificationPayload } from "@wiki/contract/notifications";
import type { OwnedRow, Sealed } from "./columns.ts";

export interface NotificationTables {
  notifications: OwnedRow & {
    event: NotificationEvent;
    payload: Sealed<NotificationPayload>;
    readAt: string | null;
  };
}
