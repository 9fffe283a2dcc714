import { useRoute } from "@react-navigation/native";
import { parentOf } from "./places.ts";
import { type ScreenName, useGo } from "./screens.ts";

/** Leaves the screen. One that a link opened has none behind it, and gives way to its parent. */
export function useGoBack(): () => void {
  const go = useGo();
  const screen = useRoute().name as ScreenName;
  return () => (go.canGoBack() ? go.goBack() : go.replace(parentOf(screen)));
}
