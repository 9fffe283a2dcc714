import type { ReactNode } from "react";
import { Platform, type ViewProps } from "react-native";
import Animated, { Easing, FadeIn, FadeInDown, FadeOutRight } from "react-native-reanimated";
import { durations } from "./theme.ts";

// With reduced motion Reanimated skips these.
const easing = Easing.out(Easing.cubic);
const dimming = FadeIn.duration(durations.sheet).easing(easing);
const rising = FadeInDown.duration(durations.sheet).easing(easing);
const leaving = FadeOutRight.duration(durations.card).easing(easing);

/** The dimmed layer around a sheet. On Android its modal fades it in. */
export function Backdrop(props: ViewProps): ReactNode {
  return <Animated.View entering={Platform.OS === "ios" ? dimming : undefined} {...props} />;
}

/** A sheet's surface. */
export function Rising(props: ViewProps): ReactNode {
  return <Animated.View entering={rising} {...props} />;
}

/** A card, which slides away once it is decided. */
export function Leaving(props: ViewProps): ReactNode {
  return <Animated.View exiting={leaving} {...props} />;
}
