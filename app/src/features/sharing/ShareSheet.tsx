import { zodResolver } from "@hookform/resolvers/zod";
import { createShare, getRelease, listDocumentShares, Role, setAutoRelease } from "@wiki/contract/shares";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { Switch } from "../../ui/Toggle.tsx";
import { roleLabels, ShareRow } from "./ShareRow.tsx";

const roles = Role.options.map((value) => ({ value, label: roleLabels[value] }));

export function ShareSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const online = useOnline();
  const shares = useList(listDocumentShares, { id });
  const release = useRead(getRelease, { id });
  const { control, handleSubmit, resetField, formState } = useForm({
    resolver: zodResolver(createShare.input),
    defaultValues: { id, email: "", role: "read" as Role },
  });
  const share = useAction(createShare, { onSuccess: () => resetField("email") });
  const autoRelease = useAction(setAutoRelease);
  const submit = handleSubmit((values) => share.mutate(values));
  return (
    <Sheet title="Share" unsaved={formState.dirtyFields.email} onClose={onClose}>
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={submit}
      />
      <Stack row wrap gap="s" justify="space-between">
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <Choice label="Role" options={roles} value={field.value} onChange={field.onChange} />
          )}
        />
        <Button kind="filled" label="Share" disabled={!online} busy={share.isPending} onPress={submit} />
      </Stack>
      <Text variant="detail" tone="secondary">
        {online
          ? "They see this page, its images and comments from now on. Never its history, or your agents' replies."
          : "Sharing needs a connection."}
      </Text>
      <Problem error={share.error ?? autoRelease.error} />
      {shares.data && shares.data.length > 0 && (
        <Stack>
          {shares.data.map((existing) => (
            <ShareRow key={existing.id} share={existing} />
          ))}
          {shares.hasMore && <Button kind="quiet" label="Show more" onPress={shares.loadMore} />}
          <Switch
            label="Release AI edits automatically"
            hint="Otherwise they wait until you press Release."
            value={release.data?.autoRelease ?? false}
            onChange={(value) => autoRelease.mutate({ id, autoRelease: value })}
          />
        </Stack>
      )}
    </Sheet>
  );
}
