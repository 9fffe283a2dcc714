import { allowConsent, type Consent, denyConsent, getConsent } from "@wiki/contract/consent";
import { type ReactNode, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useRead } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Card } from "../../ui/Card.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { TermsFields, useTermsForm } from "../connections/TermsFields.tsx";
import { PlainPage } from "../frame/PlainPage.tsx";
import { type ScreenProps, useGo } from "../frame/screens.ts";
import { leaveFor } from "./leave";

const WIDTH = 460;

export function ConsentScreen({ route: { params } }: ScreenProps<"Consent">): ReactNode {
  const go = useGo();
  const [outcome, setOutcome] = useState<string>();
  const consent = useRead(getConsent, { id: params.id }, { enabled: !outcome });
  const gone = consent.error?.code === "not_found" ? consent.error.message : undefined;
  if (outcome || gone) {
    return (
      <PlainPage title={outcome ?? "Nothing to answer"} width={WIDTH}>
        <Text>{outcome ? "Go back to your assistant. You can close this page." : gone}</Text>
        <Button label="Open Connections" onPress={() => go.replace("Connections")} />
      </PlainPage>
    );
  }
  return (
    <PlainPage
      title={consent.data ? `Connect ${consent.data.clientName}?` : "Connect an assistant"}
      width={WIDTH}
    >
      <Loaded query={consent}>
        {(asked) => <Question id={params.id} consent={asked} onAnswered={setOutcome} />}
      </Loaded>
    </PlainPage>
  );
}

function Question({
  id,
  consent,
  onAnswered,
}: {
  id: string;
  consent: Consent;
  onAnswered(outcome: string): void;
}): ReactNode {
  const form = useTermsForm({ label: consent.clientName, level: consent.level });
  const online = useOnline();
  const finish =
    (outcome: string) =>
    ({ redirectUrl }: { redirectUrl: string }): Promise<unknown> => {
      onAnswered(outcome);
      return leaveFor(redirectUrl);
    };
  const allow = useAction(allowConsent, { onSuccess: finish("Allowed") });
  const deny = useAction(denyConsent, { onSuccess: finish("Not connected") });
  return (
    <>
      <Text>
        It asks to use the workspace of {useUser().email}. Allow it only if you started this yourself, just
        now.
      </Text>
      <Asker {...consent} />
      <TermsFields form={form} />
      <Problem error={allow.error ?? deny.error} />
      <Stack row gap="s">
        <Button
          label="Deny"
          disabled={!online}
          busy={deny.isPending}
          onPress={() => deny.mutate({ id })}
          style={{ flex: 1 }}
        />
        <Button
          label="Allow"
          kind="filled"
          disabled={!online}
          busy={allow.isPending}
          onPress={form.handleSubmit((terms) => allow.mutate({ id, ...terms }))}
          style={{ flex: 1 }}
        />
      </Stack>
    </>
  );
}

/** A client picks its own name, so the addresses are what the owner can judge it by. */
function Asker({ publisher, redirectUri, redirectsTo }: Consent): ReactNode {
  return (
    <Card gap="xs">
      <Text variant="strong">
        Access goes to {redirectsTo === "site" ? new URL(redirectUri).host : "a program on this device"}
      </Text>
      <Text variant="code" tone="secondary" numberOfLines={3}>
        {redirectUri}
      </Text>
      <Text variant="detail" tone="secondary">
        {publisher
          ? `Its name is published by ${publisher}.`
          : "It chose its own name, which nobody has checked."}
      </Text>
    </Card>
  );
}
