import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { getHealth } from "@wiki/contract/server";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { serverUrl, setServerUrl } from "../../data/device";
import { send } from "../../data/send.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { FormField } from "../../ui/TextField.tsx";

const Server = z.object({
  url: z
    .string()
    .trim()
    .overwrite((url) => (url.includes("://") ? url : `https://${url}`))
    .pipe(z.url({ protocol: /^https?$/, error: "Enter an address such as wiki.example.com." }))
    .transform((url) => new URL(url).origin),
});

/** A phone has to be told which server to use. The web app uses the one that served it. */
export function ServerForm({ onChosen }: { onChosen(): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(Server),
    defaultValues: { url: serverUrl() },
  });
  const choose = useMutation({
    mutationFn(url: string) {
      setServerUrl(url);
      return send(getHealth, {});
    },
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
