import { listRuns } from "@wiki/contract/runs";
import type { ReactNode } from "react";
import { useList } from "../../data/queries.ts";
import { Section } from "../../ui/Section.tsx";
import { RunRow } from "../runs/RunRow.tsx";
import { WaitingForAgent } from "../tasks/WaitingForAgent.tsx";

export function UnclaimedTasks(): ReactNode {
  const waiting = useList(listRuns, { status: "queued" }).data?.filter((run) => run.unclaimedAt);
  if (!waiting?.length) return null;
  return (
    <Section title="Tasks that no agent has taken">
      {waiting.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
      <WaitingForAgent />
    </Section>
  );
}
