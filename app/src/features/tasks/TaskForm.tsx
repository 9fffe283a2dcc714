import { zodResolver } from "@hookform/resolvers/zod";
import { limits } from "@wiki/contract/limits";
import {
  createTask,
  type DoneBy,
  PROMPT_LIMIT,
  type Task,
  TaskFields,
  updateTask,
} from "@wiki/contract/tasks";
import { type ReactNode, useEffect } from "react";
import { Controller, useForm } from "react-hook-form";
import * as z from "zod";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { Switch } from "../../ui/Toggle.tsx";
import { FolderPicker } from "../folders/FolderPicker.tsx";
import { LeaveGuard } from "../frame/LeaveGuard.tsx";
import { useGo } from "../frame/screens.ts";
import { ModelNotice } from "../model/ModelNotice.tsx";
import { ScheduleFields } from "./ScheduleFields.tsx";
import { draftOf, type ScheduleDraft, scheduleOf } from "./schedule-draft.ts";

const Form = TaskFields.extend({
  schedule: z
    .custom<ScheduleDraft>()
    .transform((draft): unknown => scheduleOf(draft))
    .pipe(TaskFields.shape.schedule),
});

const doers: { value: DoneBy; label: string }[] = [
  { value: "builtin", label: "Built-in runner" },
  { value: "agent", label: "A connected agent" },
];

function valuesOf(task: Partial<Task>): z.input<typeof Form> {
  const { title = "", prompt = "", folderId = null, enabled = true, doneBy = "builtin" } = task;
  return { title, prompt, folderId, enabled, doneBy, schedule: draftOf(task.schedule) };
}

/** A new task starts in `folderId`. */
export function TaskForm({ task, folderId }: { task?: Task; folderId?: string }): ReactNode {
  const go = useGo();
  const online = useOnline();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(Form),
    values: valuesOf(task ?? { folderId }),
    // A change from another device must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields, errors } = formState;
  const create = useAction(createTask);
  const update = useAction(updateTask, {
    onSuccess(saved) {
      reset(valuesOf(saved), { keepDirtyValues: false });
      showToast("Task saved");
    },
  });
  useEffect(() => {
    if (create.data) go.replace("Task", { id: create.data.id });
  }, [create.data, go]);
  const submit = handleSubmit(({ schedule, ...fields }) =>
    task
      ? update.mutate({ id: task.id, ...fields, ...(dirtyFields.schedule && { schedule }) })
      : create.mutate({ ...fields, schedule }),
  );
  return (
    <Stack gap="xl">
      <Section title="What to do">
        <Stack gap="l">
          <FormField
            control={control}
            name="title"
            label="Title"
            placeholder="Morning digest"
            limit={limits.title}
            autoFocus={!task}
          />
          <FormField
            control={control}
            name="prompt"
            label="Prompt"
            placeholder="Sum up what changed in this folder since the last digest, and list what needs a decision."
            lines={4}
            limit={PROMPT_LIMIT}
            onSubmit={submit}
          />
          <Stack gap="xs">
            <Controller
              control={control}
              name="folderId"
              render={({ field }) => (
                <FolderPicker
                  label="Folder"
                  noneLabel="The whole wiki"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <Text variant="detail" tone="secondary">
              {task?.origin === "mail"
                ? "Results go here. A mail's task cannot change existing pages."
                : "Results go here, and each run acts on your open comments here and below."}
            </Text>
          </Stack>
        </Stack>
      </Section>
      {task?.origin !== "mail" && (
        <Section title="Schedule">
          <Controller
            control={control}
            name="enabled"
            render={({ field }) => (
              <Switch label="Run on this schedule" value={field.value} onChange={field.onChange} />
            )}
          />
          <Controller
            control={control}
            name="schedule"
            render={({ field }) => <ScheduleFields value={field.value} onChange={field.onChange} />}
          />
        </Section>
      )}
      <Controller
        control={control}
        name="doneBy"
        render={({ field }) => (
          <Section title="Who does it">
            <Choice label="Who does it" options={doers} value={field.value} onChange={field.onChange} />
            {field.value === "builtin" ? (
              <ModelNotice />
            ) : (
              <Text tone="secondary">
                Each run waits until you, or a schedule in your AI app, ask an agent to do your waiting tasks.
                It needs no key. You are told if nobody takes it within an hour.
              </Text>
            )}
          </Section>
        )}
      />
      <Problem error={create.error ?? update.error} />
      <Stack row gap="m" wrap>
        <Button
          kind="filled"
          label={task ? "Save" : "Create task"}
          disabled={!online || (Boolean(task) && !isDirty)}
          busy={create.isPending || update.isPending}
          onPress={submit}
        />
        {!online && <Text tone="secondary">Saving needs a connection. What you typed is kept.</Text>}
        {Object.keys(errors).length > 0 && <Text tone="danger">Check the marked fields above.</Text>}
      </Stack>
      <LeaveGuard when={isDirty && !create.data} />
    </Stack>
  );
}
