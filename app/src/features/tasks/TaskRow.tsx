import { type Task, updateTask } from "@wiki/contract/tasks";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { IconButton } from "../../ui/Button.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { Switch } from "../../ui/Toggle.tsx";
import { useGo } from "../frame/screens.ts";
import { describeTask } from "./schedule-text.ts";
import { useRunNow } from "./useRunNow.ts";

function statusOf({ lastRun, doneBy }: Task): string | null {
  if (lastRun?.status === "queued") return doneBy === "agent" ? "Waiting for a connected agent" : "Starting";
  if (lastRun?.status === "running") return "Running";
  return lastRun?.status === "failed" ? "The last run failed" : null;
}

export function TaskRow({ task }: { task: Task }): ReactNode {
  const go = useGo();
  const online = useOnline();
  const runNow = useRunNow(task);
  const update = useAction(updateTask, { onError: (error) => showToast(error.message) });
  const status = statusOf(task);
  return (
    <Row
      title={task.title}
      detail={
        <>
          <Text variant="detail" tone="secondary">
            {describeTask(task)}
          </Text>
          {status && (
            <Text variant="detail" tone={task.lastRun?.status === "failed" ? "danger" : "action"}>
              {status}
            </Text>
          )}
        </>
      }
      onPress={() => go.navigate("Task", { id: task.id })}
      trailing={
        <Stack row gap="xs">
          <IconButton icon={Play} label={`Run ${task.title} now`} disabled={!online} onPress={runNow} />
          {task.origin === "owner" && (
            <Switch
              hideLabel
              label={`Run ${task.title} on its schedule`}
              value={task.enabled}
              disabled={!online}
              onChange={(enabled) => update.mutate({ id: task.id, enabled })}
            />
          )}
        </Stack>
      }
    />
  );
}
