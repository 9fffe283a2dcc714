// Stands in for the phone's native side only. The app's own code and the server are real.
import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });

// Replies and hints from a real server arrive when they will, which no act() can wrap.
const reportError = console.error;
console.error = (...args) => /not wrapped in act/.test(args[0]) || reportError(...args);

// jest-expo replaces these with Expo's, which need native code.
const node = require("node:vm").runInThisContext("globalThis");
for (const name of ["fetch", "WebSocket", "AbortController"])
  Object.defineProperty(globalThis, name, { value: node[name], configurable: true, writable: true });

const { AppState, DeviceEventEmitter } = require("react-native");
AppState.currentState = "active";
AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState:${type}`, listener);

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-sqlite/kv-store", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-community/datetimepicker", () => require("react-native").View);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-crypto", () => ({
  randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: () => null,
  addEventListener: (type, listener) =>
    require("react-native").DeviceEventEmitter.addListener(type, listener),
}));
jest.mock("expo-secure-store", () => {
  const items = new Map([["serverUrl", process.env.WIKI_URL]]);
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
// LegendList draws rows only after a native layout pass.
jest.mock("@legendapp/list/react-native", () => ({
  LegendList: ({ ref, ...props }) => {
    const { FlatList } = require("react-native");
    const list = require("react").useRef(null);
    require("react").useImperativeHandle(ref, () =>
      Object.assign(list.current, { getState: () => ({ start: 0 }) }),
    );
    return <FlatList ref={list} initialNumToRender={200} {...props} />;
  },
}));
jest.mock("expo-notifications", () => require("./notification-tray.ts"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => undefined }));
