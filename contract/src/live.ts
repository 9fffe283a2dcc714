import * as z from "zod";

export const LIVE_PATH = "/api/live";

export const Topic = z.enum([
  "account",
  "approvals",
  "brief",
  "comments",
  "connections",
  "documents",
  "folders",
  "inbox",
  "memories",
  "notifications",
  "runs",
  "shares",
  "suggestions",
  "tasks",
]);
export type Topic = z.infer<typeof Topic>;

/** The first message on a socket. A token in the URL would end up in proxies' logs. */
export const LiveHello = z.object({ accessToken: z.string().max(2000) });

/** `ready` also follows any gap in which hints may have been missed. */
export type LiveMessage = { type: "ready" } | { type: "hint"; topic: Topic; id: string | null };

/** The close code for a token that is expired or revoked. */
export const LIVE_UNAUTHENTICATED = 4401;
