import { type ComponentRef, type ReactNode, useEffect, useRef } from "react";
import type { View } from "react-native";
import { offerFocus, useReturnFocus } from "./keyboard";
import { Panel, type PanelProps } from "./Panel.tsx";
import { Sheet, type SheetProps } from "./Sheet.tsx";
import { Stack, type StackProps } from "./Stack.tsx";
import { useShortcut } from "./shortcuts";
import { useColors, useLayout, widths } from "./theme.ts";

/** The selected item of a list: beside it where there is room, else in a sheet. Give it to `Page` as `detail`. */
export function Detail(props: SheetProps): ReactNode {
  return useLayout().hasPane ? <Docked {...props} /> : <Sheet {...props} />;
}

function Docked(panel: PanelProps): ReactNode {
  const pane = useRef<ComponentRef<typeof View>>(null);
  useReturnFocus();
  useEffect(() => offerFocus(pane), []);
  useShortcut("escape", panel.onClose);
  return (
    <Pane ref={pane} role="dialog" aria-label={panel.title} tabIndex={-1}>
      <Panel narrow {...panel} />
    </Pane>
  );
}

export function Pane(props: StackProps): ReactNode {
  const { divider } = useColors();
  return <Stack {...props} style={{ width: widths.pane, borderLeftWidth: 1, borderColor: divider }} />;
}
