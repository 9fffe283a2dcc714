import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { movedByArrows } from "./keyboard";
import { type OptionsProps, optionsAs } from "./options.ts";
import { Sideways } from "./Sideways.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { radius, space, useColors, useLayout } from "./theme.ts";

const CROWDED = 5;

/** Switches between the views of a screen. */
export function Tabs<Value extends string>(props: OptionsProps<Value>): ReactNode {
  const colors = useColors();
  const { wide, gutter } = useLayout();
  // On phones they run to the screen's edge, where a tab that is cut off shows that there are more.
  const bleed = wide ? 0 : gutter;
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [starts, setStarts] = useState<Partial<Record<Value, number>>>({});
  const start = starts[props.value] ?? 0;
  // Where they overflow, the selected tab stays in view with a part of the one before it.
  useEffect(
    () => strip.current?.scrollTo({ x: Math.max(0, start - 3 * space.huge), animated: false }),
    [start],
  );
  return (
    <Sideways
      ref={strip}
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      {...movedByArrows}
      style={{
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -bleed,
        boxShadow: `inset 0 -1px 0 ${colors.divider}`,
      }}
      contentContainerStyle={{
        columnGap: wide || props.options.length < CROWDED ? space.xl : space.l,
        paddingHorizontal: bleed,
      }}
    >
      {optionsAs("tab", props).map(({ value, label, chosen, control }) => (
        <Touchable
          key={value}
          {...control}
          onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [value]: layout.x }))}
          style={{
            borderBottomWidth: 2,
            borderColor: chosen ? colors.action : "transparent",
            borderRadius: 0,
            backgroundColor: "transparent",
            alignItems: "center",
          }}
        >
          <Text variant="strong" tone={chosen ? "text" : "secondary"} style={{ fontSize: 15 }}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Sideways>
  );
}

/** Picks one of a few values, in a form or as a filter. */
export function Choice<Value extends string | number>(props: OptionsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Stack row wrap gap="xs" role="radiogroup" aria-label={props.label} {...movedByArrows}>
      {optionsAs("radio", props).map(({ value, label, chosen, control }) => (
        <Touchable key={value} {...control} style={{ backgroundColor: "transparent", maxWidth: "100%" }}>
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
              chosen && { backgroundColor: colors.actionTint, borderColor: colors.action },
            ]}
          >
            <Text tone={chosen ? "action" : "text"} style={{ fontSize: 15 }}>
              {label}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Stack>
  );
}
