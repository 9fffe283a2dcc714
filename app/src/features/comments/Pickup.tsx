import { getModel } from "@wiki/contract/models";
import { listTasks, type Task } from "@wiki/contract/tasks";
import type { ReactNode } from "react";
import { useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { flushLeft } from "../../ui/theme.ts";
import { formatMoment } from "../../ui/time.ts";
import { useFolders } from "../folders/useFolders.ts";
import { useGo } from "../frame/screens.ts";
import { useRunNow } from "../tasks/useRunNow.ts";
import { WaitingForAgent } from "../tasks/WaitingForAgent.tsx";

/** Says when an open comment will be picked up. */
export function Pickup({ folderId }: { folderId: string | null }): ReactNode {
  const go = useGo();
  const lineage = useFolders().byId(folderId)?.lineage ?? [];
  const tasks = useList(listTasks, {}).data;
  if (!tasks) return null;
  const due = ({ nextRunAt }: Task): string => nextRunAt ?? "never";
  const [task] = tasks
    .filter(({ origin, folderId }) => origin === "owner" && (!folderId || lineage.includes(folderId)))
    .sort((a, b) => due(a).localeCompare(due(b)));
  if (task) return <PickedUpBy task={task} />;
  return (
    <Stack>
      <Text variant="detail" tone="secondary">
        No task covers this folder. A connected agent gets this comment when it next starts a run.
      </Text>
      <Button
        kind="quiet"
        label="Schedule a task"
        onPress={() => go.navigate("Task", { id: "new", ...(folderId && { folderId }) })}
        style={flushLeft}
      />
    </Stack>
  );
}

function PickedUpBy({ task }: { task: Task }): ReactNode {
  const hasNoModel = useRead(getModel, {}).data?.inUse === null;
  const runNow = useRunNow(task);
  const status = task.lastRun?.status;
  if (status === "queued" || status === "running") {
    const waitsForAgent = status === "queued" && task.doneBy === "agent";
    return (
      <Stack gap="s" role="status">
        <Text variant="detail" tone="secondary">
          “{task.title}” {waitsForAgent ? "waits for a connected agent." : "is running."}
        </Text>
        {waitsForAgent && <WaitingForAgent />}
      </Stack>
    );
  }
  const when = task.nextRunAt
    ? `“${task.title}” picks this up at ${formatMoment(task.nextRunAt)}.`
    : `“${task.title}” covers this, but has no run scheduled.`;
  return (
    <Stack row gap="xs">
      <Text variant="detail" tone="secondary" style={{ flex: 1 }}>
        {when}
        {task.doneBy === "builtin" &&
          hasNoModel &&
          " It has no model to act with: to have this done, ask a connected agent to act on your comments."}
      </Text>
      <Button kind="quiet" label="Run now" onPress={runNow} />
    </Stack>
  );
}
