import { zodResolver } from "@hookform/resolvers/zod";
import { setPassword } from "@wiki/contract/account";
import { limits } from "@wiki/contract/limits";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { showToast } from "../../ui/Toasts.tsx";

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setPassword.input),
    defaultValues: { password: "" },
  });
  const save = useAction(setPassword, {
    onSuccess() {
      onClose();
      showToast("Password saved");
    },
  });
  const submit = handleSubmit((values) => save.mutate(values));
  return (
    <Sheet
      title="Password"
      unsaved={formState.isDirty}
      onClose={onClose}
      width={440}
      footer={<Button kind="filled" label="Save password" busy={save.isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${limits.password.min} characters.`}
        secureTextEntry
        autoComplete="new-password"
        autoFocus
        onSubmit={submit}
      />
      <Problem error={save.error} />
    </Sheet>
  );
}
