import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { IconButton } from "./Button.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { space, useLayout } from "./theme.ts";

export interface PanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a `List`: a sheet then takes a fixed height. */
  fill?: boolean;
}

/** What a sheet and a pane both hold. A `narrow` one has a smaller title and margins. */
export function Panel({
  title,
  onClose,
  children,
  footer,
  fill,
  narrow,
}: PanelProps & { narrow?: boolean }): ReactNode {
  const roomy = useLayout().wide && !narrow;
  const padding = roomy ? space.xl : space.l;
  return (
    <>
      <Stack
        row
        align="flex-start"
        style={{ paddingLeft: padding, paddingRight: space.s, paddingVertical: roomy ? space.m : space.s }}
      >
        <Text
          variant={narrow ? "strong" : "section"}
          heading={2}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={{ flex: 1, alignSelf: "center", marginVertical: space.xs }}
        >
          {title}
        </Text>
        <IconButton label="Close" icon={X} onPress={onClose} />
      </Stack>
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
    </>
  );
}
