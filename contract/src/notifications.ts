import * as z from "zod";
import { Id, listOf, Nothing, Paged, Timestamp } from "./fields.ts";
import { route } from "./route.ts";

export const NotificationEvent = z.enum([
  "run_finished",
  "memories_pending",
  "approval_needed",
  "task_unclaimed",
]);
export type NotificationEvent = z.infer<typeof NotificationEvent>;

export const NotificationPayload = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({ screen: z.enum(["Run", "Memory", "Approvals", "Tasks"]), id: Id.nullable() }),
});
export type NotificationPayload = z.infer<typeof NotificationPayload>;

export const Notification = NotificationPayload.extend({
  id: Id,
  event: NotificationEvent,
  createdAt: Timestamp,
});
export type Notification = z.infer<typeof Notification>;

export const listNotifications = route({
  method: "GET",
  path: "/api/notifications",
  summary: "Notifications, newest first: the unread ones, unless `include` is `read`.",
  input: Paged.extend({ include: z.literal("read").optional() }),
  output: listOf(Notification),
  staleOn: ["notifications"],
});

export const markNotificationsRead = route({
  method: "POST",
  path: "/api/notifications/read",
  summary: "Mark a notification and all before it as read.",
  input: z.object({ upTo: Id }),
  output: Nothing,
});

export const markNotificationRead = route({
  method: "POST",
  path: "/api/notifications/:id/read",
  summary: "Mark one notification as read.",
  input: z.object({ id: Id }),
  output: Nothing,
});

export const clearNotifications = route({
  method: "DELETE",
  path: "/api/notifications",
  summary: "Delete every notification.",
  input: Nothing,
  output: Nothing,
});
