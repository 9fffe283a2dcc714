import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import type { SaveStatus } from "../../data/drafts/entry.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { space, useLayout } from "../../ui/theme.ts";
import { useGo } from "../frame/screens.ts";
import type { OpenPage } from "./useWriting.ts";

const STATUS_WIDTH = 140;

export function EditorToolbar({
  id,
  page,
  status,
}: {
  id: string;
  page: OpenPage;
  status: SaveStatus | undefined;
}): ReactNode {
  const go = useGo();
  const { wide } = useLayout();
  const needsAttention = status === "Too large" || status === "Conflict";
  // The browser announces a live region by itself; VoiceOver has none.
  useEffect(() => status && AccessibilityInfo.announceForAccessibility(status), [status]);

  function leave(): void {
    if (go.canGoBack()) go.goBack();
    else if (page.status) go.replace("Document", { id });
    else go.replace("Wiki");
  }

  return (
    <Stack row gap="s" style={{ minHeight: 48 }}>
      <IconButton
        label="Back"
        icon={ChevronLeft}
        tone="text"
        onPress={leave}
        style={{ marginLeft: -space.m }}
      />
      <Text
        variant="strong"
        heading={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ flexGrow: 1, flexShrink: 0 }}
      >
        Edit
      </Text>
      <Text
        role="status"
        testID="save-status"
        variant="detail"
        tone={needsAttention ? "danger" : "secondary"}
        maxFontSizeMultiplier={1.3}
        style={{ width: STATUS_WIDTH, flexShrink: 1, textAlign: "right" }}
      >
        {status}
      </Text>
      <Button label="Save" kind={wide ? "filled" : "quiet"} onPress={page.save} />
    </Stack>
  );
}
