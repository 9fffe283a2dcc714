import { zodResolver } from "@hookform/resolvers/zod";
import { signInWithCode } from "@wiki/contract/auth";
import { getServerInfo } from "@wiki/contract/server";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useAction, useRead } from "../../data/queries.ts";
import { beginSession } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";

export function CodeForm({ email, onStartOver }: { email: string; onStartOver(): void }): ReactNode {
  const server = useRead(getServerInfo, {});
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInWithCode.input),
    defaultValues: { email, code: "" },
  });
  const signIn = useAction(signInWithCode, { onSuccess: beginSession });
  const submit = handleSubmit((values) => signIn.mutate(values));
  return (
    <>
      {server.data?.mail === "mailbox" ? (
        <Notice
          text={`This server sends no e-mail yet. The link and code for ${email} are in the terminal where it runs, and in the dev mailbox whose address it printed at start.`}
        />
      ) : (
        <Text tone="secondary">
          If {email} may use this server, a link and a code are on their way. Both last 10 minutes.
        </Text>
      )}
      <FormField
        control={control}
        name="code"
        label="Eight-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmit={submit}
      />
      <Problem error={signIn.error} />
      <Button kind="filled" label="Sign in" busy={signIn.isPending} onPress={submit} />
      <Button kind="quiet" label="Change the address or send again" onPress={onStartOver} />
    </>
  );
}
