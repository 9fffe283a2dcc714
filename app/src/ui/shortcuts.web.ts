import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { InsideLayer } from "./Layer.tsx";
import { usePreferences } from "./preferences.ts";

export function useShortcut(keys: string, action: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  const insideSheet = use(InsideLayer);
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const withModifier = event.metaKey || event.ctrlKey;
    if (!action || event.altKey || `${withModifier ? "mod+" : ""}${event.key?.toLowerCase()}` !== keys)
      return;
    const inFront =
      insideSheet || (navigation?.isFocused() !== false && !document.querySelector("[aria-modal=true]"));
    const typing =
      event.target instanceof Element && event.target.closest("input, textarea, [contenteditable]");
    const paused = keys.length === 1 && (typing || !usePreferences.getState().singleKeyShortcuts);
    if (!inFront || paused) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Capturing, because react-native-web stops key events at a text field.
    window.addEventListener("keydown", listener, true);
    return () => window.removeEventListener("keydown", listener, true);
  }, []);
}
