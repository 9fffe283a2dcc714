import * as z from "zod";
import { Nothing, requiredText, text, Version } from "./fields.ts";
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
