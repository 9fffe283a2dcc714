import { type ReactNode, useState } from "react";
import { Button } from "../../ui/Button.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { flushLeft, type Space } from "../../ui/theme.ts";

const MORE = 50;

interface SomeProps<Item> {
  items: readonly Item[];
  first?: number;
  gap?: Space;
  children(item: Item, index: number): ReactNode;
}

/** The start of a list that may be long, with the rest on request. */
export function Some<Item>({ items, first = 6, gap, children }: SomeProps<Item>): ReactNode {
  const [shown, setShown] = useState(first);
  const rest = items.length - shown;
  return (
    <Stack gap={gap}>
      {items.slice(0, shown).map(children)}
      {rest > 0 && (
        <Button
          kind="quiet"
          label={rest > MORE ? `Show ${MORE} of ${rest} more` : `Show ${rest} more`}
          style={flushLeft}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Stack>
  );
}
