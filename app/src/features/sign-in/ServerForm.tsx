import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { getHealth } from "@wiki/contract/server";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { serverUrl } from "../../data/device";
import { send } from "../../data/send.ts";
import { moveToServer } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { ServerAddress } from "./server-address.ts";

const Server = z.object({ url: ServerAddress });

/** A phone has to be told which server to use. The web app uses the one that served it. */
export function ServerForm({ onChosen }: { onChosen(): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(Server),
    defaultValues: { url: serverUrl() },
  });
  const choose = useMutation({
    mutationFn: (url: string) => moveToServer(url, () => send(getHealth, {})),
    onSuccess: onChosen,
  });
  const submit = handleSubmit(({ url }) => choose.mutate(url));
  return (
    <>
      <FormField
        control={control}
        name="url"
        label="Server address"
        hint="The address at which you open Workspace Wiki in a browser."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={submit}
      />
      <Problem error={choose.error} />
      <Button kind="filled" label="Continue" busy={choose.isPending} onPress={submit} />
    </>
  );
}
