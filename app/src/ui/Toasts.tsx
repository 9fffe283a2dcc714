import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Button } from "./Button.tsx";
import { Card } from "./Card.tsx";
import { useKeyboardHeight } from "./keyboard-height.ts";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { floatingShadow, space } from "./theme.ts";

const ABOVE_TABS = 72;

interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: "message", text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}

const config: ToastConfig = {
  message: ({ text1, props: { action }, isVisible }) => (
    // The region is always there, because screen readers miss one that arrives with its text.
    <Stack aria-live="polite" align="center" style={{ maxWidth: "92%" }}>
      {isVisible && (
        <Card row style={{ maxWidth: "100%", paddingVertical: space.xs, boxShadow: floatingShadow }}>
          <Text style={{ flexShrink: 1, paddingVertical: space.s }}>{text1}</Text>
          {action && (
            <Button
              kind="quiet"
              label={action.label}
              onPress={() => {
                Toast.hide();
                action.onPress();
              }}
            />
          )}
        </Card>
      )}
    </Stack>
  ),
};

export function Toasts(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const above = Math.max(ABOVE_TABS, useKeyboardHeight() + space.s);
  return <Toast config={config} position="bottom" avoidKeyboard={false} bottomOffset={bottom + above} />;
}
