import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Button } from "./Button.tsx";
import { Card } from "./Card.tsx";
import { Text } from "./Text.tsx";
import { floatingShadow, space } from "./theme.ts";

const ABOVE_TABS = 72;

interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: "message", text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}

const config: ToastConfig = {
  message: ({ text1, props: { action }, isVisible }) =>
    isVisible && (
      <Card
        row
        role="status"
        style={{ maxWidth: "92%", paddingVertical: space.xs, boxShadow: floatingShadow }}
      >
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
    ),
};

export function Toasts(): ReactNode {
  return <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + ABOVE_TABS} />;
}
