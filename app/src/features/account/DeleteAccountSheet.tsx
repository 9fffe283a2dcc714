import { zodResolver } from "@hookform/resolvers/zod";
import { deleteAccount } from "@wiki/contract/account";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { signOutAndClearDevice } from "../../data/sign-out.ts";
import { Confirm } from "../../ui/Confirm.tsx";
import { FormField } from "../../ui/TextField.tsx";

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteAccount.input),
    defaultValues: { confirm: "" },
  });
  const erase = useAction(deleteAccount, { onSuccess: signOutAndClearDevice });
  const erased = useUser().guest
    ? "Your comments are erased at once, and the pages shared with you are closed to you."
    : "Every page, memory, task and mail is erased at once, and every agent loses access.";
  return (
    <Confirm
      title="Delete your account?"
      message={`${erased} This cannot be undone.`}
      verb="Delete account"
      action={erase}
      onConfirm={handleSubmit((values) => erase.mutate(values))}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="confirm"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Confirm>
  );
}
