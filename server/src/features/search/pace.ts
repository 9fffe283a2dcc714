import { setImmediate } from "node:timers/promises";

const LONGEST_STALL_MS = 10;

/** Goes through the items, and lets other requests in whenever it has been at it for a moment. */
export async function paced<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let since = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - since < LONGEST_STALL_MS) continue;
    await setImmediate();
    since = performance.now();
  }
}
