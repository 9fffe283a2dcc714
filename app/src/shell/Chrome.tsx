import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "../data/network.ts";
import { DraftsBanner } from "../features/editor/DraftsBanner.tsx";
import { type Place, placeOf } from "../features/frame/places.ts";
import type { ScreenName, ScreenParams } from "../features/frame/screens.ts";
import { Stack } from "../ui/Stack.tsx";
import { Text } from "../ui/Text.tsx";
import { useColors, useLayout } from "../ui/theme.ts";
import { useBackButton } from "./back-button.ts";
import { Sidebar } from "./Sidebar.tsx";
import { immersiveScreens, standaloneScreens } from "./screens.ts";
import { TabBar } from "./TabBar.tsx";

interface ChromeProps {
  screen: ScreenName;
  onOpen(place: Place): void;
  children: ReactNode;
}

/** What surrounds every screen: safe areas, the offline banner, and the tabs or the sidebar. */
export function Chrome({ screen, onOpen, children }: ChromeProps): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const pageId = useNavigationState(({ routes, index }) =>
    routes[index]?.name === "Document" ? (routes[index].params as ScreenParams["Document"]).id : undefined,
  );
  const navigable = !standaloneScreens.includes(screen);
  const hasTabs = navigable && !wide && !immersiveScreens.includes(screen);
  function open(place: Place): void {
    // A place starts a new stack, which overwrites the browser's current entry. Back should lead here.
    if (Platform.OS === "web" && place !== screen)
      history.pushState(null, "", location.pathname + location.search);
    onOpen(place);
  }
  useBackButton(screen, onOpen);
  return (
    <Stack
      row
      grow
      align="stretch"
      style={{ backgroundColor: colors.page, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {navigable && wide && <Sidebar current={placeOf(screen)} pageId={pageId} onOpen={open} />}
      <Stack grow style={{ paddingBottom: hasTabs ? 0 : bottom }}>
        <OfflineBanner />
        {navigable && screen !== "Editor" && <DraftsBanner />}
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
        {hasTabs && <TabBar current={placeOf(screen)} onOpen={open} />}
      </Stack>
    </Stack>
  );
}

function OfflineBanner(): ReactNode {
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Stack role="status" padding="xs" align="center" style={{ backgroundColor: colors.divider }}>
      <Text variant="label">Offline</Text>
    </Stack>
  );
}
