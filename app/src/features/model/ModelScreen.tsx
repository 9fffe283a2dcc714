import {
  getModel,
  type ModelSetup,
  providers,
  removeOwnModel,
  setWebSearch,
  testModel,
} from "@wiki/contract/models";
import { type ReactNode, useState } from "react";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Card } from "../../ui/Card.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { Switch } from "../../ui/Toggle.tsx";
import { Page } from "../frame/Page.tsx";
import { KeyForm } from "./KeyForm.tsx";

export function ModelScreen(): ReactNode {
  return (
    <Page title="Model">
      <Loaded query={useRead(getModel, {})}>
        {({ inUse, ...setup }) => (
          <>
            {inUse ? (
              <InUse inUse={inUse} {...setup} />
            ) : (
              <Notice text="No model is set up. Tasks write a plain digest of their folder, and nothing leaves this server." />
            )}
            <Section title="Your own key">
              <KeyForm saved={inUse?.chosenBy === "owner" ? inUse : null} />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}

function InUse({ inUse, webSearch, caps }: ModelSetup & { inUse: object }): ReactNode {
  const [removing, setRemoving] = useState(false);
  const test = useAction(testModel, { onSuccess: () => showToast("The model answered") });
  const search = useAction(setWebSearch);
  const remove = useAction(removeOwnModel, { onSuccess: () => setRemoving(false) });
  const own = inUse.chosenBy === "owner";
  const minutes = Math.ceil(caps.seconds / 60);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="section" heading={2}>
          {inUse.model}
        </Text>
        <Text tone="secondary">
          {own ? "Your key." : "Set by this server's operator."} Each run's content goes to {inUse.host}.
        </Text>
        <Text variant="detail" tone="secondary">
          A run stops at {caps.steps} steps, {caps.tokens.toLocaleString("en")} tokens or {minutes}{" "}
          {minutes === 1 ? "minute" : "minutes"}.
        </Text>
      </Stack>
      {providers[inUse.provider].searchesWeb && (
        <Switch
          label="Web search"
          hint="The model's searches can carry words from your wiki to the web. A forwarded mail's run then gets no memories and cannot read the wiki."
          value={webSearch}
          onChange={(value) => search.mutate({ webSearch: value })}
        />
      )}
      <Problem error={test.error ?? search.error} />
      <Stack row wrap gap="s">
        <Button
          label={test.isPending ? "Testing…" : "Test"}
          busy={test.isPending}
          onPress={() => test.mutate({})}
        />
        {own && <Button kind="quiet" danger label="Remove key" onPress={() => setRemoving(true)} />}
      </Stack>
      {removing && (
        <Confirm
          title="Remove your key?"
          message="It is erased from this server. Tasks then use the operator's model if there is one, and otherwise none."
          verb="Remove"
          action={remove}
          onConfirm={() => remove.mutate({})}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}
