import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

interface SteadyScroll {
  maintainVisibleContentPosition: boolean | undefined;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Props for a `LegendList`: what arrives above never moves the row being read. At the very top it shows. */
export function useSteadyScroll(): SteadyScroll {
  const [scrolled, setScrolled] = useState(false);
  return {
    maintainVisibleContentPosition: scrolled || undefined,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
  };
}
