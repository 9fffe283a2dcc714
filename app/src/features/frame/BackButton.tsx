import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/Button.tsx";
import { space } from "../../ui/theme.ts";
import { useGoBack } from "./useGoBack.ts";

export function BackButton(): ReactNode {
  return (
    <IconButton
      label="Back"
      icon={ChevronLeft}
      tone="text"
      onPress={useGoBack()}
      style={{ marginLeft: -space.m }}
    />
  );
}
