import type { ComponentRef, ReactNode, Ref } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { type Space, space } from "./theme.ts";

export interface StackProps extends ViewProps {
  ref?: Ref<ComponentRef<typeof View>>;
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  gap?: Space;
  padding?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
}

export function Stack({
  row,
  wrap,
  grow,
  gap,
  padding,
  align,
  justify,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    flexDirection: row ? "row" : "column",
    flexWrap: wrap ? "wrap" : "nowrap",
    alignItems: align ?? (row ? "center" : "stretch"),
    justifyContent: justify,
    gap: gap && space[gap],
    padding: padding && space[padding],
    ...(grow && { flex: 1, minWidth: 0 }),
  };
  return <View {...props} style={[layout, style]} />;
}
