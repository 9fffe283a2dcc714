import { useMutation } from "@tanstack/react-query";
import { confirmLink } from "@wiki/contract/auth";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { serverUrl } from "../../data/device";
import { type ApiError, send } from "../../data/send.ts";
import { beginSession, moveToServer } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Text } from "../../ui/Text.tsx";
import { APP_SCHEME } from "../frame/paths.ts";
import { useDestination } from "./destination.ts";
import { forgetFragment, useFragment } from "./fragment";
import { ServerAddress } from "./server-address.ts";

const inBrowser = Platform.OS === "web";

/** The token is spent only by a press, because mail scanners open links. */
export function ConfirmLink({ token }: { token: string }): ReactNode {
  const fragment = useFragment();
  const linked = inBrowser ? undefined : ServerAddress.safeParse(fragment.get("server")).data;
  const server = linked ?? serverUrl();
  const confirm = useMutation<void, ApiError>({
    async mutationFn() {
      const signedIn = await moveToServer(server, () => send(confirmLink, { token }));
      useDestination.setState(({ path }) => ({ path: fragment.get("next") ?? path ?? "/" }));
      await beginSession(signedIn);
      forgetFragment();
    },
  });
  const openInApp = (): void =>
    location.assign(`${APP_SCHEME}sign-in#${fragment}&${new URLSearchParams({ server })}`);
  return (
    <>
      <Text tone="secondary">
        {linked
          ? `Continue only if ${new URL(linked).host} is your server.`
          : "Continue to sign in on this device."}
      </Text>
      <Problem error={confirm.error} />
      {confirm.error?.code === "unauthenticated" ? (
        <Button kind="filled" label="Get a new link" onPress={forgetFragment} />
      ) : (
        <Button kind="filled" label="Continue" busy={confirm.isPending} onPress={() => confirm.mutate()} />
      )}
      {inBrowser && matchMedia("(pointer: coarse)").matches && (
        <Button kind="quiet" label="Open in the installed app" onPress={openInApp} />
      )}
      {!inBrowser && <Button kind="quiet" label="Cancel" onPress={forgetFragment} />}
    </>
  );
}
