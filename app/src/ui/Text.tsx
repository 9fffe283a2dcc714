import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { atReadersSize } from "./text-size.ts";
import { typography, useColors } from "./theme.ts";

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export type Tone = "text" | "secondary" | "action" | "ai" | "added" | "danger" | "onFill";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  heading?: 1 | 2 | 3 | 4 | 5 | 6;
}

export function Text({ variant = "row", tone = "text", heading, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const headingProps = heading && ({ role: "heading", "aria-level": heading } as const);
  // Inter's tabular set also widens the hyphen, which would split words such as "e-mail".
  const isSmall = variant === "detail" || variant === "label";
  const numerals = isSmall && !/\p{L}-\p{L}/u.test(String(props.children)) && TABULAR;
  // Without `minWidth` a browser widens a row for a long word, where a phone breaks the word.
  return (
    <NativeText
      {...headingProps}
      {...props}
      style={atReadersSize(
        [typography[variant], numerals, { color: colors[tone], minWidth: 0 }, style],
        props.maxFontSizeMultiplier,
      )}
    />
  );
}

/** A stretch inside a `Text`, which keeps that text's style except where told otherwise. */
export function Span({ tone, style, ...props }: NativeTextProps & { tone?: Tone }): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={atReadersSize([tone && { color: colors[tone] }, style])} />;
}
