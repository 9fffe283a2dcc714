import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon.tsx";
import { usePreferences } from "./preferences.ts";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { space, useColors } from "./theme.ts";

interface ToggleProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch(props: ToggleProps): ReactNode {
  const colors = useColors();
  const track = {
    width: 40,
    padding: 3,
    borderRadius: 12,
    backgroundColor: props.value ? colors.action : colors.border,
  };
  return (
    <Toggle {...props} kind="switch">
      <View style={[track, { alignItems: props.value ? "flex-end" : "flex-start" }]}>
        <View style={{ width: 18, height: 18, borderRadius: 9, backgroundColor: colors.card }} />
      </View>
    </Toggle>
  );
}

export function Checkbox(props: ToggleProps): ReactNode {
  return (
    <Toggle {...props} kind="checkbox">
      <Icon
        glyph={props.value ? SquareCheck : Square}
        tone={props.value ? "action" : "secondary"}
        size={22}
      />
    </Toggle>
  );
}

function Toggle({
  kind,
  label,
  hideLabel,
  hint,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps & { kind: "switch" | "checkbox"; children: ReactNode }): ReactNode {
  return (
    <Touchable
      role={kind}
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{
        flexDirection: kind === "switch" ? "row-reverse" : "row",
        alignItems: "center",
        gap: space.m,
        backgroundColor: "transparent",
      }}
    >
      {children}
      {!hideLabel && (
        <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="detail" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </Stack>
      )}
    </Touchable>
  );
}

export function SingleKeysSwitch(): ReactNode {
  const value = usePreferences((preferences) => preferences.singleKeyShortcuts);
  return (
    <Switch
      label="Single-key shortcuts"
      hint="Press ? to list them"
      value={value}
      onChange={(singleKeyShortcuts) => usePreferences.setState({ singleKeyShortcuts })}
    />
  );
}
