import { NavigationContext } from "@react-navigation/native";
import { createContext, type ReactNode, use, useSyncExternalStore } from "react";
import { Modal, Platform, Pressable, StyleSheet } from "react-native";
import { useReturnFocus } from "./keyboard";
import { Magnifier } from "./Magnifier";
import { Backdrop } from "./motion";
import { useColors } from "./theme.ts";

export const InsideLayer = createContext(false);

/** The web's focus trap stops at anything with a tab index, even a negative one. */
const neverFocused: object = { tabIndex: null };

interface LayerProps {
  label: string;
  /** Leaves the screen behind it undimmed. */
  clear?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Lies over the screen and holds the focus, until Escape, Back or a press beside its content. */
export function Layer({ label, clear, onClose, children }: LayerProps): ReactNode {
  const colors = useColors();
  useReturnFocus();
  if (!useScreenIsInFront()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      // On the web a modal ignores Escape and traps no focus until its own animation has ended.
      // iOS refuses to present one while another fades away, as when a menu leads to a sheet.
      animationType={Platform.OS === "android" ? "fade" : "none"}
      // Otherwise an iPhone turns upright for every sheet.
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Backdrop style={[{ flex: 1 }, !clear && { backgroundColor: colors.scrim }]}>
        <Magnifier subject={label}>
          <Pressable
            aria-hidden
            {...neverFocused}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { cursor: "auto" }]}
          />
          <InsideLayer value>{children}</InsideLayer>
        </Magnifier>
      </Backdrop>
    </Modal>
  );
}

/** A layer would otherwise stay on top of the screen that a link in it leads to. */
function useScreenIsInFront(): boolean {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const stops = [navigation?.addListener("focus", onChange), navigation?.addListener("blur", onChange)];
      return () => {
        for (const stop of stops) stop?.();
      };
    },
    () => navigation?.isFocused() ?? true,
  );
}
