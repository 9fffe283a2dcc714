import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./Button.tsx";
import { useKeyboardHeight } from "./keyboard-height.ts";
import { Layer } from "./Layer.tsx";
import { Rising } from "./motion";
import { Panel, type PanelProps } from "./Panel.tsx";
import { Text } from "./Text.tsx";
import { floatingShadow, radius, useColors, useLayout } from "./theme.ts";

export interface SheetProps extends PanelProps {
  /** On phones it takes the whole height, which keeps a field at its top clear of the keyboard. */
  tall?: boolean;
  width?: number;
  /** It holds typed text, so closing it asks first. */
  unsaved?: boolean;
}

/** Rises from the bottom on phones and floats on wide screens. Render it only while it is open. */
export function Sheet({ tall, width = 520, unsaved, ...panel }: SheetProps): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardHeight() > 0;
  const [asking, setAsking] = useState(false);
  if (asking && !unsaved) setAsking(false);
  const close = (): void => (unsaved ? setAsking(!asking) : panel.onClose());
  // In place of the footer, so that the text stays in view and its field keeps the keyboard.
  const question = asking && (
    <>
      <Text variant="strong" role="alert" style={{ width: "100%" }}>
        Discard your changes?
      </Text>
      <Button danger label="Discard" onPress={panel.onClose} />
      {/* Where Save was, so that a hasty tap loses nothing. */}
      <Button kind="filled" label="Keep editing" onPress={close} />
    </>
  );
  const shape = wide
    ? { width, maxWidth: "94%" as const, borderRadius: radius, borderWidth: 1 }
    : {
        width: "100%" as const,
        borderTopLeftRadius: radius,
        borderTopRightRadius: radius,
        borderTopWidth: 1,
        paddingBottom: typing ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      };
  return (
    <Layer label={panel.title} onClose={close}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          alignItems: "center",
          justifyContent: wide ? "center" : "flex-end",
          paddingTop: insets.top,
        }}
      >
        <Rising
          style={[
            shape,
            {
              maxHeight: "90%",
              backgroundColor: colors.page,
              borderColor: colors.divider,
              boxShadow: floatingShadow,
            },
            panel.fill && { height: "80%" },
            ((tall && !wide) || (panel.fill && typing)) && { height: "100%", maxHeight: "100%" },
          ]}
        >
          <Panel {...panel} onClose={close} footer={question || panel.footer} />
        </Rising>
      </KeyboardAvoidingView>
    </Layer>
  );
}
