import type { ReactNode } from "react";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { space, useColors } from "./theme.ts";

interface OptionsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between the views of a screen. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Stack
      row
      wrap
      role="tablist"
      aria-label={label}
      style={{ columnGap: space.xl, borderBottomWidth: 1, borderColor: colors.divider }}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const underline = { borderBottomWidth: 2, borderColor: selected ? colors.action : "transparent" };
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              underline,
              { borderRadius: 0, marginBottom: -1, backgroundColor: "transparent", alignItems: "center" },
            ]}
          >
            <Text variant="strong" tone={selected ? "text" : "secondary"} style={{ fontSize: 15 }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

/** Picks one of a few values, in a form or as a filter. */
export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Stack row wrap gap="xs" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[
              {
                paddingHorizontal: space.m,
                alignItems: "center",
                borderWidth: 1,
                borderColor: checked ? colors.action : colors.divider,
              },
              checked && { backgroundColor: colors.actionTint },
            ]}
          >
            <Text tone={checked ? "action" : "text"} style={{ fontSize: 15 }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}
