import { confirmLink } from "@wiki/contract/auth";
import type { ReactNode } from "react";
import { useAction } from "../../data/queries.ts";
import { beginSession } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Text } from "../../ui/Text.tsx";
import { useDestination } from "./destination.ts";

interface ConfirmLinkProps {
  token: string;
  next: string | null;
  onStartOver(): void;
}

/** The token is spent only by a press, because mail scanners open links. */
export function ConfirmLink({ token, next, onStartOver }: ConfirmLinkProps): ReactNode {
  const confirm = useAction(confirmLink, {
    async onSuccess(signedIn) {
      useDestination.setState({ path: next ?? "/" });
      await beginSession(signedIn);
      onStartOver();
    },
  });
  return (
    <>
      <Text tone="secondary">Continue to sign in on this device.</Text>
      <Problem error={confirm.error} />
      {confirm.error?.code === "unauthenticated" ? (
        <Button kind="filled" label="Get a new link" onPress={onStartOver} />
      ) : (
        <Button
          kind="filled"
          label="Continue"
          busy={confirm.isPending}
          onPress={() => confirm.mutate({ token })}
        />
      )}
    </>
  );
}
