import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import type { ViewRef } from "./keyboard.ts";
import { durations } from "./theme.ts";

const EASE_OUT = "cubic-bezier(0.22, 1, 0.36, 1)";

export function Backdrop(props: ViewProps): ReactNode {
  return <View ref={useMotion(dim)} {...props} />;
}

export function Rising(props: ViewProps): ReactNode {
  return <View ref={useMotion(rise)} {...props} />;
}

export function Leaving(props: ViewProps): ReactNode {
  return <View ref={useMotion(slideAway)} {...props} />;
}

/** Runs as an element appears. What it returns runs just before the element goes. */
type Motion = (element: HTMLElement) => (() => void) | undefined;

function useMotion(motion: Motion): ViewRef {
  const view: ViewRef = useRef(null);
  useLayoutEffect(() => motion(view.current as unknown as HTMLElement), [motion]);
  return view;
}

const dim: Motion = (backdrop) => {
  play(backdrop, { opacity: [0, 1] }, durations.sheet);
  return () => {
    const copy = leaveCopy(backdrop, document.body);
    const surface = copy.querySelector<HTMLElement>("[data-rises]");
    if (surface) play(surface, { translate: ["0 0", `0 ${surface.dataset.rises}`] }, durations.sheet);
    fadeAway(copy, {}, durations.sheet);
  };
};

const rise: Motion = (surface) => {
  const distance = surface.offsetWidth === document.body.offsetWidth ? "100%" : "16px";
  surface.dataset.rises = distance;
  play(surface, { translate: [`0 ${distance}`, "0 0"] }, durations.sheet);
};

const slideAway: Motion = (card) => () => {
  const main = card.closest("main");
  if (main && card.offsetParent)
    fadeAway(leaveCopy(card, main), { translate: ["0", "16px"] }, durations.card);
};

/** Reduced motion leaves only the fade. */
function play(element: Element, frames: PropertyIndexedKeyframes, duration: number): Animation {
  const reduced = matchMedia("(prefers-reduced-motion: reduce)").matches;
  return element.animate(reduced ? { opacity: frames.opacity ?? [] } : frames, {
    duration,
    easing: EASE_OUT,
  });
}

function fadeAway(copy: HTMLElement, frames: PropertyIndexedKeyframes, duration: number): void {
  const { host } = copy.getRootNode() as ShadowRoot;
  const remove = (): void => host.remove();
  play(copy, { opacity: [1, 0], ...frames }, duration).finished.then(remove, remove);
}

/**
 * The real thing goes at once, so nothing waits for an exit. A picture of it stays for the moment,
 * in a closed shadow tree where no key, pointer, screen reader or search of the page finds it.
 */
function leaveCopy(element: HTMLElement, parent: HTMLElement): HTMLElement {
  const { left, top, width, height } = element.getBoundingClientRect();
  const host = Object.assign(document.createElement("div"), { inert: true });
  host.style.cssText = `position:fixed;z-index:9998;display:flex;pointer-events:none;left:${left}px;top:${top}px;width:${width}px;height:${height}px`;
  const styles = document.createElement("style");
  const rules = document.querySelector<HTMLStyleElement>("#react-native-stylesheet")?.sheet?.cssRules ?? [];
  styles.textContent = [...rules].map((rule) => rule.cssText).join("");
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.flex = "1";
  host.attachShadow({ mode: "closed" }).append(styles, copy);
  parent.append(host);
  return copy;
}
