import { type Connection, createConnection } from "@wiki/contract/connections";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { CopyField } from "../../ui/CopyField.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Text } from "../../ui/Text.tsx";
import { START_LINE } from "./assistants.ts";
import { Arrival } from "./SetupSheet.tsx";
import { TermsFields, useTermsForm } from "./TermsFields.tsx";

export function NewTokenSheet({
  connections,
  onClose,
}: {
  connections: readonly Connection[];
  onClose(): void;
}): ReactNode {
  const form = useTermsForm({ label: "" });
  const create = useAction(createConnection);
  const submit = form.handleSubmit((terms) => create.mutate(terms));
  const online = useOnline();
  const { isDirty } = form.formState;
  const made = create.data;
  if (made) {
    const arrival = <Arrival connection={connections.find(({ id }) => id === made.id)} onDone={onClose} />;
    return (
      <Sheet title="New token" onClose={onClose} footer={arrival}>
        <Text>
          Paste both into your agent's settings for MCP servers. It may call the token a bearer token or an
          API key. It is shown only this once.
        </Text>
        <CopyField label="Server URL" value={made.url} />
        <CopyField label="Token" value={made.token} />
        <Text>So that it always starts from your brief, add this line to its instructions.</Text>
        <CopyField label="Instruction" value={START_LINE} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="New token"
      unsaved={isDirty}
      onClose={onClose}
      footer={
        <Button
          kind="filled"
          label="Make token"
          disabled={!online}
          busy={create.isPending}
          onPress={submit}
        />
      }
    >
      <TermsFields form={form} autoFocus onSubmit={submit} />
      <Problem error={create.error} />
    </Sheet>
  );
}
