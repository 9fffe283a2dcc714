import type { ReactNode } from "react";
import { View } from "react-native";
import { movedByArrows } from "./keyboard";
import { type OptionsProps, optionsAs } from "./options.ts";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { radius, space, useColors } from "./theme.ts";

/** Tabs in one track, for where a second row of `Tabs` would look like the first. */
export function Segments<Value extends string>(props: OptionsProps<Value>): ReactNode {
  const colors = useColors();
  const track = {
    position: "absolute",
    left: 0,
    right: 0,
    top: space.xs,
    bottom: space.xs,
    borderRadius: radius,
  } as const;
  return (
    <Stack row role="tablist" aria-label={props.label} {...movedByArrows} style={{ paddingHorizontal: 3 }}>
      <View style={[track, { backgroundColor: colors.sidebar }]} />
      {optionsAs("tab", props).map(({ value, label, chosen, control }) => (
        <Touchable
          key={value}
          {...control}
          style={{
            flexGrow: 1,
            flexShrink: 1,
            paddingVertical: space.xs + 3,
            backgroundColor: "transparent",
          }}
        >
          <Stack
            align="center"
            justify="center"
            style={[
              {
                flexGrow: 1,
                paddingHorizontal: space.xs,
                borderRadius: radius - 3,
                borderWidth: 1,
                borderColor: "transparent",
              },
              chosen && { backgroundColor: colors.card, borderColor: colors.divider },
            ]}
          >
            <Text
              variant={chosen ? "strong" : "row"}
              tone={chosen ? "text" : "secondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={{ fontSize: 15 }}
            >
              {label}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Stack>
  );
}
