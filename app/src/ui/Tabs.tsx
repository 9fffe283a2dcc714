import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { movedByArrows, tabStop } from "./keyboard";
import { Sideways } from "./Sideways.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { radius, space, useColors, useLayout } from "./theme.ts";

const CROWDED = 5;

export interface OptionsProps<Value> {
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
  const { wide, gutter } = useLayout();
  // On phones they run to the screen's edge, where a tab that is cut off shows that there are more.
  const bleed = wide ? 0 : gutter;
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [starts, setStarts] = useState<Partial<Record<Value, number>>>({});
  const start = starts[value] ?? 0;
  // Where they overflow, the selected tab stays in view with a part of the one before it.
  useEffect(
    () => strip.current?.scrollTo({ x: Math.max(0, start - 3 * space.huge), animated: false }),
    [start],
  );
  return (
    <Sideways
      ref={strip}
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      {...movedByArrows}
      style={{
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -bleed,
        boxShadow: `inset 0 -1px 0 ${colors.divider}`,
      }}
      contentContainerStyle={{
        columnGap: wide || options.length < CROWDED ? space.xl : space.l,
        paddingHorizontal: bleed,
      }}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const underline = { borderBottomWidth: 2, borderColor: selected ? colors.action : "transparent" };
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            {...tabStop(selected)}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [option.value]: layout.x }))
            }
            onPress={() => onChange(option.value)}
            style={[underline, { borderRadius: 0, backgroundColor: "transparent", alignItems: "center" }]}
          >
            <Text variant="strong" tone={selected ? "text" : "secondary"} style={{ fontSize: 15 }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Sideways>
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
    <Stack row wrap gap="xs" role="radiogroup" aria-label={label} {...movedByArrows}>
      {options.map((option, index) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            {...tabStop(
              index ===
                Math.max(
                  0,
                  options.findIndex((other) => other.value === value),
                ),
            )}
            onPress={() => onChange(option.value)}
            style={{ backgroundColor: "transparent", maxWidth: "100%" }}
          >
            {/* Slimmer than its target, so that a row of them stays quiet on a phone. */}
            <Stack
              align="center"
              style={[
                {
                  paddingHorizontal: space.m,
                  paddingVertical: 6,
                  borderRadius: radius,
                  borderWidth: 1,
                  borderColor: colors.divider,
                },
                checked && { backgroundColor: colors.actionTint, borderColor: colors.action },
              ]}
            >
              <Text tone={checked ? "action" : "text"} style={{ fontSize: 15 }}>
                {option.label}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </Stack>
  );
}
