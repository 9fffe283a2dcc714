import * as z from "zod";
import { Brief, BriefContent } from "./brief.ts";
import { ById, comparable, Id, listOf, Nothing, Paged, Timestamp } from "./fields.ts";
import { mergeText } from "./merge.ts";
import { route } from "./route.ts";

export const BriefPatch = z.object({
  reason: z.string(),
  addRule: z.string().optional(),
  removeRule: z.string().optional(),
  /** `from` is the behaviour that the agent saw, so that the change can be carried over to a later one. */
  behaviour: z.object({ from: z.string(), to: z.string() }).optional(),
});
export type BriefPatch = z.infer<typeof BriefPatch>;

/** The brief with the patch applied, or why it no longer applies. */
export function applyPatch(
  brief: BriefContent,
  { addRule, removeRule, behaviour }: BriefPatch,
): BriefContent | { problem: string } {
  const rules = [...brief.rules];
  const placeOf = (rule: string): number =>
    rules.findIndex((other) => comparable(other) === comparable(rule));
  const place = removeRule === undefined ? rules.length : placeOf(removeRule);
  if (place < 0) return { problem: "The rule to remove is not in the brief." };
  rules.splice(place, 1);
  if (addRule !== undefined && placeOf(addRule) < 0) rules.splice(place, 0, addRule);
  const merged = behaviour ? mergeText(behaviour.from, brief.behaviour, behaviour.to) : brief.behaviour;
  if (merged === null) return { problem: "The behaviour has since been changed in the same place." };
  if (merged === brief.behaviour && JSON.stringify(rules) === JSON.stringify(brief.rules))
    return { problem: "The brief already says this." };
  const patched = BriefContent.safeParse({ name: brief.name, rules, behaviour: merged });
  return patched.data ?? { problem: `It would not fit. ${patched.error?.issues[0]?.message}` };
}

export const SuggestionState = z.enum(["pending", "accepted", "rejected"]);

export const Suggestion = z.object({
  id: Id,
  runId: Id.nullable(),
  runLabel: z.string().nullable(),
  patch: BriefPatch,
  state: SuggestionState,
  /** Why a pending suggestion can no longer be accepted. */
  outOfDate: z.string().nullable(),
  createdAt: Timestamp,
});
export type Suggestion = z.infer<typeof Suggestion>;

export const listSuggestions = route({
  method: "GET",
  path: "/api/suggestions",
  summary: "Suggested changes to the brief, newest first.",
  input: Paged.extend({ state: SuggestionState.optional() }),
  output: listOf(Suggestion),
  staleOn: ["suggestions", "brief"],
});

export const acceptSuggestion = route({
  method: "POST",
  path: "/api/suggestions/:id/accept",
  summary: "Apply a suggestion as a new version of the brief.",
  input: ById,
  output: Brief,
});

export const rejectSuggestion = route({
  method: "POST",
  path: "/api/suggestions/:id/reject",
  summary: "Reject a suggestion. The same one is not queued again.",
  input: ById,
  output: Nothing,
});

export const deleteSuggestion = route({
  method: "DELETE",
  path: "/api/suggestions/:id",
  summary: "Delete a suggestion.",
  input: ById,
  output: Nothing,
});
