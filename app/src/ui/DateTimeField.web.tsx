import type { ReactNode } from "react";
import type { DateTimeFieldProps } from "./date-time.ts";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { browserTextScale } from "./text-size.ts";
import { radius, space, typography, useColors, useLayout } from "./theme.ts";

export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  const { target } = useLayout();
  const { fontFamily, fontSize } = typography.row;
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          fontFamily,
          fontSize: fontSize * browserTextScale,
          boxSizing: "border-box",
          width: "100%",
          minHeight: target + space.xs,
          padding: `0 ${space.m}px`,
          color: colors.text,
          backgroundColor: colors.card,
          border: `1px solid ${colors.border}`,
          borderRadius: radius,
        }}
      />
    </Stack>
  );
}
