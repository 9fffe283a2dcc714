import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUser } from "../data/session.ts";
import { PendingCount } from "../features/dashboard/PendingCount.tsx";
import { avatarPlaces, guestPlaces, type Place, placeIcons } from "../features/frame/places.ts";
import { openPalette } from "../features/search/open-palette.ts";
import { PageTree } from "../features/wiki/PageTree.tsx";
import { Icon } from "../ui/Icon.tsx";
import { Stack } from "../ui/Stack.tsx";
import { Text } from "../ui/Text.tsx";
import { Touchable } from "../ui/Touchable.tsx";
import { useTextScale } from "../ui/text-size.ts";
import { space, useColors, widths } from "../ui/theme.ts";

const WIDEST = 1.4;

interface SidebarProps {
  current: Place;
  /** The page being read, whose neighbours are then listed. */
  pageId: string | undefined;
  onOpen(place: Place): void;
}

export function Sidebar({ current, pageId, onOpen }: SidebarProps): ReactNode {
  const colors = useColors();
  const textScale = useTextScale();
  const { bottom } = useSafeAreaInsets();
  const { guest } = useUser();
  const links = (places: readonly Place[]): ReactNode =>
    places
      .filter((place) => !guest || guestPlaces.includes(place))
      .map((place) => (
        <Touchable
          key={place}
          role="link"
          aria-current={place === current && "page"}
          onPress={() => onOpen(place)}
          style={[{ paddingHorizontal: space.m }, place === current && { backgroundColor: colors.card }]}
        >
          <Stack row gap="m">
            <Icon glyph={placeIcons[place]} tone={place === current ? "action" : "secondary"} size={18} />
            <Text variant={place === current ? "strong" : "row"} style={{ fontSize: 15, flex: 1 }}>
              {place}
            </Text>
            <PendingCount place={place} />
          </Stack>
        </Touchable>
      ));
  return (
    <Stack
      role="navigation"
      aria-label="Main"
      style={{ width: widths.sidebar * Math.min(textScale, WIDEST), backgroundColor: colors.sidebar }}
    >
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, padding: space.m, paddingBottom: space.m + bottom, gap: 2 }}
      >
        <Text
          variant="heading2"
          maxFontSizeMultiplier={WIDEST}
          style={{ fontSize: 20, padding: space.m, marginVertical: space.m }}
        >
          Workspace Wiki
        </Text>
        {!guest && (
          <Touchable onPress={openPalette} style={{ paddingHorizontal: space.m }}>
            <Stack row gap="m">
              <Icon glyph={Search} size={18} />
              <Text style={{ fontSize: 15 }}>Search</Text>
            </Stack>
          </Touchable>
        )}
        {links(["Dashboard", "Wiki", "Tasks", "Inbox", "Approvals"])}
        {!guest && <Label text="Your AI" />}
        {links(["Instructions", "Memory", "Connections"])}
        {pageId && !guest && (
          <>
            <Label text="Pages" />
            <PageTree pageId={pageId} />
          </>
        )}
        <Stack grow style={{ minHeight: space.xl }} />
        {links(avatarPlaces)}
      </ScrollView>
    </Stack>
  );
}

function Label({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="label"
      tone="secondary"
      style={{ paddingHorizontal: space.m, paddingTop: space.xl, paddingBottom: space.xs }}
    >
      {text}
    </Text>
  );
}
