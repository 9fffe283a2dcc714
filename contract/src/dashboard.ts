import * as z from "zod";
import { Id, listOf, Nothing, Paged, Timestamp } from "./fields.ts";
import { route } from "./route.ts";

/** Each notice is named after the count that it is about. */
export const NoticeKey = z.enum(["pendingApprovals", "pendingMemories", "pendingSuggestions"]);
export type NoticeKey = z.infer<typeof NoticeKey>;

export const Dashboard = z.object({
  pendingMemories: z.int(),
  pendingSuggestions: z.int(),
  openComments: z.int(),
  pendingApprovals: z.int(),
  nextRunAt: Timestamp.nullable(),
  hasConnection: z.boolean(),
  hasBrief: z.boolean(),
  hasRun: z.boolean(),
  notices: z.array(NoticeKey),
});
export type Dashboard = z.infer<typeof Dashboard>;

export const getDashboard = route({
  method: "GET",
  path: "/api/dashboard",
  summary: "What waits for the owner.",
  input: Nothing,
  output: Dashboard,
  staleOn: [
    "memories",
    "suggestions",
    "comments",
    "approvals",
    "tasks",
    "connections",
    "brief",
    "runs",
    "notifications",
  ],
});

export const dismissNotice = route({
  method: "POST",
  path: "/api/notices/:key/dismiss",
  summary: "Hide a notice for six hours.",
  input: z.object({ key: NoticeKey }),
  output: Nothing,
});

export const noteVisit = route({
  method: "POST",
  path: "/api/dashboard/visit",
  summary: "Note that the owner is here. Half an hour away starts a new visit.",
  input: Nothing,
  output: z.object({ previousVisitAt: Timestamp.nullable() }),
});

export const listWaitingComments = route({
  method: "GET",
  path: "/api/comments",
  summary:
    "Open comments, or those that a task's run left unanswered, or declined for want of a model, in the last two weeks.",
  input: Paged.extend({ kind: z.enum(["open", "unanswered"]).default("open") }),
  output: listOf(
    z.object({
      id: Id,
      documentId: Id,
      title: z.string(),
      body: z.string(),
      createdAt: Timestamp,
    }),
  ),
  staleOn: ["comments", "documents"],
});

export const getFirstSteps = route({
  method: "GET",
  path: "/api/dashboard/first-steps",
  summary: "The first page that a connected agent wrote, and whether the owner has hidden Get started.",
  input: Nothing,
  output: z.object({
    hidden: z.boolean(),
    firstPage: z.object({ id: Id, title: z.string(), read: z.boolean() }).nullable(),
  }),
  staleOn: ["documents", "notifications"],
});

export const hideFirstSteps = route({
  method: "DELETE",
  path: "/api/dashboard/first-steps",
  summary: "Hide Get started for good.",
  input: Nothing,
  output: Nothing,
});
