import * as z from "zod";
import { Id } from "./fields.ts";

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
