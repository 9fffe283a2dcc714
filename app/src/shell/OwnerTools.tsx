import type { Route } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import type { ScreenName } from "../features/frame/screens.ts";
import { useMarkSeen } from "../features/notifications/useMarkSeen.ts";
import { useNotifications } from "../features/notifications/useNotifications.ts";
import { openPalette, usePalette } from "../features/search/open-palette.ts";
import { Palette } from "../features/search/Palette.tsx";
import { Row } from "../ui/Row.tsx";
import { Sheet } from "../ui/Sheet.tsx";
import { Stack } from "../ui/Stack.tsx";
import { useShortcut } from "../ui/shortcuts";
import { SingleKeysSwitch } from "../ui/Toggle.tsx";

const KEYS = {
  "Search or jump anywhere": "Cmd/Ctrl K",
  Save: "Cmd/Ctrl S",
  "Send a form": "Cmd/Ctrl Enter",
  "Next or previous card": "J, K",
  "Keep or accept": "1",
  "Discard or reject": "2",
  Edit: "E",
  Comment: "C",
  Close: "Esc",
};

interface OwnerToolsProps {
  /** The screen that is showing. */
  route: Route<string> | undefined;
  onOpen(screen: ScreenName, params?: object): void;
}

/** What works from every screen: search, the list of keys, and notifications. */
export function OwnerTools({ route, onOpen }: OwnerToolsProps): ReactNode {
  const searching = usePalette((palette) => palette.open);
  const [showsKeys, setShowsKeys] = useState(false);
  useShortcut("mod+k", openPalette);
  useShortcut("?", () => setShowsKeys(true));
  useNotifications(onOpen);
  useMarkSeen(route);
  if (searching) return <Palette onOpen={onOpen} onClose={() => usePalette.setState({ open: false })} />;
  return showsKeys ? (
    <Sheet title="Keyboard" width={440} onClose={() => setShowsKeys(false)}>
      <Stack>
        {Object.entries(KEYS).map(([action, keys]) => (
          <Row key={action} title={action} value={keys} />
        ))}
      </Stack>
      <SingleKeysSwitch />
    </Sheet>
  ) : null;
}
