import * as z from "zod";
import { Nothing, Timestamp } from "./fields.ts";
import { route } from "./route.ts";

export const Dashboard = z.object({
  pendingMemories: z.int(),
  pendingSuggestions: z.int(),
  openComments: z.int(),
  pendingApprovals: z.int(),
  nextRunAt: Timestamp.nullable(),
  hasConnection: z.boolean(),
  hasBrief: z.boolean(),
});
export type Dashboard = z.infer<typeof Dashboard>;

export const getDashboard = route({
  method: "GET",
  path: "/api/dashboard",
  summary: "What waits for the owner.",
  input: Nothing,
  output: Dashboard,
  staleOn: ["memories", "suggestions", "comments", "approvals", "tasks", "connections", "brief"],
});
