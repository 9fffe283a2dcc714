import type { ReactNode } from "react";
import { Stack, type StackProps } from "./Stack.tsx";
import { radius, useColors } from "./theme.ts";

export function Card({ style, ...props }: StackProps): ReactNode {
  const { card, divider } = useColors();
  const surface = { backgroundColor: card, borderColor: divider, borderWidth: 1, borderRadius: radius };
  return <Stack gap="m" padding="l" {...props} style={[surface, style]} />;
}
