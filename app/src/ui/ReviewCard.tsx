import type { ReactNode } from "react";
import { Card } from "./Card.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { useColors } from "./theme.ts";

interface ReviewCardProps {
  source: ReactNode;
  /** The exact proposal. */
  children: ReactNode;
  consequence?: string;
  /** The verbs, one of them filled. */
  actions: ReactNode;
  /** The card that the keyboard acts on. */
  current?: boolean;
}

/** One card for memories, suggestions and approvals. */
export function ReviewCard({ source, children, consequence, actions, current }: ReviewCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card role="article" style={current && { borderColor: colors.action }}>
      {source}
      {children}
      {consequence ? (
        <Text variant="detail" tone="secondary">
          {consequence}
        </Text>
      ) : null}
      <Stack row wrap gap="s">
        {actions}
      </Stack>
    </Card>
  );
}
