import { type ComponentRef, type ReactNode, type Ref, useState } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { pressedByKeys } from "./keyboard";
import { durations, radius, useColors, useLayout } from "./theme.ts";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?: () => unknown;
  ref?: Ref<ComponentRef<typeof View>>;
}

const easing = Platform.select<object>({
  web: {
    transitionProperty: "opacity, background-color, filter",
    transitionDuration: `${durations.press}ms`,
    transitionTimingFunction: "ease-out",
  },
});

/** Anything that can be pressed: large enough for a thumb, and visibly hovered and pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  const { target } = useLayout();
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(!disabled && pressedByKeys(() => onPress?.()))}
      {...props}
      style={({ pressed }) => [
        { minHeight: target, minWidth: target, borderRadius: radius, justifyContent: "center" },
        easing,
        (hovered || pressed) && !disabled && { backgroundColor: colors.hover },
        // For a control whose own fill hides that tint.
        hovered && !disabled && { filter: "brightness(0.95)" },
        style,
        { opacity: disabled ? 0.45 : pressed ? 0.7 : 1 },
      ]}
    />
  );
}
