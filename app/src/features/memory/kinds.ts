import { MemoryKind } from "@wiki/contract/memories";

export const kindLabels: Record<MemoryKind, string> = {
  fact: "Fact",
  decision: "Decision",
  learning: "Learning",
};
export const kindOptions = MemoryKind.options.map((value) => ({ value, label: kindLabels[value] }));
