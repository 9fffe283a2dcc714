import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import { Platform, type View } from "react-native";
import type { Glyph } from "../../ui/Icon.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Span, Text } from "../../ui/Text.tsx";
import { radius, space, typography, useColors } from "../../ui/theme.ts";

export interface Result {
  id: string;
  icon: Glyph;
  title: string;
  snippet?: string;
  marks?: [from: number, to: number][];
  open(): void;
}

interface ResultRowProps {
  /** By which the search field tells a screen reader where the arrows are. */
  id: string;
  result: Result;
  /** The one that Enter opens. */
  current: boolean;
  onPress(): void;
}

export function ResultRow({
  id,
  result: { icon, title, snippet, marks = [] },
  current,
  onPress,
}: ResultRowProps): ReactNode {
  const colors = useColors();
  const row = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (current && Platform.OS === "web")
      (row.current as Element | null)?.scrollIntoView({ block: "nearest" });
  }, [current]);
  const passage = snippet ? (
    <Text variant="detail" tone="secondary" numberOfLines={3}>
      {marks.flatMap(([from, to], index) => [
        snippet.slice(marks[index - 1]?.[1], from),
        <Span key={from} tone="text" style={typography.label}>
          {snippet.slice(from, to)}
        </Span>,
      ])}
      {snippet.slice(marks.at(-1)?.[1])}
    </Text>
  ) : undefined;
  return (
    <Stack
      ref={row}
      id={id}
      role="group"
      aria-label={title}
      style={[
        { paddingHorizontal: space.s, borderRadius: radius },
        current && { backgroundColor: colors.actionTint },
      ]}
    >
      <Row icon={icon} title={title} detail={passage} onPress={onPress} />
    </Stack>
  );
}
