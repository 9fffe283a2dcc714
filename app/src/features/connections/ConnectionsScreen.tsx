import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Connection,
  createConnection,
  listConnections,
  revokeConnection,
} from "@wiki/contract/connections";
import { limits } from "@wiki/contract/limits";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { CopyField } from "../../ui/CopyField.tsx";
import { List } from "../../ui/List.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Empty } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField } from "../../ui/TextField.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";

export function ConnectionsScreen(): ReactNode {
  const [adding, setAdding] = useState(false);
  const [revoking, setRevoking] = useState<Connection>();
  const revoke = useAction(revokeConnection, { onSuccess: () => setRevoking(undefined) });
  return (
    <Page
      title="Connections"
      fill
      actions={<Button kind="quiet" icon={Plus} label="New token" onPress={() => setAdding(true)} />}
    >
      <List
        query={useList(listConnections, {})}
        empty={
          <Empty
            icon={placeIcons.Connections}
            text="No agent is connected yet. Make a token and paste it into one."
          />
        }
        renderItem={(connection) => (
          <Row
            title={connection.label}
            detail={
              connection.lastUsedAt ? `Last used ${formatMoment(connection.lastUsedAt)}` : "Not used yet"
            }
            trailing={<Button kind="quiet" danger label="Revoke" onPress={() => setRevoking(connection)} />}
          />
        )}
      />
      {adding && <NewTokenSheet onClose={() => setAdding(false)} />}
      {revoking && (
        <Confirm
          title={`Revoke ${revoking.label}?`}
          message="It loses access at once. What it wrote stays."
          verb="Revoke"
          action={revoke}
          onConfirm={() => revoke.mutate({ id: revoking.id })}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Page>
  );
}

function NewTokenSheet({ onClose }: { onClose(): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createConnection.input),
    defaultValues: { label: "" },
  });
  const create = useAction(createConnection);
  const submit = handleSubmit((values) => create.mutate(values));
  if (create.data) {
    return (
      <Sheet
        title="New token"
        onClose={onClose}
        footer={<Button kind="filled" label="Done" onPress={onClose} />}
      >
        <Text>Paste these into your agent. The token is shown only this once.</Text>
        <CopyField label="Server URL" value={create.data.url} />
        <CopyField label="Token" value={create.data.token} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="New token"
      onClose={onClose}
      footer={<Button kind="filled" label="Make token" busy={create.isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Claude Code on my laptop"
        limit={limits.label}
        autoFocus
        onSubmit={submit}
      />
      <Text tone="secondary">A connected agent can pass on whatever it reads.</Text>
      <Problem error={create.error} />
    </Sheet>
  );
}
