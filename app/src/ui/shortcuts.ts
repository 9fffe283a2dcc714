/**
 * Acts on a key such as `j`, or `mod+s` for Cmd/Ctrl+S, while this screen or sheet is in front.
 * Pass no action to leave the key alone. Phones have no keyboard to listen to.
 */
export function useShortcut(_keys: string, _action: (() => void) | undefined): void {
  // The web twin does the work.
}
