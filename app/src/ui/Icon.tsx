import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { Tone } from "./Text.tsx";
import { useColors } from "./theme.ts";

/** Import icons one by one, as `lucide-react-native/icons/house`: the package's root adds 240 KB. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Glyph,
  tone = "secondary",
  size = 20,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <Glyph aria-hidden size={size} color={useColors()[tone]} strokeWidth={1.75} style={{ flexShrink: 0 }} />
  );
}
