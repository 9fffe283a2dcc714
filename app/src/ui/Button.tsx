import type { ReactNode } from "react";
import { Platform } from "react-native";
import { type Glyph, Icon } from "./Icon.tsx";
import { Text, type Tone } from "./Text.tsx";
import { Touchable, type TouchableProps } from "./Touchable.tsx";
import { space, useColors } from "./theme.ts";

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** A screen or card has at most one filled button. */
  kind?: "filled" | "outlined" | "quiet";
  danger?: boolean;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  kind = "outlined",
  danger,
  icon,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const accent = danger ? "danger" : "action";
  const tone: Tone = kind === "filled" ? "onFill" : kind === "outlined" && !danger ? "text" : accent;
  return (
    <Touchable
      aria-busy={busy}
      // Not disabled while busy, which would drop the keyboard's focus.
      onPress={busy ? undefined : onPress}
      {...props}
      style={[
        { flexDirection: "row", alignItems: "center", gap: space.s, maxWidth: "100%" },
        { paddingVertical: space.xs, paddingHorizontal: kind === "quiet" ? space.m : space.l },
        kind === "filled" && { backgroundColor: colors[accent] },
        kind === "outlined" && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      {icon && <Icon glyph={icon} tone={tone} size={18} />}
      <Text variant="strong" tone={tone} style={{ fontSize: 15, flexShrink: 1, opacity: busy ? 0.6 : 1 }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon: Glyph;
  tone?: Tone;
  /** How many things wait behind it. */
  count?: number;
}

/** react-native-web passes no `title` on. */
function tooltip(title: string): object | undefined {
  return Platform.select({
    web: { onPointerEnter: (event: PointerEvent) => Object.assign(event.currentTarget ?? {}, { title }) },
  });
}

export function IconButton({ label, icon, tone, count, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      {...tooltip(label)}
      {...props}
      style={[{ alignItems: "center" }, style]}
    >
      <Icon glyph={icon} tone={tone} />
      {count ? <Count count={count} /> : null}
    </Touchable>
  );
}

function Count({ count }: { count: number }): ReactNode {
  const pill = {
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: 9,
    backgroundColor: useColors().action,
  };
  return (
    <Text
      variant="label"
      tone="onFill"
      maxFontSizeMultiplier={1}
      style={[pill, { position: "absolute", top: 2, right: 2, textAlign: "center" }]}
    >
      {count > 9 ? "9+" : count}
    </Text>
  );
}
