import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ComponentType, ReactNode } from "react";
import { Button, IconButton } from "../../ui/Button.tsx";
import { useColumn } from "../../ui/List.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Tabs } from "../../ui/Tabs.tsx";
import { space } from "../../ui/theme.ts";
import { Page } from "../frame/Page.tsx";
import type { ScreenProps } from "../frame/screens.ts";
import { openPalette } from "../search/open-palette.ts";
import { SharedWithMe } from "../sharing/SharedWithMe.tsx";
import { FoldersTab } from "./FoldersTab.tsx";
import { RecentTab } from "./RecentTab.tsx";
import { useNewPage } from "./useNewPage.ts";

interface Tab {
  value: string;
  label: string;
  Content: ComponentType<{ folderId?: string }>;
}

const tabs: readonly [Tab, ...Tab[]] = [
  { value: "folders", label: "Folders", Content: FoldersTab },
  { value: "recent", label: "Recent", Content: RecentTab },
  { value: "shared", label: "Shared with me", Content: SharedWithMe },
];

export function WikiScreen({ route: { params }, navigation }: ScreenProps<"Wiki">): ReactNode {
  const column = useColumn();
  const newPage = useNewPage();
  const { value, Content } = tabs.find((tab) => tab.value === params?.tab) ?? tabs[0];
  const folderId = value === "folders" ? params?.folderId : undefined;
  return (
    <Page
      title="Wiki"
      fill
      actions={
        <>
          <IconButton label="Search" icon={Search} onPress={openPalette} />
          <Button kind="quiet" icon={Plus} label="New page" onPress={() => newPage(folderId)} />
        </>
      }
    >
      <Stack style={[column, { paddingBottom: space.s }]}>
        <Tabs label="Wiki" options={tabs} value={value} onChange={(tab) => navigation.setParams({ tab })} />
      </Stack>
      <Content folderId={folderId} />
    </Page>
  );
}
