import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Layer } from "./Layer.tsx";
import { Rising } from "./motion";
import { Panel, type PanelProps } from "./Panel.tsx";
import { floatingShadow, radius, useColors, useLayout } from "./theme.ts";

export interface SheetProps extends PanelProps {
  /** On phones it takes the whole height, which keeps a field at its top clear of the keyboard. */
  tall?: boolean;
  width?: number;
}

/** Rises from the bottom on phones and floats on wide screens. Render it only while it is open. */
export function Sheet({ tall, width = 520, ...panel }: SheetProps): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const shape = wide
    ? { width, maxWidth: "94%" as const, borderRadius: radius, borderWidth: 1 }
    : {
        width: "100%" as const,
        borderTopLeftRadius: radius,
        borderTopRightRadius: radius,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
      };
  return (
    <Layer label={panel.title} onClose={panel.onClose}>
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
            tall && !wide && { height: "100%", maxHeight: "100%" },
          ]}
        >
          <Panel {...panel} />
        </Rising>
      </KeyboardAvoidingView>
    </Layer>
  );
}
