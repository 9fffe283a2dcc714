import * as z from "zod";
import { ById, Id, listOf, Nothing, Paged, Timestamp } from "./fields.ts";
import { KB, MB } from "./limits.ts";
import { route } from "./route.ts";

export const mailLimits = {
  bytes: MB,
  tasksPerDay: 25,
  keptWaiting: 500,
  headerBytes: 64 * KB,
  htmlTags: 20_000,
} as const;

export const InboundEmail = z.object({
  id: Id,
  from: z.string(),
  subject: z.string(),
  bodySize: z.int(),
  /** `received` mail has no task yet: it is past the daily cap, or a forwarding confirmation. */
  state: z.enum(["received", "converted", "rejected"]),
  isConfirmation: z.boolean(),
  taskId: Id.nullable(),
  createdAt: Timestamp,
});
export type InboundEmail = z.infer<typeof InboundEmail>;

export const MailContent = z.object({
  /** What was written above a forwarded message. */
  note: z.string(),
  text: z.string(),
  attachments: z.array(z.object({ name: z.string(), size: z.int() })),
});
export type MailContent = z.infer<typeof MailContent>;

export const listInbox = route({
  method: "GET",
  path: "/api/inbox",
  summary: "Forwarded mail, newest first.",
  input: Paged,
  output: listOf(InboundEmail),
  staleOn: ["inbox", "tasks"],
});

export const getMail = route({
  method: "GET",
  path: "/api/inbox/:id",
  summary: "One forwarded mail with its text.",
  input: ById,
  output: InboundEmail.extend({
    content: MailContent,
    /** The first page that its task's latest run wrote. */
    resultId: Id.nullable(),
  }),
  staleOn: ["inbox", "tasks", "runs"],
});

export const convertMail = route({
  method: "POST",
  path: "/api/inbox/:id/convert",
  summary: "Make the task for a mail that waits.",
  input: ById,
  output: Nothing,
});

export const handOverMail = route({
  method: "POST",
  path: "/api/inbox/:id/hand-over",
  summary: "Let a connected agent claim a mail's task.",
  input: ById,
  output: Nothing,
});

export const deleteMail = route({
  method: "DELETE",
  path: "/api/inbox/:id",
  summary: "Delete a mail and its task. Pages that its runs wrote stay.",
  input: ById,
  output: Nothing,
});

export const sendSampleMail = route({
  method: "POST",
  path: "/api/inbox/sample",
  summary: "Deliver a sample mail to the Inbox.",
  input: Nothing,
  output: Nothing,
});

export const replaceForwardAddress = route({
  method: "POST",
  path: "/api/inbox/address",
  summary: "Replace the forwarding address. Mail to the old one is dropped.",
  input: Nothing,
  output: Nothing,
});
