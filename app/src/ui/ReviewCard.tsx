import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import { Platform, type View } from "react-native";
import { Card } from "./Card.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { useColors, useLayout } from "./theme.ts";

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
  const { wide } = useLayout();
  const card = useRef<ComponentRef<typeof View>>(null);
  // Focus follows the queue, which also scrolls the card into view. It is never taken from a field.
  useEffect(() => {
    if (current && wide && Platform.OS === "web" && !document.activeElement?.matches("input, textarea"))
      card.current?.focus();
  }, [current, wide]);
  return (
    <Card ref={card} tabIndex={-1} role="article" style={current && wide && { borderColor: colors.action }}>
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
