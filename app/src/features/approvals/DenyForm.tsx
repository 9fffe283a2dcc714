import { zodResolver } from "@hookform/resolvers/zod";
import { approvalLimits, denyAction } from "@wiki/contract/approvals";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { showToast } from "../../ui/Toasts.tsx";

// Kept outside the form, so that a typed reason outlives Cancel, scrolling away and leaving the screen.
const reasons = new Map<string, string>();

export function DenyForm({ id, onCancel }: { id: string; onCancel(): void }): ReactNode {
  const online = useOnline();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(denyAction.input),
    defaultValues: { id, reason: reasons.get(id) ?? "" },
  });
  const deny = useAction(denyAction, { onSuccess: () => showToast("Denied. Nothing was done.") });
  const submit = handleSubmit((values) => deny.mutate(values));
  useEffect(() => () => void reasons.set(id, getValues("reason") ?? ""), [id, getValues]);
  return (
    <Stack gap="m" grow>
      <FormField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint="The agent reads this on its next run."
        limit={approvalLimits.note}
        lines={2}
        autoFocus
        onSubmit={submit}
      />
      <Problem error={deny.error} />
      <Stack row wrap gap="s">
        <Button
          kind="filled"
          danger
          label="Deny request"
          disabled={!online}
          busy={deny.isPending}
          onPress={submit}
        />
        <Button label="Cancel" onPress={onCancel} />
      </Stack>
    </Stack>
  );
}
