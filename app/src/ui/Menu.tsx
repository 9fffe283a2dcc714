import type { ReactNode } from "react";
import type { Glyph } from "./Icon.tsx";
import { Row } from "./Row.tsx";
import { Sheet } from "./Sheet.tsx";
import { Stack } from "./Stack.tsx";

export interface MenuItem {
  label: string;
  icon: Glyph;
  danger?: boolean;
  onPress(): void;
}

/** Closes itself before it acts, so an item may open another sheet. */
export function Menu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} width={360}>
      <Stack>
        {items.map(({ label, icon, danger, onPress }) => (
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
        ))}
      </Stack>
    </Sheet>
  );
}
