import { type Connection, listConnections } from "@wiki/contract/connections";
import { getFirstSteps, hideFirstSteps } from "@wiki/contract/dashboard";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import FileText from "lucide-react-native/icons/file-text";
import { type ComponentProps, type ReactNode, useEffect, useState } from "react";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { CopyField } from "../../ui/CopyField.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { flushLeft } from "../../ui/theme.ts";
import { ImportSheet } from "../account/ImportSheet.tsx";
import { FIRST_PROMPT } from "../connections/assistants.ts";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";

type Step = ComponentProps<typeof Row>;

const done = { icon: CircleCheck, tone: "added" } as const;

/** Leads from an empty account to an agent's first page, and then goes away. */
export function GetStarted({ hasBrief }: { hasBrief: boolean | undefined }): ReactNode {
  const go = useGo();
  const steps = useRead(getFirstSteps, {}).data;
  const connections = useList(listConnections, {}, { enabled: !steps?.hidden }).data;
  const { mutate: hide } = useAction(hideFirstSteps);
  const [importing, setImporting] = useState(false);
  const firstPage = steps?.firstPage;
  const finished = Boolean(firstPage?.read) && hasBrief;
  useEffect(() => {
    if (finished) hide({});
  }, [finished, hide]);
  if (!steps || steps.hidden || finished || !connections || hasBrief === undefined) return null;

  const brief: Step = hasBrief
    ? { ...done, title: "Your brief is written" }
    : {
        icon: placeIcons.Instructions,
        tone: "action",
        title: "Write your brief",
        detail: "Standing instructions that every agent reads before it starts",
      };
  const hideButton = (
    <Button
      kind="quiet"
      label="Hide"
      aria-label="Hide Get started"
      onPress={() => hide({}, { onError: (error) => showToast(error.message) })}
    />
  );
  return (
    <Section title="Get started" action={hideButton}>
      <Stack aria-live="polite">
        <Row {...connectStep(connections)} onPress={() => go.navigate("Connections")} />
        <Row {...brief} onPress={() => go.navigate("Instructions")} />
        {firstPage ? (
          <Row
            {...(firstPage.read ? done : { icon: FileText, tone: "action" })}
            title="Read its first page"
            detail={firstPage.title}
            onPress={() => go.navigate("Document", { id: firstPage.id })}
          />
        ) : (
          <Row icon={CircleDashed} title="Ask it for a first page" detail="A link to it will appear here" />
        )}
      </Stack>
      {connections.length > 0 && !firstPage && (
        <CopyField label="Say this to your agent" value={FIRST_PROMPT} />
      )}
      <Button
        kind="quiet"
        label="Import notes that you already have"
        onPress={() => setImporting(true)}
        style={flushLeft}
      />
      {importing && <ImportSheet onClose={() => setImporting(false)} />}
    </Section>
  );
}

function connectStep(connections: Connection[]): Step {
  const arrived = connections.findLast(({ lastUsedAt }) => lastUsedAt);
  if (arrived) return { ...done, title: `${arrived.label} is connected` };
  const [newest] = connections;
  if (newest) {
    return {
      icon: CircleDashed,
      title: `Waiting for ${newest.label} to connect`,
      detail: "This is ticked as soon as it first calls",
    };
  }
  return {
    icon: placeIcons.Connections,
    tone: "action",
    title: "Connect your first agent",
    detail: "Claude, ChatGPT, Cursor or another assistant",
  };
}
