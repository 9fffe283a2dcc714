import { listRuns } from "@wiki/contract/runs";
import { listTasks } from "@wiki/contract/tasks";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List, useColumn } from "../../ui/List.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { Choice, Tabs } from "../../ui/Tabs.tsx";
import { space, useLayout } from "../../ui/theme.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { type ScreenProps, useGo } from "../frame/screens.ts";
import { ModelNotice } from "../model/ModelNotice.tsx";
import { RunRow } from "../runs/RunRow.tsx";
import { TaskRow } from "./TaskRow.tsx";

const views = [
  { value: "tasks", label: "Scheduled" },
  { value: "runs", label: "All runs" },
];

export function TasksScreen({ route, navigation }: ScreenProps<"Tasks">): ReactNode {
  const view = route.params?.tab === "runs" ? "runs" : "tasks";
  // On a phone the header already has tabs, for Tasks and Inbox.
  const Switcher = useLayout().wide ? Tabs : Choice;
  const add = (
    <Button
      kind="quiet"
      icon={Plus}
      label="New task"
      onPress={() => navigation.navigate("Task", { id: "new" })}
    />
  );
  return (
    <Page title="Tasks" fill actions={add}>
      <Stack style={[useColumn(), { paddingBottom: space.m }]}>
        <Switcher
          label="Show"
          options={views}
          value={view}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </Stack>
      {view === "tasks" ? <TaskList /> : <RunList />}
    </Page>
  );
}

function TaskList(): ReactNode {
  const go = useGo();
  const tasks = useList(listTasks, {});
  return (
    <List
      query={tasks}
      header={tasks.data?.some(({ doneBy }) => doneBy === "builtin") ? <ModelNotice /> : undefined}
      renderItem={(task) => <TaskRow task={task} />}
      empty={
        <Empty
          icon={placeIcons.Tasks}
          text="A task runs while you are away, and leaves its result in the wiki for you to review."
        >
          <Button kind="filled" label="Schedule a task" onPress={() => go.navigate("Task", { id: "new" })} />
        </Empty>
      }
    />
  );
}

function RunList(): ReactNode {
  return (
    <List
      query={useList(listRuns, {})}
      renderItem={(run) => <RunRow run={run} />}
      empty={
        <Empty
          icon={placeIcons.Tasks}
          text="Each time a task or a connected agent works here, its run is listed."
        />
      }
    />
  );
}
