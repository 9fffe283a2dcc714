import type { ComponentRef, RefObject } from "react";
import type { View } from "react-native";

// Phones leave the keyboard and its focus to the system. The web twin does the work.

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

/** Props that let Enter follow a link, and the space bar press a switch, checkbox, radio button or tab. */
export function pressedByKeys(_press: () => void): object {
  return {};
}

/** Props that let the arrow keys, Home and End move among a group's tabs, radio buttons or menu items. */
export const movedByArrows: object = {};

/** Props that make a group one stop for Tab: its selected member. */
export function tabStop(_isStop: boolean): object {
  return {};
}

/** When a card goes while it has the focus, the next card takes it. */
export function usePassFocus(_card: ViewRef): void {
  // Nothing to do.
}

/** Where the button that opened this sheet is, in the window. */
export function boxOfOpener(): { top: number; right: number; bottom: number } | undefined {
  return undefined;
}

/** Gives the focus back to what had it when this sheet opened. */
export function useReturnFocus(): void {
  // Nothing to do.
}

/** Puts the focus on a screen's heading when it opens, and back where it was when the screen is returned to. */
export function useArrivalFocus(_screen: ViewRef, _inFront: boolean): void {
  // Nothing to do.
}

/** Focuses and so reveals a view, unless a field or a sheet has the keyboard. */
export function offerFocus(_view: ViewRef): void {
  // Nothing to do.
}
