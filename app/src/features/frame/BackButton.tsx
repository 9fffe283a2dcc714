import { useRoute } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/Button.tsx";
import { space } from "../../ui/theme.ts";
import { parentOf } from "./places.ts";
import { type ScreenName, useGo } from "./screens.ts";

export function BackButton(): ReactNode {
  const go = useGo();
  const screen = useRoute().name as ScreenName;
  const goBack = (): void => (go.canGoBack() ? go.goBack() : go.replace(parentOf(screen)));
  return (
    <IconButton
      label="Back"
      icon={ChevronLeft}
      tone="text"
      onPress={goBack}
      style={{ marginLeft: -space.m }}
    />
  );
}
