import X from "lucide-react-native/icons/x";
import { createContext, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { floatingShadow, radius, space, useColors, useLayout } from "./theme.ts";

export const InsideSheet = createContext(false);

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a `List`: the sheet takes a fixed height. */
  fill?: boolean;
  /** On phones it takes the whole height, which keeps a field at its top clear of the keyboard. */
  tall?: boolean;
  width?: number;
}

/** Rises from the bottom on phones and floats on wide screens. Render it only while it is open. */
export function Sheet({ title, onClose, children, footer, fill, tall, width = 520 }: SheetProps): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const padding = wide ? space.xl : space.l;
  const shape = wide
    ? { width, maxWidth: "94%" as const, borderRadius: radius }
    : {
        width: "100%" as const,
        borderTopLeftRadius: radius,
        borderTopRightRadius: radius,
        paddingBottom: insets.bottom,
      };
  return (
    <Modal
      transparent
      statusBarTranslucent // On the web a modal ignores Escape and traps no focus until its animation has ended.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: "center",
          justifyContent: wide ? "center" : "flex-end",
          paddingTop: insets.top,
        }}
      >
        <Stack
          style={[
            shape,
            { maxHeight: "90%", zIndex: 1, backgroundColor: colors.page, boxShadow: floatingShadow },
            fill && { height: "80%" },
            tall && !wide && { height: "100%", maxHeight: "100%" },
          ]}
        >
          <Stack
            row
            style={{ paddingLeft: padding, paddingRight: space.s, paddingVertical: wide ? space.m : space.s }}
          >
            <Text variant="section" heading={2} numberOfLines={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Stack>
          <InsideSheet value>
            {fill ? (
              <Stack grow>{children}</Stack>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ padding, paddingTop: space.xs, gap: space.l }}
              >
                {children}
              </ScrollView>
            )}
            {footer && (
              <Stack row wrap gap="s" justify="flex-end" style={{ padding, paddingTop: space.s }}>
                {footer}
              </Stack>
            )}
          </InsideSheet>
        </Stack>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}
