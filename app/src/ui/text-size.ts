import { Platform, type StyleProp, StyleSheet, type TextStyle, useWindowDimensions } from "react-native";

const BROWSER_DEFAULT = 16;
const CRAMPED_BELOW = 270;

/** Phones enlarge text by themselves. A browser's font size setting does not reach sizes given in pixels. */
export const browserTextScale =
  Platform.OS === "web"
    ? Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT
    : 1;

export function atReadersSize(style: StyleProp<TextStyle>, most?: number | null): StyleProp<TextStyle> {
  if (browserTextScale === 1) return style;
  const scale = Math.min(browserTextScale, most || browserTextScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

/** For a box that must grow with the text in it or beside it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserTextScale;
}

/** Large text on a phone leaves no room for controls beside it. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < CRAMPED_BELOW;
}
