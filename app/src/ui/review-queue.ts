import { useState } from "react";
import { useShortcut } from "./shortcuts";

interface Verdicts<Item> {
  accept(item: Item): void;
  refuse(item: Item): void;
  edit?(item: Item): void;
}

/**
 * J and K move, 1 accepts, 2 refuses and E edits. The keys stay with their card when others arrive,
 * and deciding moves on at once, so a quick second key never lands on the same card.
 */
export function useReviewQueue<Item extends { id: string }>(
  items: readonly Item[] = [],
  { accept, refuse, edit }: Verdicts<Item>,
): Item | undefined {
  const [cursor, setCursor] = useState<{ id?: string; at: number }>({ at: 0 });
  const within = (at: number): number => Math.max(0, Math.min(at, items.length - 1));
  const moveTo = (at: number): void => setCursor({ id: items[within(at)]?.id, at: within(at) });
  const stillAt = items.findIndex(({ id }) => id === cursor.id);
  const at = stillAt < 0 ? within(cursor.at) : stillAt;
  const current = items[at];
  if (current?.id !== cursor.id || at !== cursor.at) moveTo(at);

  const action = (step: number, act?: (item: Item) => void): (() => void) | undefined =>
    current &&
    (() => {
      act?.(current);
      moveTo(at + step);
    });
  useShortcut("j", action(1));
  useShortcut("k", action(-1));
  useShortcut("1", action(1, accept));
  useShortcut("2", action(1, refuse));
  useShortcut("e", edit && action(0, edit));
  return current;
}
