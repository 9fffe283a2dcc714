import type { ReactNode } from "react";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack gap="s">
      <Stack row gap="s">
        <Text variant="section" heading={2} style={{ flex: 1 }}>
          {title}
        </Text>
        {action}
      </Stack>
      {hint ? <Text tone="secondary">{hint}</Text> : null}
      {children}
    </Stack>
  );
}
