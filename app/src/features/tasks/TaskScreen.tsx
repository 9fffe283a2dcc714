import { listRuns } from "@wiki/contract/runs";
import { deleteTask, getTask, type Task } from "@wiki/contract/tasks";
import Play from "lucide-react-native/icons/play";
import { type ReactNode, useEffect, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Page } from "../frame/Page.tsx";
import { type ScreenProps, useGo } from "../frame/screens.ts";
import { RunRow } from "../runs/RunRow.tsx";
import { describeTask } from "./schedule-text.ts";
import { TaskForm } from "./TaskForm.tsx";
import { useRunNow } from "./useRunNow.ts";
import { WaitingForAgent } from "./WaitingForAgent.tsx";

const FIRST_RUNS = 3;
const MORE_RUNS = 20;

export function TaskScreen({ route }: ScreenProps<"Task">): ReactNode {
  const { id, folderId } = route.params;
  const query = useRead(getTask, { id }, { enabled: id !== "new" });
  if (id === "new") {
    return (
      <Page title="New task">
        <TaskForm folderId={folderId} />
      </Page>
    );
  }
  return (
    <Page title={query.data?.title ?? "Task"} actions={query.data && <RunNow task={query.data} />}>
      <Loaded query={query}>{(task) => <SavedTask key={id} task={task} />}</Loaded>
    </Page>
  );
}

function RunNow({ task }: { task: Task }): ReactNode {
  return (
    <Button kind="quiet" icon={Play} label="Run now" disabled={!useOnline()} onPress={useRunNow(task)} />
  );
}

function SavedTask({ task }: { task: Task }): ReactNode {
  const go = useGo();
  const [deleting, setDeleting] = useState(false);
  const remove = useAction(deleteTask);
  // Leaves once the form is gone, so that it does not ask about unsaved changes.
  useEffect(() => {
    if (remove.isSuccess) go.popTo("Tasks");
  }, [remove.isSuccess, go]);
  if (remove.isSuccess) return null;
  return (
    <>
      <Runs task={task} />
      <TaskForm task={task} />
      <Stack row>
        <Button danger label="Delete task" onPress={() => setDeleting(true)} />
      </Stack>
      {deleting && (
        <Confirm
          title="Delete this task?"
          message="It will not run again. Its past runs and the pages they wrote stay."
          verb="Delete"
          action={remove}
          onConfirm={() => remove.mutate({ id: task.id })}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

function Runs({ task }: { task: Task }): ReactNode {
  const runs = useList(listRuns, { taskId: task.id });
  const [shown, setShown] = useState(FIRST_RUNS);
  const showMore = (): void => {
    setShown(shown + MORE_RUNS);
    runs.loadMore();
  };
  return (
    <Section title={task.lastRun ? "Runs" : "No runs yet"} hint={describeTask(task)}>
      <Loaded query={runs}>
        {(items) => (
          <Stack>
            {items.slice(0, shown).map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
            {(items.length > shown || runs.hasMore) && (
              <Button kind="quiet" label="Show earlier runs" onPress={showMore} />
            )}
          </Stack>
        )}
      </Loaded>
      {task.doneBy === "agent" && task.lastRun?.status === "queued" && <WaitingForAgent />}
    </Section>
  );
}
