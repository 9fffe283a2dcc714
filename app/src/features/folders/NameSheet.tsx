import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { FormField } from "../../ui/TextField.tsx";

interface NameSheetProps {
  title: string;
  verb: string;
  field: { label: string; rule: z.ZodString; limit: number; hint?: string };
  initial?: string;
  action: { isPending: boolean; error: Error | null };
  onSubmit(name: string): void;
  onClose(): void;
}

/** Asks for the name of a folder or a page. */
export function NameSheet({
  title,
  verb,
  field: { rule, ...field },
  initial = "",
  action,
  onSubmit,
  onClose,
}: NameSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: rule })),
    defaultValues: { name: initial },
  });
  const submit = handleSubmit(({ name }) => action.isPending || onSubmit(name));
  return (
    <Sheet
      title={title}
      unsaved={formState.isDirty}
      onClose={onClose}
      width={440}
      footer={<Button kind="filled" label={verb} busy={action.isPending} onPress={submit} />}
    >
      <FormField control={control} name="name" {...field} autoFocus selectTextOnFocus onSubmit={submit} />
      <Problem error={action.error} />
    </Sheet>
  );
}
