import { type KeyboardEvent, useEffect, useLayoutEffect, useRef, useState } from "react";
import type { ViewRef } from "./keyboard.ts";

const elementOf = (view: ViewRef): HTMLElement | null => view.current as unknown as HTMLElement | null;
const focused = (): HTMLElement | null => document.activeElement as HTMLElement | null;

/** What react-native-web leaves to the browser, which does it only for native elements. */
const ROLES_BY_KEY: Record<string, string[]> = {
  " ": ["switch", "checkbox", "radio", "tab"],
  Enter: ["link"],
};

export function pressedByKeys(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const roles = ROLES_BY_KEY[event.key];
      if (!roles?.includes(event.currentTarget.role ?? "")) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

export const movedByArrows: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const items = [
      ...event.currentTarget.querySelectorAll<HTMLElement>("[role=tab], [role=radio], [role=button]"),
    ];
    const at = items.indexOf(event.target as HTMLElement);
    const to = {
      ArrowRight: at + 1,
      ArrowDown: at + 1,
      ArrowLeft: at - 1,
      ArrowUp: at - 1,
      Home: 0,
      End: -1,
    }[event.key];
    const next = to === undefined || event.altKey || event.metaKey ? undefined : items.at(to % items.length);
    if (!next) return;
    event.preventDefault();
    next.focus();
    // A tab can lead to another screen, so it waits for Enter or the space bar.
    if (next.role === "radio") next.click();
  },
};

export function tabStop(isStop: boolean): object {
  return { tabIndex: isStop ? 0 : -1 };
}

export function usePassFocus(card: ViewRef): void {
  useLayoutEffect(() => {
    const element = elementOf(card);
    return () => {
      if (!element?.contains(focused())) return;
      const others = [...(element.closest("main, [aria-modal]")?.querySelectorAll("article") ?? [])].filter(
        (other) => other !== element,
      );
      const topOf = (other: Element): number => other.getBoundingClientRect().top;
      others.sort((a, b) => topOf(a) - topOf(b));
      const next = others.find((other) => topOf(other) > topOf(element)) ?? others.at(-1);
      recoverFocus(next);
    };
  }, [card]);
}

export function boxOfOpener(): DOMRect | undefined {
  return focused()?.closest("button")?.getBoundingClientRect();
}

/** Once what had the focus is gone, and unless something else has taken it. */
function recoverFocus(heir: HTMLElement | null | undefined): void {
  queueMicrotask(() => {
    if (focused() === document.body) heir?.focus({ preventScroll: true });
    if (focused() === document.body) focusHeading(document.body);
  });
}

/** What had the focus as each open sheet began. A menu's opener outlives it, for the sheet that follows. */
const openers: (HTMLElement | null)[] = [];

// react-native-web looks only after a sheet's `autoFocus` field has taken the focus.
export function useReturnFocus(): void {
  const [candidates] = useState(() => [focused(), ...openers]);
  useEffect(() => {
    const opener = candidates.find((element) => element?.isConnected) ?? null;
    openers.unshift(opener);
    return () => {
      openers.splice(openers.indexOf(opener), 1);
      recoverFocus(opener);
    };
  }, [candidates]);
}

export function useArrivalFocus(screen: ViewRef, inFront: boolean): void {
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    const main = elementOf(screen);
    if (!inFront || !main) return;
    const remember = (): void => {
      last.current = focused();
    };
    if (!main.contains(focused())) last.current?.focus({ preventScroll: true });
    if (!main.contains(focused()) && !focused()?.closest("[aria-modal]")) focusHeading(main);
    main.addEventListener("focusin", remember);
    return () => main.removeEventListener("focusin", remember);
  }, [screen, inFront]);
}

/** A virtual list may not have drawn the heading yet, and then its screen stands in. */
function focusHeading(within: HTMLElement): void {
  const target = [...within.querySelectorAll("h1")].find((heading) => heading.offsetParent) ?? within;
  target.tabIndex = -1;
  target.style.outline = "none";
  target.focus({ preventScroll: true });
}

export function offerFocus(view: ViewRef): void {
  if (!focused()?.closest("input, textarea, [aria-modal]")) elementOf(view)?.focus();
}
