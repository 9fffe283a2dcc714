import { getBrief, saveBrief } from "@wiki/contract/brief";
import { createTask, listTasks, type Task } from "@wiki/contract/tasks";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Badge } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { useGo } from "../frame/screens.ts";
import { starterBriefs } from "../instructions/starters.ts";
import { deviceZone, rhythm } from "../tasks/schedule-text.ts";

const timeZone = deviceZone();

const readyTasks: Pick<Task, "title" | "prompt" | "schedule">[] = [
  {
    title: "Morning digest",
    prompt: "Sum up what changed in the wiki since yesterday, and list what needs my decision.",
    schedule: { type: "daily", time: "07:00", timeZone },
  },
  {
    title: "Work on my comments",
    prompt: "Act on each open comment, and answer it.",
    schedule: { type: "daily", time: "18:00", timeZone },
  },
  {
    title: "Weekly review",
    prompt: "Review this week's pages: decisions made, questions still open and what to do next week.",
    schedule: { type: "weekly", weekday: 5, time: "16:00", timeZone },
  },
];

export function Ideas(): ReactNode {
  const go = useGo();
  const online = useOnline();
  const brief = useRead(getBrief, {}).data;
  const tasks = useList(listTasks, {}).data;
  const onError = (error: Error): void => showToast(error.message);
  const addTask = useAction(createTask, {
    onError,
    onSuccess: ({ id }) =>
      showToast("Task added", { label: "View", onPress: () => go.navigate("Task", { id }) }),
  });
  const addBrief = useAction(saveBrief, {
    onError,
    onSuccess: () =>
      showToast("Added to your brief", { label: "View", onPress: () => go.navigate("Instructions") }),
  });
  return (
    <>
      <Section
        title="Tasks"
        hint={online ? "Each starts on its schedule. Change it under Tasks." : "Adding needs a connection."}
      >
        {readyTasks.map((task) => (
          <Idea
            key={task.title}
            title={task.title}
            detail={`${rhythm(task.schedule)}. ${task.prompt}`}
            added={tasks?.some(({ title }) => title === task.title)}
            busy={addTask.isPending && addTask.variables.title === task.title}
            onAdd={() => addTask.mutate(task)}
          />
        ))}
      </Section>
      <Section title="Briefs" hint="Their rules are added to yours. Nothing that you wrote is replaced.">
        {starterBriefs.map(({ name, rules, behaviour }) => (
          <Idea
            key={name}
            title={name}
            detail={rules.join(" ")}
            added={brief && rules.every((rule) => brief.rules.includes(rule))}
            busy={addBrief.isPending}
            onAdd={() =>
              brief &&
              addBrief.mutate({
                version: brief.version,
                name: brief.name || name,
                rules: [...new Set([...brief.rules, ...rules])],
                behaviour: brief.behaviour || behaviour,
              })
            }
          />
        ))}
      </Section>
    </>
  );
}

interface IdeaProps {
  title: string;
  detail: string;
  /** Undefined until it is known. */
  added: boolean | undefined;
  busy: boolean;
  onAdd(): void;
}

function Idea({ title, detail, added, busy, onAdd }: IdeaProps): ReactNode {
  const disabled = !useOnline() || added === undefined;
  const add = (
    <Button label="Add" aria-label={`Add ${title}`} disabled={disabled} busy={busy} onPress={onAdd} />
  );
  return <Row title={title} detail={detail} trailing={added ? <Badge tint="added" label="Added" /> : add} />;
}
