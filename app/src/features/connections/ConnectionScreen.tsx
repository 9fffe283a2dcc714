import { getBrief } from "@wiki/contract/brief";
import { type Connection, listConnections, updateConnection } from "@wiki/contract/connections";
import { listRuns } from "@wiki/contract/runs";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty, Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { formatMoment } from "../../ui/time.ts";
import { LeaveGuard } from "../frame/LeaveGuard.tsx";
import { Page } from "../frame/Page.tsx";
import { type ScreenProps, useGo } from "../frame/screens.ts";
import { RunRow } from "../runs/RunRow.tsx";
import { lastUse, RevokeButton } from "./ConnectionRow.tsx";
import { TermsFields, useTermsForm } from "./TermsFields.tsx";

const RUNS_SHOWN = 5;

export function ConnectionScreen({ route }: ScreenProps<"Connection">): ReactNode {
  const go = useGo();
  const connections = useList(listConnections, {});
  const connection = connections.data?.find(({ id }) => id === route.params.id);
  return (
    <Page
      title={connection?.label ?? "Connection"}
      actions={connection && <RevokeButton connection={connection} />}
    >
      <Loaded query={connections}>
        {() =>
          connection ? (
            <>
              <Activity connection={connection} />
              <Access connection={connection} />
            </>
          ) : (
            <Empty text="This connection has been revoked.">
              <Button label="See all connections" onPress={() => go.popTo("Connections")} />
            </Empty>
          )
        }
      </Loaded>
    </Page>
  );
}

function Activity({ connection }: { connection: Connection }): ReactNode {
  const runs = useList(listRuns, { connectionId: connection.id });
  const newest = useRead(getBrief, {}).data?.version;
  const origin = `${connection.kind === "oauth" ? "Allowed" : "Token made"} ${formatMoment(connection.createdAt)}`;
  return (
    <Section title="Lately" hint={`${origin} · ${lastUse(connection)}`}>
      <Text>{briefStatus(connection.briefVersion, newest)}</Text>
      <Loaded query={runs}>
        {(items) =>
          items.length === 0 ? (
            <Text tone="secondary">No runs yet. Ask it to work on something in your wiki.</Text>
          ) : (
            <Stack>
              {items.slice(0, RUNS_SHOWN).map((run) => (
                <RunRow key={run.id} run={run} />
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Section>
  );
}

function briefStatus(read: number | null, newest: number | undefined): string {
  if (read === null) return "It has not read your brief yet.";
  const last =
    read === 0
      ? "It last read your brief while that was empty"
      : `It last read version ${read} of your brief`;
  return newest !== undefined && newest > read ? `${last}. Its next run gets version ${newest}.` : `${last}.`;
}

function Access({
  connection: { id, label, level, folderIds, readsMemories },
}: {
  connection: Connection;
}): ReactNode {
  const form = useTermsForm({ label, level, folderIds, readsMemories: folderIds !== null && readsMemories });
  const online = useOnline();
  const { isDirty } = form.formState;
  const update = useAction(updateConnection, {
    onSuccess(_, { id: _id, ...saved }) {
      form.reset(saved, { keepDirtyValues: false });
      showToast("Saved. It holds from the agent's next call.");
    },
  });
  const submit = form.handleSubmit((terms) => update.mutate({ id, ...terms }));
  return (
    <Section title="Access">
      <Stack gap="l">
        <TermsFields form={form} onSubmit={submit} />
        <Problem error={update.error} />
        <Button
          kind="filled"
          label="Save changes"
          disabled={!isDirty || !online}
          busy={update.isPending}
          onPress={submit}
          style={{ alignSelf: "flex-start" }}
        />
      </Stack>
      <LeaveGuard when={isDirty} />
    </Section>
  );
}
