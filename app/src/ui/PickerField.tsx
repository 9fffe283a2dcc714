import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { type Glyph, Icon } from "./Icon.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { space, useColors, useLayout } from "./theme.ts";

interface PickerFieldProps {
  label: string;
  /** With no label or frame, for a toolbar. */
  quiet?: boolean;
  icon: Glyph;
  shown: string;
  open: boolean;
  onPress(): void;
}

/** A form field that shows its value, and opens a picker to change it. */
export function PickerField({ label, quiet, icon, shown, open, onPress }: PickerFieldProps): ReactNode {
  const colors = useColors();
  const { target } = useLayout();
  return (
    <Stack gap="xs" style={{ flexShrink: 1 }}>
      {!quiet && <Text variant="label">{label}</Text>}
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={onPress}
        style={
          quiet
            ? { alignSelf: "flex-start", maxWidth: "100%", marginLeft: -space.s, paddingHorizontal: space.s }
            : {
                minHeight: target + space.xs,
                paddingHorizontal: space.m,
                borderWidth: 1,
                borderColor: colors.border,
                backgroundColor: colors.card,
              }
        }
      >
        <Stack row gap="s">
          <Icon glyph={icon} size={18} />
          <Text numberOfLines={1} ellipsizeMode="head" style={{ flexGrow: 1, flexShrink: 1 }}>
            {shown}
          </Text>
          <Icon glyph={ChevronDown} size={18} />
        </Stack>
      </Touchable>
    </Stack>
  );
}
