import { useState } from "react";
import { useShortcut } from "./shortcuts";

interface Verdicts<Item> {
  accept(item: Item): void;
  refuse(item: Item): void;
  edit?(item: Item): void;
}

/** J and K move, 1 accepts, 2 refuses and E edits. A decided card leaves, so the next one takes its place. */
export function useReviewQueue<Item>(
  items: readonly Item[] | undefined,
  { accept, refuse, edit }: Verdicts<Item>,
): Item | undefined {
  const [position, setPosition] = useState(0);
  const last = (items?.length ?? 0) - 1;
  const at = Math.min(position, last);
  const current = items?.[at];
  const onCurrent = (act: ((item: Item) => void) | undefined): (() => void) | undefined =>
    current && act ? () => act(current) : undefined;
  useShortcut(
    "j",
    onCurrent(() => setPosition(Math.min(at + 1, last))),
  );
  useShortcut(
    "k",
    onCurrent(() => setPosition(Math.max(at - 1, 0))),
  );
  useShortcut("1", onCurrent(accept));
  useShortcut("2", onCurrent(refuse));
  useShortcut("e", onCurrent(edit));
  return current;
}
