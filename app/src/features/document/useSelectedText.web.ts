import { useSyncExternalStore } from "react";

function subscribe(onChange: () => void): () => void {
  document.addEventListener("selectionchange", onChange);
  return () => document.removeEventListener("selectionchange", onChange);
}

export function useSelectedText(): string {
  return useSyncExternalStore(subscribe, () => {
    const selection = getSelection();
    return selection?.anchorNode?.parentElement?.closest("[data-testid=page]")
      ? selection.toString().trim()
      : "";
  });
}
