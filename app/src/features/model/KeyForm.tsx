import { zodResolver } from "@hookform/resolvers/zod";
import { type ModelSetup, OwnModel, OwnProvider, providers, setOwnModel } from "@wiki/contract/models";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { LeaveGuard } from "../frame/LeaveGuard.tsx";

const Form = OwnModel.extend({
  apiKey: z
    .string()
    .transform((key) => key || undefined)
    .pipe(OwnModel.shape.apiKey.optional()),
});
const options = OwnProvider.options.map((value) => ({ value, label: providers[value].name }));
const exact = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

export function KeyForm({ saved }: { saved: ModelSetup["inUse"] }): ReactNode {
  const first = OwnProvider.safeParse(saved?.provider).data ?? "anthropic";
  const modelFor = (provider: OwnProvider): string =>
    provider === saved?.provider ? saved.model : providers[provider].usualModel;
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(Form),
    defaultValues: { provider: first, model: modelFor(first), apiKey: "" },
  });
  const save = useAction(setOwnModel, {
    onSuccess() {
      setValue("apiKey", "");
      showToast("The key works, and is saved");
    },
  });
  const submit = handleSubmit((values) => save.mutate(values));
  const provider = watch("provider");
  const choose = (chosen: OwnProvider): void => {
    setValue("provider", chosen);
    setValue("model", modelFor(chosen));
  };
  return (
    <Stack gap="l">
      <Choice label="Provider" options={options} value={provider} onChange={choose} />
      <FormField control={control} name="model" label="Model name" {...exact} />
      <FormField
        control={control}
        name="apiKey"
        label="API key"
        hint={
          provider === saved?.provider
            ? "Leave it empty to keep the saved key."
            : "It is stored encrypted and never shown again."
        }
        secureTextEntry
        onSubmit={submit}
        {...exact}
      />
      <Text tone="secondary">
        {providers[provider].name} will receive each run's content: your brief, kept memories, comments,
        forwarded mail and the pages that the run reads. It bills your key.
      </Text>
      <Problem error={save.error} />
      <Stack row>
        <Button
          kind="filled"
          label={save.isPending ? "Testing…" : "Test and save"}
          busy={save.isPending}
          onPress={submit}
        />
      </Stack>
      <LeaveGuard when={Boolean(watch("apiKey"))} />
    </Stack>
  );
}
