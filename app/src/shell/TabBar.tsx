import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUser } from "../data/session.ts";
import { guestPlaces, type Place, phoneTabs } from "../features/frame/places.ts";
import { Icon } from "../ui/Icon.tsx";
import { Stack } from "../ui/Stack.tsx";
import { Text } from "../ui/Text.tsx";
import { Touchable } from "../ui/Touchable.tsx";
import { space, useColors } from "../ui/theme.ts";

export function TabBar({ current, onOpen }: { current: Place; onOpen(place: Place): void }): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { guest } = useUser();
  return (
    <Stack
      row
      role="navigation"
      aria-label="Main"
      style={{
        paddingBottom: bottom,
        borderTopWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.sidebar,
      }}
    >
      {phoneTabs
        .filter(({ places }) => !guest || guestPlaces.includes(places[0]))
        .map(({ label, icon, places }) => {
          const selected = places.includes(current === "Approvals" ? "Dashboard" : current);
          const tone = selected ? "action" : "secondary";
          return (
            <Touchable
              key={label}
              role="link"
              aria-current={selected && "page"}
              onPress={() => onOpen(places[0])}
              style={{ flex: 1, alignItems: "center", gap: 2, paddingVertical: space.s }}
            >
              <Icon glyph={icon} tone={tone} size={22} />
              <Text
                variant={selected ? "label" : "detail"}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
    </Stack>
  );
}
