import type { ReactNode } from "react";
import { View } from "react-native";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { useColors, useLayout } from "./theme.ts";
import { formatMoment } from "./time.ts";

const LINE_HEIGHT = 32;

/** Marks AI work, as in "AI · Morning digest · 07:00". `onPress` opens the run. */
export function AiByline({
  label,
  at,
  onPress,
}: {
  label?: string | null;
  at?: string;
  onPress?: () => void;
}): ReactNode {
  const colors = useColors();
  const { target } = useLayout();
  const line = (
    <Stack row gap="s" style={{ flexShrink: 1 }}>
      <View
        style={{
          width: 7,
          height: 7,
          marginLeft: 1,
          backgroundColor: colors.ai,
          transform: [{ rotate: "45deg" }],
        }}
      />
      <Text variant="detail" tone="ai" numberOfLines={1} style={{ flexShrink: 1 }}>
        {["AI", label, at && formatMoment(at)].filter(Boolean).join(" · ")}
      </Text>
    </Stack>
  );
  if (!onPress) return line;
  return (
    <Touchable
      role="link"
      onPress={onPress}
      // The target is as tall as any other, and overlaps the space around the line.
      style={{
        marginVertical: (LINE_HEIGHT - target) / 2,
        alignSelf: "flex-start",
        maxWidth: "100%",
        backgroundColor: "transparent",
      }}
    >
      {line}
    </Touchable>
  );
}

export function PersonByline({ name, at }: { name: string; at?: string }): ReactNode {
  return (
    <Stack row gap="s" style={{ flexShrink: 1 }}>
      <Initial name={name} size={18} />
      <Text variant="detail" tone="secondary" numberOfLines={1} style={{ flexShrink: 1 }}>
        {[name, at && formatMoment(at)].filter(Boolean).join(" · ")}
      </Text>
    </Stack>
  );
}

export function Initial({ name, size }: { name: string; size: number }): ReactNode {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors().actionTint,
  };
  return (
    <Stack aria-hidden align="center" justify="center" style={circle}>
      <Text
        variant="label"
        tone="action"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.55, lineHeight: size }}
      >
        {(/\p{L}/u.exec(name) ?? [...name])[0]?.toUpperCase()}
      </Text>
    </Stack>
  );
}
