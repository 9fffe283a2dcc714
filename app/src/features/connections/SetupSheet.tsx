import { type Connection, isLoopback, mcpUrl } from "@wiki/contract/connections";
import { getServerInfo } from "@wiki/contract/server";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { type ReactNode, useState } from "react";
import { useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { CopyField } from "../../ui/CopyField.tsx";
import { Icon } from "../../ui/Icon.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { type Assistant, START_LINE, type Step } from "./assistants.ts";

interface SetupProps {
  assistant: Assistant;
  connections: readonly Connection[];
  onClose(): void;
}

export function SetupSheet({ assistant, connections, onClose }: SetupProps): ReactNode {
  const server = useRead(getServerInfo, {});
  const [before] = useState(() => new Set(connections.map(({ id }) => id)));
  const arrived = connections.find(({ id }) => !before.has(id));
  const lastStep = {
    text: `So that it always starts from your brief, add this line to ${assistant.instructionsIn}.`,
    copy: { label: "Instruction", value: START_LINE },
  };
  return (
    <Sheet
      title={`Connect ${assistant.name.replace("Another", "another")}`}
      width={600}
      onClose={onClose}
      footer={<Arrival connection={arrived} onDone={onClose} />}
    >
      <Loaded query={server}>
        {({ publicUrl }) => (
          <>
            {assistant.runs === "hosted" && !isOnTheInternet(publicUrl) && (
              <Notice
                tint="action"
                text={`${assistant.name} calls from the internet, so it cannot reach ${publicUrl}. Give this server a public HTTPS address, by hosting it or through a tunnel, and start it with PUBLIC_URL set to that address. Assistants that run on your computer, such as Claude Code, Codex or Cursor, connect as it is.`}
              />
            )}
            {[...assistant.steps(mcpUrl(publicUrl)), lastStep].map((step, index) => (
              <NumberedStep key={step.text} number={index + 1} {...step} />
            ))}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

function isOnTheInternet(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === "https:" && !isLoopback(hostname);
}

function NumberedStep({ number, text, copy }: Step & { number: number }): ReactNode {
  return (
    <Stack row gap="m" align="flex-start">
      <Text variant="strong" tone="secondary" style={{ minWidth: 12 }}>
        {number}
      </Text>
      <Stack grow gap="s">
        <Text selectable>{text}</Text>
        {copy && <CopyField {...copy} />}
      </Stack>
    </Stack>
  );
}

/** A sheet's footer, which changes as soon as the agent makes its first call. */
export function Arrival({
  connection,
  onDone,
}: {
  connection: Connection | undefined;
  onDone(): void;
}): ReactNode {
  const connected = connection?.lastUsedAt ? connection : undefined;
  const tone = connected ? "added" : "secondary";
  return (
    <>
      <Stack row grow gap="s" role="status" aria-live="polite">
        <Icon glyph={connected ? CircleCheck : CircleDashed} tone={tone} />
        <Text tone={tone} numberOfLines={2} style={{ flex: 1 }}>
          {connected ? `${connected.label} is connected` : "Waiting for it to connect…"}
        </Text>
      </Stack>
      <Button kind={connected ? "filled" : "outlined"} label="Done" onPress={onDone} />
    </>
  );
}
