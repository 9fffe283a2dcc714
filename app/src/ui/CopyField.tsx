import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useEffect, useState } from "react";
import { IconButton } from "./Button.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { radius, space, useColors } from "./theme.ts";

const SHOWN_MS = 4000;

export function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  const colors = useColors();
  // Said in place, because a toast would lie under the sheet that this field is often in.
  const [outcome, setOutcome] = useState("");
  useEffect(() => {
    const timer = outcome ? setTimeout(() => setOutcome(""), SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [outcome]);
  const copy = async (): Promise<void> =>
    setOutcome((await setStringAsync(value)) ? "Copied" : "Select the text to copy it.");
  return (
    <Stack gap="xs">
      <Stack row gap="s">
        <Text variant="label" style={{ flex: 1 }}>
          {label}
        </Text>
        <Text variant="label" tone="action" aria-live="polite">
          {outcome}
        </Text>
      </Stack>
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
