import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Card } from "./Card.tsx";
import type { Glyph } from "./Icon.tsx";
import { boxOfOpener, movedByArrows } from "./keyboard";
import { Layer } from "./Layer.tsx";
import { Row } from "./Row.tsx";
import { Sheet } from "./Sheet.tsx";
import { Stack } from "./Stack.tsx";
import { floatingShadow, space, useLayout } from "./theme.ts";

const WIDTH = 240;

export interface MenuItem {
  label: string;
  icon: Glyph;
  danger?: boolean;
  onPress(): void;
}

/**
 * Hangs from its button on a desktop, and is a sheet elsewhere.
 * It closes itself before it acts, so an item may open another sheet.
 */
export function Menu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
}): ReactNode {
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const [button] = useState(boxOfOpener);
  const rows = items.map(({ label, icon, danger, onPress }) => (
    <Row
      key={label}
      title={label}
      icon={icon}
      tone={danger ? "danger" : undefined}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
  if (!(wide && button)) {
    return (
      <Sheet title={title} onClose={onClose} width={360}>
        <Stack {...movedByArrows}>{rows}</Stack>
      </Sheet>
    );
  }
  const place =
    button.top < height / 2
      ? { top: button.bottom + space.xs, maxHeight: height - button.bottom - space.l }
      : { bottom: height - button.top + space.xs, maxHeight: button.top - space.l };
  const left = Math.max(space.s, button.right - WIDTH);
  return (
    <Layer clear label={title} onClose={onClose}>
      <Card
        {...movedByArrows}
        style={[place, { position: "absolute", left, width: WIDTH, padding: 0, boxShadow: floatingShadow }]}
      >
        <ScrollView contentContainerStyle={{ paddingVertical: space.xs, paddingHorizontal: space.m }}>
          {rows}
        </ScrollView>
      </Card>
    </Layer>
  );
}
