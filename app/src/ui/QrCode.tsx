import { type ReactNode, useMemo } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { light } from "./palette.ts";

/** Dark on light in both themes, as some cameras read no other. */
export function QrCode({ label, value }: { label: string; value: string }): ReactNode {
  const { size, data } = useMemo(() => encode(value, { border: 4 }), [value]);
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <Svg role="img" aria-label={label} width={264} height={264} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={1.5} fill={light.card} />
      <Path d={squares.join("")} fill={light.text} />
    </Svg>
  );
}
