import { listConnections } from "@wiki/contract/connections";
import Code from "lucide-react-native/icons/code";
import Globe from "lucide-react-native/icons/globe";
import Plug from "lucide-react-native/icons/plug";
import Plus from "lucide-react-native/icons/plus";
import Terminal from "lucide-react-native/icons/terminal";
import { type ReactNode, useState } from "react";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Icon } from "../../ui/Icon.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { useTextScale } from "../../ui/text-size.ts";
import { space, useColors, useLayout } from "../../ui/theme.ts";
import { Page } from "../frame/Page.tsx";
import { type Assistant, assistants } from "./assistants.ts";
import { ConnectionRow } from "./ConnectionRow.tsx";
import { NewTokenSheet } from "./NewTokenSheet.tsx";
import { Revoked } from "./Revoked.tsx";
import { SetupSheet } from "./SetupSheet.tsx";

const kinds = {
  hosted: { icon: Globe, name: "Web and apps" },
  terminal: { icon: Terminal, name: "Terminal" },
  editor: { icon: Code, name: "Editor" },
  elsewhere: { icon: Plug, name: "Any MCP client" },
};

export function ConnectionsScreen(): ReactNode {
  const [adding, setAdding] = useState<Assistant | "token">();
  const query = useList(listConnections, {});
  const close = (): void => setAdding(undefined);
  return (
    <Page
      title="Connections"
      actions={<Button kind="quiet" icon={Plus} label="New token" onPress={() => setAdding("token")} />}
    >
      <Loaded query={query}>
        {(connections) => (
          <>
            {connections.length > 0 && (
              <Stack>
                {connections.map((connection) => (
                  <ConnectionRow key={connection.id} connection={connection} />
                ))}
              </Stack>
            )}
            <Section
              title={connections.length > 0 ? "Connect another" : "Which assistant do you use?"}
              hint="Each one that you connect works from the same wiki, brief and memory."
            >
              <Stack row wrap gap="s" align="stretch" style={{ paddingTop: space.s }}>
                {assistants.map((assistant) => (
                  <Tile key={assistant.name} assistant={assistant} onPress={() => setAdding(assistant)} />
                ))}
              </Stack>
            </Section>
            <Revoked />
          </>
        )}
      </Loaded>
      {adding === "token" && <NewTokenSheet connections={query.data ?? []} onClose={close} />}
      {typeof adding === "object" && (
        <SetupSheet assistant={adding} connections={query.data ?? []} onClose={close} />
      )}
    </Page>
  );
}

function Tile({ assistant, onPress }: { assistant: Assistant; onPress(): void }): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const textScale = useTextScale();
  const kind = kinds[assistant.runs];
  return (
    <Touchable
      aria-label={`Connect ${assistant.name}, ${kind.name}`}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: (wide ? 200 : 140) * textScale,
        padding: space.m,
        borderWidth: 1,
        borderColor: colors.divider,
      }}
    >
      <Stack row gap="m">
        <Icon glyph={kind.icon} />
        <Stack grow>
          <Text variant="strong">{assistant.name}</Text>
          <Text variant="detail" tone="secondary">
            {kind.name}
          </Text>
        </Stack>
      </Stack>
    </Touchable>
  );
}
