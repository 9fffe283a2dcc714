import { getServerInfo } from "@wiki/contract/server";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import changelog from "../../../../CHANGELOG.md";
import account from "../../../../docs/guide/account.md";
import approvals from "../../../../docs/guide/approvals.md";
import brief from "../../../../docs/guide/brief-and-memory.md";
import connecting from "../../../../docs/guide/connections.md";
import editing from "../../../../docs/guide/editing.md";
import folders from "../../../../docs/guide/folders-and-history.md";
import getStarted from "../../../../docs/guide/get-started.md";
import transfer from "../../../../docs/guide/import-and-export.md";
import limits from "../../../../docs/guide/limits.md";
import mail from "../../../../docs/guide/mail.md";
import notifications from "../../../../docs/guide/notifications.md";
import privacy from "../../../../docs/guide/privacy.md";
import reading from "../../../../docs/guide/reading.md";
import runs from "../../../../docs/guide/runs.md";
import search from "../../../../docs/guide/search.md";
import sharing from "../../../../docs/guide/sharing.md";
import support from "../../../../docs/guide/support.md";
import tasks from "../../../../docs/guide/tasks.md";
import { useRead } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Tabs } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { space } from "../../ui/theme.ts";
import { Page } from "../frame/Page.tsx";
import type { ScreenProps } from "../frame/screens.ts";
import { Markdown } from "../markdown/Markdown.tsx";
import { Ideas } from "./Ideas.tsx";

const tabs = [
  { value: "start", label: "Get started", content: <Markdown text={getStarted} /> },
  {
    value: "using",
    label: "Using",
    content: (
      <Topics
        pages={[
          connecting,
          reading,
          editing,
          folders,
          search,
          brief,
          runs,
          tasks,
          mail,
          approvals,
          notifications,
          sharing,
          transfer,
          account,
        ]}
      />
    ),
  },
  { value: "ideas", label: "Ideas", content: <Ideas /> },
  { value: "reference", label: "Reference", content: <Reference /> },
  { value: "news", label: "News & support", content: <Markdown text={`${support}\n${changelog}`} /> },
] as const;

/** A guest has no workspace, so the rest would describe what they cannot find. */
const guestTabs = [
  { value: "using", label: "Using", content: <Topics pages={[sharing, reading, account]} /> },
  tabs[3],
  tabs[4],
] as const;

export function HelpScreen({ route, navigation }: ScreenProps<"Help">): ReactNode {
  const shown = useUser().guest ? guestTabs : tabs;
  const { value, content } = shown.find((tab) => tab.value === route.params?.tab) ?? shown[0];
  return (
    <Page title="Help">
      <Tabs label="Help" options={shown} value={value} onChange={(tab) => navigation.setParams({ tab })} />
      {content}
    </Page>
  );
}

/** Each page is a row that opens in place. */
function Topics({ pages }: { pages: string[] }): ReactNode {
  const [opened, setOpened] = useState<string>();
  return (
    <Stack>
      {pages.map((page) => {
        const [heading = "", ...rest] = page.split("\n");
        return (
          <Stack key={heading} gap="s" style={page === opened && { paddingBottom: space.xl }}>
            <Row
              title={heading.replace("# ", "")}
              icon={page === opened ? ChevronDown : ChevronRight}
              onPress={() => setOpened(page === opened ? undefined : page)}
            />
            {page === opened && <Markdown text={rest.join("\n")} />}
          </Stack>
        );
      })}
    </Stack>
  );
}

function Reference(): ReactNode {
  const server = useRead(getServerInfo, {}).data;
  return (
    <>
      <Markdown text={privacy} />
      {server && (
        <Text variant="strong">
          {server.hostedIn
            ? `This server's operator says it is hosted in: ${server.hostedIn}`
            : "This server's operator has not said where it is hosted."}
        </Text>
      )}
      <Markdown text={limits} />
    </>
  );
}
