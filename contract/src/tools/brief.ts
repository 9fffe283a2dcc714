import * as z from "zod";
import { Id, requiredText, text } from "../fields.ts";
import { limits } from "../limits.ts";
import { tool } from "../route.ts";
import { SuggestionState } from "../suggestions.ts";
import { InRun, OpenedRun } from "./fields.ts";

export const suggestBriefChangeTool = tool({
  name: "suggest_brief_change",
  title: "Suggest a brief change",
  description:
    "Suggest a small change to the brief, for the owner to accept. remove_rule is a rule's exact text; behaviour is the whole new text.",
  effect: "adds",
  input: z.object({
    reason: requiredText(limits.memory),
    add_rule: requiredText(limits.rule).optional(),
    remove_rule: requiredText(limits.rule).optional(),
    behaviour: text(limits.behaviour).optional(),
    ...InRun.shape,
  }),
  output: OpenedRun.extend({ id: Id, state: SuggestionState }),
});
