import * as z from "zod";
import { ById, Id, listOf, Nothing, Paged, requiredText, Timestamp, text, Version } from "./fields.ts";
import { limits } from "./limits.ts";
import { route } from "./route.ts";

export const BriefContent = z.object({
  name: text(limits.briefName),
  rules: z.array(requiredText(limits.rule)).max(limits.rules, `A brief holds at most ${limits.rules} rules.`),
  behaviour: text(limits.behaviour),
});
export type BriefContent = z.infer<typeof BriefContent>;

/** Version 0 is the blank brief of a new account. */
export const Brief = BriefContent.extend({ version: Version });
export type Brief = z.infer<typeof Brief>;

export const getBrief = route({
  method: "GET",
  path: "/api/brief",
  summary: "The current brief.",
  input: Nothing,
  output: Brief,
  staleOn: ["brief"],
});

export const saveBrief = route({
  method: "PUT",
  path: "/api/brief",
  summary: "Save over the given version. A 409 carries the server's side as `details.current`.",
  input: Brief,
  output: Brief,
});

export const BriefVersion = z.object({
  id: Id,
  version: Version,
  snapshot: BriefContent,
  source: z.enum(["user", "suggestion"]),
  createdAt: Timestamp,
});
export type BriefVersion = z.infer<typeof BriefVersion>;

export const listBriefVersions = route({
  method: "GET",
  path: "/api/brief/versions",
  summary: "The brief's versions, newest first.",
  input: Paged,
  output: listOf(BriefVersion),
  staleOn: ["brief"],
});

export const restoreBriefVersion = route({
  method: "POST",
  path: "/api/brief/versions/:id/restore",
  summary: "Save an earlier version as a new one.",
  input: ById,
  output: Brief,
});

export const deleteBriefVersion = route({
  method: "DELETE",
  path: "/api/brief/versions/:id",
  summary: "Delete an earlier version.",
  input: ById,
  output: Nothing,
});
