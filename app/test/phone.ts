// What a person does to the phone itself.
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

export const nodes = (matches) => screen.container.queryAll(matches);
export const openSheets = () => nodes(({ type }) => type === "Modal");

/** Android's Back goes to the top sheet if there is one, and else to the app. */
export function pressBack() {
  const sheet = openSheets().at(-1);
  return act(() => (sheet ? sheet.props.onRequestClose() : DeviceEventEmitter.emit("hardwareBackPress", {})));
}

/** Android's button, or the swipe from the edge on iOS. */
export function goBack() {
  if (Platform.OS === "android" || openSheets().length > 0) return pressBack();
  const { props } = nodes(({ type }) => type === "RNSScreen").at(-1);
  const swiped = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  return act(() => swiped({ nativeEvent: { dismissCount: 1 } }));
}

export const pullControl = () => nodes(({ props }) => props.refreshControl).at(-1)?.props.refreshControl;
export const pullDown = () => act(() => pullControl().props.onRefresh());

/** A height of 0 closes it. */
export function setKeyboard(height, windowHeight) {
  const event = { endCoordinates: { screenX: 0, screenY: windowHeight - height, width: 390, height } };
  const name = `keyboard${Platform.OS === "ios" ? "Will" : "Did"}${height ? "Show" : "Hide"}`;
  return act(async () => DeviceEventEmitter.emit(name, event));
}
