import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, type ReactNode, type Ref, useMemo, useRef } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { useScrolling } from "../../ui/scrolling";
import { useSteadyScroll } from "../../ui/steady-scroll.ts";
import { space, useLayout, widths } from "../../ui/theme.ts";
import { Block } from "../markdown/Block.tsx";
import { type Reading, ReadingContext } from "../markdown/reading.ts";
import type { Row } from "../markdown/rows.ts";
import { clampZoom } from "./zoom.ts";

const SAME_TOUCH_MS = 50;

interface ReaderProps {
  rows: Row[];
  reading: Reading;
  header: ReactElement;
  footer: ReactElement | undefined;
  initialRow: number | undefined;
  onZoom(zoom: number): void;
  onEditLine: ((line: number) => void) | undefined;
  ref: Ref<LegendListRef>;
}

/** The page itself: it draws only the rows in view, and takes the pinch and the double tap. */
export function Reader({
  rows,
  reading,
  header,
  footer,
  initialRow,
  onZoom,
  onEditLine,
  ref,
}: ReaderProps): ReactNode {
  const { gutter } = useLayout();
  const touched = useRef({ line: 1, at: 0 });
  const zoomBeforePinch = useRef(1);
  const context = useMemo<Reading>(
    () => ({
      ...reading,
      onTouchLine(line, exact) {
        if (exact || Date.now() - touched.current.at > SAME_TOUCH_MS)
          touched.current = { line, at: Date.now() };
      },
    }),
    [reading],
  );
  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: () => {
      zoomBeforePinch.current = reading.zoom;
    },
    onUpdate: ({ scale }) => onZoom(clampZoom(zoomBeforePinch.current * scale)),
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: 16,
    // Not for a button in the header or footer that is pressed twice.
    onActivate: () => Date.now() - touched.current.at < 1000 && onEditLine?.(touched.current.line),
  });
  const column = {
    width: "100%",
    maxWidth: widths.reading * reading.zoom + 2 * gutter,
    alignSelf: "center",
    paddingHorizontal: gutter,
  } as const;
  return (
    <ReadingContext value={context}>
      <GestureDetector
        gesture={useSimultaneousGestures(pinch, doubleTap)}
        touchAction="pan-y"
        userSelect="text"
        enableContextMenu
      >
        <View testID="page" collapsable={false} style={{ flex: 1 }}>
          <LegendList
            ref={ref}
            {...useSteadyScroll()}
            {...useScrolling()}
            tabIndex={0}
            style={{ flex: 1 }}
            data={rows}
            extraData={`${column.maxWidth}`}
            keyExtractor={(row) => row.id}
            estimatedItemSize={70}
            drawDistance={600}
            recycleItems={false}
            initialScrollIndex={initialRow}
            renderItem={({ item, index }) => (
              <View style={column}>
                <Block row={item} before={rows[index - 1]} />
              </View>
            )}
            ListHeaderComponent={
              <View>
                <View style={[column, { paddingVertical: space.l }]}>{header}</View>
              </View>
            }
            ListFooterComponent={
              <View>
                <View style={[column, { paddingVertical: space.huge }]}>{footer}</View>
              </View>
            }
          />
        </View>
      </GestureDetector>
    </ReadingContext>
  );
}
