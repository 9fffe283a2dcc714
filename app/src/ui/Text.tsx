import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { typography, useColors } from "./theme.ts";

export type Tone = "text" | "secondary" | "action" | "ai" | "added" | "danger" | "onFill";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  heading?: 1 | 2 | 3 | 4 | 5 | 6;
}

export function Text({ variant = "row", tone = "text", heading, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const headingProps = heading && ({ role: "heading", "aria-level": heading } as const);
  return (
    <NativeText {...headingProps} {...props} style={[typography[variant], { color: colors[tone] }, style]} />
  );
}

/** A stretch inside a `Text`, which keeps that text's style except where told otherwise. */
export function Span({ tone, style, ...props }: NativeTextProps & { tone?: Tone }): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={[tone && { color: colors[tone] }, style]} />;
}
