import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, { Easing, FadeInDown, FadeOutRight } from "react-native-reanimated";
import { durations } from "./theme.ts";

// With reduced motion Reanimated skips these, which leaves the modal's own fade.
const easing = Easing.out(Easing.cubic);
const rising = FadeInDown.duration(durations.sheet).easing(easing);
const leaving = FadeOutRight.duration(durations.card).easing(easing);

/** The dimmed layer around a sheet. Its modal fades it in. */
export { View as Backdrop } from "react-native";

/** A sheet's surface. */
export function Rising(props: ViewProps): ReactNode {
  return <Animated.View entering={rising} {...props} />;
}

/** A card, which slides away once it is decided. */
export function Leaving(props: ViewProps): ReactNode {
  return <Animated.View exiting={leaving} {...props} />;
}
