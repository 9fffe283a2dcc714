import type { LeftReason, UndoEffect, UndoItem } from "@wiki/contract/receipts";

/** How to take back one thing that a run did. The preview lists these, and Undo run applies the same. */
export interface Reversal {
  item: UndoItem;
  step?: { effect: UndoEffect; apply(): Promise<unknown> };
  left: LeftReason[];
}
