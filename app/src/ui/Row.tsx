import type { ReactNode } from "react";
import { type Glyph, Icon } from "./Icon.tsx";
import { Stack } from "./Stack.tsx";
import { Text, type Tone } from "./Text.tsx";
import { Touchable } from "./Touchable.tsx";
import { useIsCramped } from "./text-size.ts";
import { space, useLayout } from "./theme.ts";

interface RowProps {
  title: string;
  detail?: ReactNode;
  icon?: Glyph;
  tone?: Tone;
  /** A count or short status at the end of the row. */
  value?: string | number;
  /** Controls of its own, set beside the pressable part. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A line of a list. Its text lines up with the page, and its highlight reaches into the gutter. */
export function Row({
  title,
  detail,
  icon,
  tone,
  value,
  trailing,
  onPress,
  onLongPress,
}: RowProps): ReactNode {
  const { target } = useLayout();
  const cramped = useIsCramped();
  // When cramped, only an icon stays beside the text. Anything wider goes below it.
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: cramped ? "80%" : 0 } as const;
  const content = (
    <Stack row gap="m" style={{ paddingVertical: space.s }}>
      {icon && <Icon glyph={icon} tone={tone} />}
      <Stack grow>
        {/* A right-to-left title too stays beside its icon and above its detail. */}
        <Text
          tone={tone === "danger" ? tone : "text"}
          numberOfLines={cramped ? 4 : 2}
          style={{ textAlign: "left" }}
        >
          {title}
        </Text>
        {typeof detail === "string" ? (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Stack>
      {value !== undefined && (
        <Text tone="secondary" style={{ fontVariant: ["tabular-nums"], maxWidth: "50%", textAlign: "right" }}>
          {value}
        </Text>
      )}
    </Stack>
  );
  return (
    <Stack row wrap={cramped} gap={cramped ? undefined : "s"}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          onLongPress={onLongPress}
          style={[share, { marginHorizontal: -space.s, paddingHorizontal: space.s }]}
        >
          {content}
        </Touchable>
      ) : (
        <Stack justify="center" style={[share, { minHeight: target }]}>
          {content}
        </Stack>
      )}
      {trailing}
    </Stack>
  );
}
