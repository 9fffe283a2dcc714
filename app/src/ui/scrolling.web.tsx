import type { Scrolling } from "./scrolling.tsx";

/** A browser does these things itself, and `LegendList` would hand their props to a `div`. */
export function useScrolling(): Scrolling {
  return {};
}
