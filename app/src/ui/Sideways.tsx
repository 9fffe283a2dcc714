import type { ComponentRef, ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** Tells the browser tests that this is meant to scroll sideways. */
const marked = { dataSet: { sideways: "" } };

/** A strip that scrolls by itself when it is wider than the screen. */
export function Sideways(props: ScrollViewProps & { ref?: Ref<ComponentRef<typeof ScrollView>> }): ReactNode {
  return <ScrollView horizontal keyboardShouldPersistTaps="always" {...marked} {...props} />;
}
