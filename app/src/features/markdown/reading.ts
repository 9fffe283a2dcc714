import type { Blocks } from "@wiki/contract/markdown/parser";
import { createContext } from "react";
import type { TextStyle } from "react-native";

/** What every row of a page needs to know. */
export interface Reading {
  env: Blocks["env"];
  zoom: number;
  /** The page whose files its images are. */
  documentId?: string;
  openPage?(target: string, heading: string | undefined): void;
  openAddress?(url: string): void;
  /** A finger or pointer came down on this source line. `exact` beats the row around it. */
  onTouchLine?(line: number, exact: boolean): void;
  onQuote?(passage: string): void;
}

export const ReadingContext = createContext<Reading>({ env: {}, zoom: 1 });

export function zoomed(
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
  zoom: number,
): TextStyle {
  return { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom };
}
