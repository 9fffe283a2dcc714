import type { BriefContent } from "./brief.ts";
import { mergeText } from "./merge.ts";

/** Both sides' changes to a brief, or null when they overlap. A rule that both reworded is kept twice. */
export function mergeBriefs(
  base: BriefContent,
  mine: BriefContent,
  theirs: BriefContent,
): BriefContent | null {
  const name = mergeText(base.name, mine.name, theirs.name);
  const behaviour = mergeText(base.behaviour, mine.behaviour, theirs.behaviour);
  if (name === null || behaviour === null) return null;
  // The order comes from the side that changed it.
  const keptOrder = base.rules.filter((rule) => mine.rules.includes(rule));
  const reordered = mine.rules
    .filter((rule) => base.rules.includes(rule))
    .some((rule, index) => rule !== keptOrder[index]);
  const [leading, other] = reordered ? [mine.rules, theirs.rules] : [theirs.rules, mine.rules];
  const rules = leading.filter((rule) => other.includes(rule) || !base.rules.includes(rule));
  other.forEach((rule, index) => {
    if (!base.rules.includes(rule) && !rules.includes(rule)) rules.splice(index, 0, rule);
  });
  return { name, rules, behaviour };
}
