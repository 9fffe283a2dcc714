import type { ComponentType } from "react";
import * as screens from "./later-screens.ts";

type Later = typeof screens;

/** A phone has all its code from the start. */
export function laterScreen<Props extends object>(
  pick: (later: Later) => ComponentType<Props>,
): ComponentType<Props> {
  return pick(screens);
}

export function prefetchScreens(): void {
  // They are here already.
}
