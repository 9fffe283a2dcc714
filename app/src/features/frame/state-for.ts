import { getStateFromPath } from "@react-navigation/native";
import { screenPaths } from "./paths.ts";
import type { ScreenParams } from "./screens.ts";

/** The stack of screens that a path opens. */
export function stateFor(path: string): ReturnType<typeof getStateFromPath<ScreenParams>> {
  return getStateFromPath<ScreenParams>(path.replace(/#.*/, ""), { screens: screenPaths });
}
