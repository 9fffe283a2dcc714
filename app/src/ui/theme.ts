import { Appearance, Platform, type TextStyle, useWindowDimensions } from "react-native";
import { create } from "zustand";
import { fonts } from "./font-files.ts";
import { dark, light, type Palette } from "./palette.ts";

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof space;

export const radius = 10;
/** In milliseconds, all easing out. */
export const durations = { press: 100, card: 180, sheet: 240 } as const;
export const widths = { reading: 620, column: 720, sidebar: 248, pane: 320 } as const;

export const typography = {
  title: { fontFamily: fonts.sansBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  section: { fontFamily: fonts.sansBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  row: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.sansBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.sansBold, fontSize: 13, lineHeight: 18 },
  prose: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 30 },
  heading1: { fontFamily: fonts.serifBold, fontSize: 32, lineHeight: 38 },
  heading2: { fontFamily: fonts.serifBold, fontSize: 24, lineHeight: 30 },
  editor: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 26 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

// One subscription for all: on the web, `useColorScheme` misses a change in a component that is re-rendering.
const useScheme = create(() => ({ isDark: Appearance.getColorScheme() === "dark" }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ isDark: colorScheme === "dark" }));

export function useColors(): Palette {
  return useScheme((scheme) => scheme.isDark) ? dark : light;
}

export interface Layout {
  /** A sidebar replaces the tabs. */
  wide: boolean;
  /** There is room for a pane of comments or detail. */
  hasPane: boolean;
  /** The least size of anything that can be pressed. */
  target: number;
  gutter: number;
  /** A keyboard is likely at hand. */
  hasKeys: boolean;
}

const hasPointer = Platform.OS === "web" && matchMedia("(pointer: fine)").matches;

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const wide = width >= 800;
  return {
    wide,
    hasPane: width >= 1280,
    target: wide && hasPointer ? 36 : 48,
    hasKeys: Platform.OS === "web" && (wide || hasPointer),
    gutter: wide ? space.xxl : space.l,
  };
}

/** Only floating layers have a shadow. */
export const floatingShadow = "0 8px 32px #00000033";

/** Lines a quiet button's label up with the text above it. */
export const flushLeft = { alignSelf: "flex-start", marginLeft: -space.m } as const;
