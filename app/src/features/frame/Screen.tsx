import { useIsFocused } from "@react-navigation/native";
import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import type { View } from "react-native";
import { useArrivalFocus } from "../../ui/keyboard";
import { Stack, type StackProps } from "../../ui/Stack.tsx";
import { useGo } from "./screens.ts";

/** The root of every screen. It names the browser's tab, and takes the focus on arrival. */
export function Screen({ title, ...props }: StackProps & { title: string }): ReactNode {
  const go = useGo();
  const root = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => go.setOptions({ title }), [go, title]);
  useArrivalFocus(root, useIsFocused());
  return <Stack ref={root} grow role="main" {...props} />;
}
