import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useColumn } from "../../ui/List.tsx";
import { Segments } from "../../ui/Segments.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { useScrolling } from "../../ui/scrolling";
import { Text } from "../../ui/Text.tsx";
import { useIsCramped } from "../../ui/text-size.ts";
import { space, useLayout } from "../../ui/theme.ts";
import { AvatarMenu } from "./AvatarMenu.tsx";
import { BackButton } from "./BackButton.tsx";
import { type Place, phoneTabOf, placeIcons } from "./places.ts";
import { Screen } from "./Screen.tsx";
import { type ScreenName, useGo } from "./screens.ts";

interface PageProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** The content is a `List`, or otherwise scrolls by itself. */
  fill?: boolean;
  /** The selected item, as a `Detail`. */
  detail?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: its header, and a scrolling column. */
export function Page({ title, actions, fill, detail, children }: PageProps): ReactNode {
  const column = useColumn();
  const scrolling = useScrolling();
  return (
    <Screen row align="stretch" title={title}>
      <Stack grow>
        <Header title={title} actions={actions} />
        {fill ? (
          children
        ) : (
          <ScrollView
            {...scrolling}
            contentContainerStyle={[
              column,
              { gap: space.xxl, paddingTop: space.xs, paddingBottom: space.huge },
            ]}
          >
            {children}
          </ScrollView>
        )}
      </Stack>
      {detail}
    </Screen>
  );
}

function Header({ title, actions }: Pick<PageProps, "title" | "actions">): ReactNode {
  const go = useGo();
  const column = useColumn();
  const { wide } = useLayout();
  const cramped = useIsCramped();
  const screen = useRoute().name as ScreenName;
  const tab = wide ? undefined : phoneTabOf(screen);
  const isTop = wide ? screen in placeIcons : tab !== undefined;
  const siblings = tab && tab.places.length > 1 ? tab : undefined;
  return (
    <Stack
      style={[
        column,
        { paddingTop: wide ? space.xxl : space.s, paddingBottom: siblings ? space.s : space.m },
      ]}
    >
      <Stack row gap="xs" style={{ minHeight: 48 }}>
        {!isTop && <BackButton />}
        <Text
          variant={isTop || wide ? "title" : "section"}
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={wide ? undefined : 1.5}
          style={{ flex: 1 }}
        >
          {siblings?.label ?? title}
        </Text>
        {!cramped && actions}
        {tab && <AvatarMenu />}
      </Stack>
      {cramped && (
        <Stack row wrap style={{ marginLeft: -space.m }}>
          {actions}
        </Stack>
      )}
      {siblings && (
        <Segments
          label={siblings.label}
          options={siblings.places.map((place) => ({ value: place, label: place }))}
          value={screen as Place}
          onChange={(place) => go.replace(place)}
        />
      )}
    </Stack>
  );
}
