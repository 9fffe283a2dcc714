import { zodResolver } from "@hookform/resolvers/zod";
import { limits } from "@wiki/contract/limits";
import { addMemory, editMemory, listMemoryRuns, type Memory, MemoryContent } from "@wiki/contract/memories";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useOnline } from "../../data/network.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { AiByline } from "../../ui/Byline.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { useGo } from "../frame/screens.ts";
import { kindOptions } from "./kinds.ts";

export function MemorySheet({
  memory,
  onClose,
  onAdded,
}: {
  memory: Memory | undefined;
  onClose(): void;
  onAdded(): void;
}): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(MemoryContent),
    defaultValues: { text: memory?.text ?? "", kind: memory?.kind ?? "fact" },
  });
  const online = useOnline();
  const { isDirty } = formState;
  const edit = useAction(editMemory, { onSuccess: onClose });
  const add = useAction(addMemory, {
    onSuccess() {
      onClose();
      onAdded();
    },
  });
  const submit = handleSubmit((values) =>
    memory ? edit.mutate({ id: memory.id, ...values }) : add.mutate(values),
  );
  return (
    <Sheet
      title={memory ? "Edit memory" : "Add a memory"}
      unsaved={isDirty}
      onClose={onClose}
      footer={
        <Button
          kind="filled"
          label="Save"
          disabled={!online}
          busy={edit.isPending || add.isPending}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="text"
        label="What to remember"
        lines={4}
        limit={limits.memory}
        autoFocus
        onSubmit={submit}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Choice label="Kind" options={kindOptions} value={field.value} onChange={field.onChange} />
        )}
      />
      {!online && <Notice text="You are offline. Your text stays here until you are back." />}
      <Problem error={edit.error ?? add.error} />
      {/* Its links close the sheet, which would lose what was typed. */}
      {memory && !isDirty && <ReceivedBy id={memory.id} onLeave={onClose} />}
    </Sheet>
  );
}

function ReceivedBy({ id, onLeave }: { id: string; onLeave(): void }): ReactNode {
  const go = useGo();
  const runs = useList(listMemoryRuns, { id });
  if (!runs.data?.length) return null;
  const open = (runId: string): void => {
    onLeave();
    go.navigate("Run", { id: runId });
  };
  return (
    <Stack>
      <Text variant="label">Runs that received it</Text>
      {runs.data.map((run) => (
        <AiByline key={run.id} label={run.label} at={run.startedAt} onPress={() => open(run.id)} />
      ))}
      {runs.hasMore && <Button kind="quiet" label="Show more" onPress={runs.loadMore} />}
    </Stack>
  );
}
