import type { ScreenName } from "./screens.ts";

/** Followed by a screen's path, it opens the phone app there. */
export const APP_SCHEME = "workspacewiki://";

/** The URL of every screen. The browser tests read it too, so it imports only types. */
export const screenPaths: Record<ScreenName, string> = {
  SignIn: "sign-in",
  Mailbox: "mailbox",
  Dashboard: "",
  Wiki: "wiki",
  Trash: "trash",
  Document: "documents/:id",
  Editor: "documents/:id/edit",
  History: "documents/:id/history",
  Instructions: "instructions",
  Memory: "memory",
  Connections: "connections",
  Connection: "connections/:id",
  Consent: "consent/:id",
  Tasks: "tasks",
  Task: "tasks/:id",
  Run: "runs/:id",
  Model: "model",
  Inbox: "inbox",
  Approvals: "approvals",
  Sharing: "sharing",
  Account: "account",
  Help: "help",
};
