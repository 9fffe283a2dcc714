import mono from "@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-400-normal.woff2";
import sans from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import sansBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import serifItalic from "@fontsource/source-serif-4/files/source-serif-4-latin-400-italic.woff2";
import serif from "@fontsource/source-serif-4/files/source-serif-4-latin-400-normal.woff2";
import serifBoldItalic from "@fontsource/source-serif-4/files/source-serif-4-latin-600-italic.woff2";
import serifBold from "@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2";
import { type FontName, fontFiles } from "./font-files.ts";

const latinFiles: Record<FontName, string> = {
  sans,
  sansBold,
  serif,
  serifItalic,
  serifBold,
  serifBoldItalic,
  mono,
};
const LATIN = "U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212";
const OTHER_LETTERS = "U+100-130, U+132-151, U+154-52F, U+1E00-1FFF";

// A browser fetches a face only when a page uses it, so most visits need just the small Latin files.
for (const name of Object.keys(fontFiles) as FontName[]) {
  for (const [url, unicodeRange] of [
    [fontFiles[name], OTHER_LETTERS],
    [latinFiles[name], LATIN],
  ]) {
    document.fonts.add(new FontFace(`${name}Face`, `url("${url}")`, { unicodeRange, display: "swap" }));
  }
}

export function useFontsReady(): boolean {
  return true;
}
