import { getReceipt } from "@wiki/contract/receipts";
import { deleteRun, getRun, type Run } from "@wiki/contract/runs";
import { getTask, retryRun } from "@wiki/contract/tasks";
import FileText from "lucide-react-native/icons/file-text";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useRead } from "../../data/queries.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { AiByline } from "../../ui/Byline.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { type ScreenProps, useGo } from "../frame/screens.ts";
import { useGoBack } from "../frame/useGoBack.ts";
import { WaitingForAgent } from "../tasks/WaitingForAgent.tsx";
import { Given } from "./Given.tsx";
import { Results } from "./Results.tsx";
import { RunBadge } from "./RunRow.tsx";
import { UndoSheet } from "./UndoSheet.tsx";

export function RunScreen({
  route: {
    params: { id },
  },
}: ScreenProps<"Run">): ReactNode {
  const run = useRead(getRun, { id });
  const receipt = useRead(getReceipt, { id });
  return (
    <Page title={run.data?.label ?? "Run"} actions={run.data?.endedAt && <DeleteButton id={id} />}>
      <Loaded query={run}>
        {(loaded) => (
          <>
            <Overview run={loaded} agent={receipt.data && (receipt.data.agent ?? "Built-in runner")} />
            {loaded.status !== "queued" && (
              <Loaded query={receipt}>
                {(contents) => (
                  <>
                    <Results runId={id} receipt={contents} />
                    <Given receipt={contents} />
                  </>
                )}
              </Loaded>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Overview({ run, agent }: { run: Run; agent: string | undefined }): ReactNode {
  const { id, status, taskId, logDocumentId, undoneAt, error, summary } = run;
  const go = useGo();
  const online = useOnline();
  const [undoing, setUndoing] = useState(false);
  const retry = useAction(retryRun, { onSuccess: (next) => go.replace("Run", { id: next.id }) });
  return (
    <Stack gap="l">
      <Stack row wrap gap="m">
        <RunBadge run={run} />
        <AiByline label={run.connectionId && agent} at={run.startedAt} />
        <Text variant="detail" tone="secondary">
          {factsOf(run)}
        </Text>
      </Stack>
      {status === "queued" && taskId && <Queued taskId={taskId} />}
      {error !== null ? (
        <Notice tint="danger" text={error || "The agent gave no reason."} />
      ) : summary ? (
        <Text selectable>{summary}</Text>
      ) : null}
      <Stack row wrap gap="s">
        {run.canRetry && (
          <Button
            kind="filled"
            icon={RotateCw}
            label="Retry"
            disabled={!online}
            busy={retry.isPending}
            onPress={() => retry.mutate({ id })}
          />
        )}
        {status !== "queued" && !undoneAt && (
          <Button icon={Undo} label="Undo run" disabled={!online} onPress={() => setUndoing(true)} />
        )}
        {logDocumentId && (
          <Button
            icon={FileText}
            label="Log"
            onPress={() => go.navigate("Document", { id: logDocumentId })}
          />
        )}
        {taskId && (
          <Button icon={placeIcons.Tasks} label="Task" onPress={() => go.navigate("Task", { id: taskId })} />
        )}
      </Stack>
      <Problem error={retry.error} />
      {undoing && <UndoSheet run={run} onClose={() => setUndoing(false)} />}
    </Stack>
  );
}

function Queued({ taskId }: { taskId: string }): ReactNode {
  if (useRead(getTask, { id: taskId }).data?.doneBy === "agent") return <WaitingForAgent />;
  return <Notice text="This run waits for its turn. What it does will appear here." />;
}

function factsOf({ startedAt, endedAt, undoneAt, usage }: Run): string {
  const seconds = endedAt && Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 1000));
  return [
    seconds && `Took ${seconds < 90 ? `${seconds} s` : `${Math.round(seconds / 60)} min`}`,
    usage &&
      `${usage.model}: ${usage.inputTokens.toLocaleString()} tokens in, ${usage.outputTokens.toLocaleString()} out`,
    undoneAt && `Undone ${formatMoment(undoneAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

function DeleteButton({ id }: { id: string }): ReactNode {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const remove = useAction(deleteRun, { onSuccess: useGoBack() });
  return (
    <>
      <IconButton label="Delete run" icon={Trash} disabled={!online} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title="Delete this run?"
          message="Its receipt is erased and its log goes to Trash. What it wrote stays, and Undo run will no longer be possible."
          verb="Delete"
          action={remove}
          onConfirm={() => remove.mutate({ id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
