import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./Button.tsx";
import { dragged, type Lens, pinched, UNMAGNIFIED } from "./magnify.ts";
import { floatingShadow, space } from "./theme.ts";

export interface MagnifierProps {
  /** What is shown. When it changes, the zoom ends. */
  subject: string;
  /** For content that takes the pinch itself. */
  off?: boolean;
  children: ReactNode;
}

/** Two fingers zoom and move everything inside, as in a browser. One finger still scrolls and presses. */
export function Magnifier({ subject, off, children }: MagnifierProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const frame = useRef({ width: 0, height: 0 });
  const current = useRef(UNMAGNIFIED);
  const shown = useSharedValue(UNMAGNIFIED);
  const [zoomed, setZoomed] = useState(false);
  function show(lens: Lens): void {
    current.current = lens;
    shown.set(lens);
    setZoomed(lens.scale > 1);
  }
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a new subject ends the zoom
  useEffect(() => show(UNMAGNIFIED), [subject]);
  const pinch = usePinchGesture({
    testID: `magnify ${subject}`,
    runOnJS: true,
    enabled: !off,
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
      show(pinched(current.current, scaleChange, { x, y }, frame.current)),
  });
  const drag = usePanGesture({
    runOnJS: true,
    enabled: zoomed,
    minPointers: 2,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => show(dragged(current.current, changeX, changeY, frame.current)),
  });
  const magnified = useAnimatedStyle(() => {
    const { scale, x, y } = shown.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    // Android gives a modal a window of its own, which the app's root does not reach.
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={useSimultaneousGestures(pinch, drag)}>
        <View
          collapsable={false}
          style={{ flex: 1, overflow: "hidden" }}
          onLayout={({ nativeEvent }) => {
            frame.current = nativeEvent.layout;
            show(dragged(current.current, 0, 0, frame.current));
          }}
        >
          <Animated.View style={[{ flex: 1, transformOrigin: "top left" }, magnified]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      {zoomed && (
        <Button
          kind="filled"
          label="Reset zoom"
          onPress={() => show(UNMAGNIFIED)}
          style={{ position: "absolute", top: top + space.s, alignSelf: "center", boxShadow: floatingShadow }}
        />
      )}
    </GestureHandlerRootView>
  );
}
