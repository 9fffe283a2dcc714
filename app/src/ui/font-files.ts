import mono from "@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf";
import sans from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import sansBold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import serif from "@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf";
import serifItalic from "@expo-google-fonts/source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf";
import serifBold from "@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf";
import serifBoldItalic from "@expo-google-fonts/source-serif-4/600SemiBold_Italic/SourceSerif4_600SemiBold_Italic.ttf";
import { Platform } from "react-native";

/** Each weight and slant is a family of its own, because Android cannot choose among loaded faces. */
export const fontFiles = { sans, sansBold, serif, serifItalic, serifBold, serifBoldItalic, mono };
export type FontName = keyof typeof fontFiles;

const family = (name: FontName, fallback: string): string =>
  Platform.OS === "web" ? `${name}Face, ${fallback}` : `${name}Face`;

export const fonts: Record<FontName, string> = {
  sans: family("sans", "system-ui, sans-serif"),
  sansBold: family("sansBold", "system-ui, sans-serif"),
  serif: family("serif", "Georgia, serif"),
  serifItalic: family("serifItalic", "Georgia, serif"),
  serifBold: family("serifBold", "Georgia, serif"),
  serifBoldItalic: family("serifBoldItalic", "Georgia, serif"),
  mono: family("mono", "monospace"),
};
