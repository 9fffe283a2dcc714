import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import type { View } from "react-native";
import { Card } from "./Card.tsx";
import { offerFocus, usePassFocus } from "./keyboard";
import { Leaving } from "./motion";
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
  const isCursor = useLayout().hasKeys && current;
  const card = useRef<ComponentRef<typeof View>>(null);
  usePassFocus(card);
  // Focus follows the queue, which also scrolls the card into view.
  useEffect(() => {
    if (isCursor) offerFocus(card);
  }, [isCursor]);
  return (
    <Leaving>
      <Card ref={card} tabIndex={-1} role="article" style={isCursor && { borderColor: colors.action }}>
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
    </Leaving>
  );
}
