import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { IconButton } from "./Button.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { showToast } from "./Toasts.tsx";
import { radius, space, useColors } from "./theme.ts";

export function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  const colors = useColors();
  const copy = async (): Promise<void> =>
    showToast((await setStringAsync(value)) ? "Copied" : "Select the text to copy it.");
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Stack row align="flex-start" style={{ backgroundColor: colors.sidebar, borderRadius: radius }}>
        <Text
          variant="code"
          selectable
          testID={label}
          style={{ flex: 1, alignSelf: "center", paddingLeft: space.m, paddingVertical: space.s }}
        >
          {value}
        </Text>
        <IconButton label={`Copy ${label}`} icon={Copy} onPress={copy} />
      </Stack>
    </Stack>
  );
}
