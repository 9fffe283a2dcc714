import { getBrief, saveBrief } from "@wiki/contract/brief";
import type { InputOf } from "@wiki/contract/route";
import { createTask } from "@wiki/contract/tasks";
import type { ReactNode } from "react";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { useGo } from "../frame/screens.ts";
import { starterBriefs } from "../instructions/starters.ts";

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

const readyTasks: (InputOf<typeof createTask> & { when: string })[] = [
  {
    title: "Morning digest",
    when: "Daily at 07:00",
    prompt: "Sum up what changed in the wiki since yesterday, and list what needs my decision.",
    schedule: { type: "daily", time: "07:00", timeZone },
  },
  {
    title: "Work on my comments",
    when: "Daily at 18:00",
    prompt: "Act on each open comment, and answer it.",
    schedule: { type: "daily", time: "18:00", timeZone },
  },
  {
    title: "Weekly review",
    when: "Fridays at 16:00",
    prompt: "Review this week's pages: decisions made, questions still open and what to do next week.",
    schedule: { type: "weekly", weekday: 5, time: "16:00", timeZone },
  },
];

export function Ideas(): ReactNode {
  const go = useGo();
  const brief = useRead(getBrief, {}).data;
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
      <Section title="Tasks">
        {readyTasks.map(({ when, ...task }) => (
          <Row
            key={task.title}
            title={task.title}
            detail={`${when}. ${task.prompt}`}
            trailing={
              <Button
                label="Add"
                aria-label={`Add ${task.title}`}
                busy={addTask.isPending}
                onPress={() => addTask.mutate(task)}
              />
            }
          />
        ))}
      </Section>
      <Section title="Briefs" hint="Their rules are added to yours. Nothing that you wrote is replaced.">
        {starterBriefs.map(({ name, rules, behaviour }) => {
          const add = (): void =>
            brief &&
            addBrief.mutate({
              version: brief.version,
              name: brief.name || name,
              rules: [...new Set([...brief.rules, ...rules])],
              behaviour: brief.behaviour || behaviour,
            });
          return (
            <Row
              key={name}
              title={name}
              detail={rules.join(" ")}
              trailing={
                <Button
                  label="Add"
                  aria-label={`Add ${name}`}
                  disabled={!brief}
                  busy={addBrief.isPending}
                  onPress={add}
                />
              }
            />
          );
        })}
      </Section>
    </>
  );
}
