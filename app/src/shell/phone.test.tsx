import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions, Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { newPerson, setAppState } from "../../test/app.tsx";
import {
  goBack,
  nodes,
  openSheets,
  pressBack,
  pullControl,
  pullDown,
  setKeyboard,
} from "../../test/phone.ts";
import { storedRefreshToken } from "../data/device";
import { useDrafts } from "../data/drafts/store.ts";
import { getAccessToken } from "../data/session.ts";
import { screenPaths } from "../features/frame/paths.ts";
import { privateScreens } from "./screens.ts";

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD = 336;
const { fetch: realFetch, WebSocket: RealSocket, setTimeout: realTimeout } = globalThis;

const press = async (text) => fireEvent.press(await screen.findByText(text));
const tapTab = async (name) => fireEvent.press(await screen.findByRole("link", { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const around = (node) => (node.parent ? [node.parent, ...around(node.parent)] : []);
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
/** How far the views around a node keep it from an edge. */
const clearance = (node, side) =>
  around(node).reduce((sum, view) => sum + (styleOf(view)[`padding${side}`] ?? 0), 0);

beforeEach(() => {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  useSafeAreaInsets.mockReturnValue(INSETS);
});

afterEach(() => {
  Object.assign(globalThis, { fetch: realFetch, WebSocket: RealSocket, setTimeout: realTimeout });
});

test("a pull refetches every screen that is not a form of its own", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  const page = await agent("create_document", { title: "Plan", text: "Words" });
  const task = await ada.api("POST", "/api/tasks", {
    title: "Tidy",
    prompt: "Tidy up.",
    schedule: { type: "daily", time: "07:00" },
  });
  const [connection] = (await ada.api("GET", "/api/connections")).items;
  const ids = {
    Document: page.id,
    History: page.id,
    Run: page.run_id,
    Task: task.id,
    Connection: connection.id,
  };
  // With no socket, nothing else refetches.
  globalThis.WebSocket = class {
    close = jest.fn();
  };
  for (const name of Object.keys(privateScreens).filter((name) => !["Editor", "Consent"].includes(name))) {
    const app = await ada.open(`/${screenPaths[name].replace(":id", ids[name])}`);
    await waitFor(() => expect([name, pullControl()]).toEqual([name, expect.anything()]));
    if (name === "Document" || name === "History") await screen.findByText("Words");
    globalThis.fetch = jest.fn(realFetch);
    await pullDown();
    await waitFor(() => expect(pullControl().props.refreshing).toBe(false));
    expect(fetch).toHaveBeenCalled();
    await app.unmount();
  }

  await ada.open("/wiki");
  await screen.findByText("Plan");
  await agent("create_document", { title: "Fresh", text: "" });
  await pullDown();
  expect(await screen.findByText("Fresh")).toBeOnTheScreen();
});

test("text that could not be sent goes when the app returns to the front", async () => {
  const ada = await newPerson();
  const id = await ada.writePage("Plan", "Before");
  const stored = async () => (await ada.api("GET", `/api/documents/${id}`)).body;
  await ada.open(`/documents/${id}/edit`);
  await screen.findByDisplayValue("Before");
  // A suspended app's timers do not run, so no retry can send it.
  globalThis.setTimeout = (work, delay) =>
    delay > 200 && delay < 10_000 ? undefined : realTimeout(work, delay);
  globalThis.fetch = (url, options) =>
    url.endsWith("/save") ? Promise.reject(new TypeError("Network request failed")) : realFetch(url, options);
  await type("Body", "After");
  await setAppState("background");
  await waitFor(() => expect(useDrafts.getState().entries[id].retry).toBeDefined());
  expect(await stored()).toBe("Before");

  Object.assign(globalThis, { fetch: realFetch, setTimeout: realTimeout });
  await setAppState("active");
  await waitFor(async () => expect(await stored()).toBe("After"));
});

test("no token is kept outside SecureStore", async () => {
  const ada = await newPerson();
  await ada.open("/connections");
  await press("New token");
  await type("Label", "Script");
  await press("Make token");
  const agentToken = (await screen.findByText(/^wwa_/)).props.children;
  // In tests this is also the database that holds drafts and the offline copy.
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).toContain("Script"));
  for (const token of [agentToken, await getAccessToken(), await storedRefreshToken()]) {
    expect(token.length).toBeGreaterThan(30);
    expect(await stored()).not.toContain(token);
  }
});

describe("Back", () => {
  test("closes a sheet, and asks first once it holds typed text", async () => {
    await (await newPerson()).open("/memory");
    await press("Add");
    await pressBack();
    expect(openSheets()).toEqual([]);

    await press("Add");
    await type("What to remember", "Tea");
    await pressBack();
    await press("Keep editing");
    expect(screen.getByLabelText("What to remember")).toHaveDisplayValue("Tea");
    await pressBack();
    await press("Discard");
    expect(openSheets()).toEqual([]);
  });

  test.each([
    ["/account", "Set a password", "New password"],
    ["/connections", "New token", "Label"],
    ["/wiki", "New folder", "Folder name"],
  ])("asks in the sheet of %s, %s", async (path, opener, field) => {
    await (await newPerson()).open(path);
    await press(opener);
    await type(field, "Half a thought");
    await pressBack();
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("asks before it leaves a form", async () => {
    await (await newPerson()).open("/tasks");
    await press("Schedule a task");
    await type("Title", "Digest");
    await goBack();
    await press("Cancel");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Digest");
    await goBack();
    await press("Discard");
    expect(await screen.findByText("Schedule a task")).toBeOnTheScreen();
  });

  test("saves what the editor holds", async () => {
    const ada = await newPerson();
    const id = await ada.writePage("Plan", "Before");
    await ada.open(`/documents/${id}`);
    await fireEvent.press(await screen.findByRole("button", { name: "Edit" }));
    await type("Body", "After");
    await goBack();
    expect(await screen.findByText("After")).toBeOnTheScreen();
    await waitFor(async () => expect((await ada.api("GET", `/api/documents/${id}`)).body).toBe("After"));
  });

  test("climbs to the Dashboard from a screen that a link opened, and still asks", async () => {
    const climb = () =>
      Platform.OS === "android" ? pressBack() : fireEvent.press(screen.getByLabelText("Back"));
    await (await newPerson()).open("/model");
    await type("API key", "sk-half");
    await climb();
    await press("Discard");
    await screen.findByText("This device");
    await climb();
    expect(await screen.findByText("Connect your first agent")).toBeOnTheScreen();
  });
});

test("leaving an unsaved brief warns that no agent reads it, and keeps it", async () => {
  await (await newPerson()).open("/instructions");
  await type("Behaviour", "Be brief.");
  await tapTab("Wiki");
  await screen.findByText("Leave your brief unsaved?");
  await press("Leave");
  await screen.findByText("New page");
  await tapTab("Your AI");
  expect(await screen.findByLabelText("Behaviour")).toHaveDisplayValue("Be brief.");
  await press("Save");
  await screen.findByText("Version 1");
  await tapTab("Wiki");
  expect(await screen.findByText("New page")).toBeOnTheScreen();
});

describe("the notch, the home bar and the keyboard", () => {
  /** Lays out the nearest view that avoids the keyboard, as the phone would. */
  async function layOut(node, height) {
    const avoider = around(node).find(
      (view) => view.props.onLayout && styleOf(view).paddingBottom === 0 && styleOf(view).flex === 1,
    );
    await act(() =>
      avoider.props.onLayout({
        persist: jest.fn(),
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
      }),
    );
  }

  test("leave the editor and its format bar clear", async () => {
    await (await newPerson()).open("/wiki");
    expect(clearance(await screen.findByRole("link", { name: "Tasks" }), "Bottom")).toBe(INSETS.bottom);
    await press("New page");
    const bar = await screen.findByLabelText("Formatting");
    expect([clearance(bar, "Top"), clearance(bar, "Bottom")]).toEqual([INSETS.top, INSETS.bottom]);
    await layOut(bar, WINDOW.height - INSETS.top - INSETS.bottom);
    await setKeyboard(KEYBOARD, WINDOW.height);
    expect(clearance(bar, "Bottom")).toBe(KEYBOARD);
    expect(screen.queryAllByLabelText("Hide keyboard")).toHaveLength(Platform.OS === "ios" ? 1 : 0);
    await setKeyboard(0, WINDOW.height);
    expect(clearance(bar, "Bottom")).toBe(INSETS.bottom);
  });

  test("leave a sheet's buttons clear", async () => {
    await (await newPerson()).open("/memory");
    await press("Add");
    const save = screen.getByRole("button", { name: "Save" });
    const inSheet = () => clearance(save, "Bottom") - clearance(openSheets()[0], "Bottom");
    expect(inSheet()).toBe(INSETS.bottom);
    await layOut(save, WINDOW.height);
    await setKeyboard(KEYBOARD, WINDOW.height);
    expect(inSheet()).toBe(KEYBOARD);
    await setKeyboard(0, WINDOW.height);
  });
});

test("text follows the system's size, and a header's buttons move below its title", async () => {
  await (await newPerson()).open("/wiki");
  const besideTitle = async () =>
    around(await screen.findByText("New page")).includes(
      screen.getByRole("heading", { name: "Wiki" }).parent,
    );
  expect(await besideTitle()).toBe(true);
  await act(() => Dimensions.set({ window: { ...WINDOW, fontScale: 2 }, screen: WINDOW }));
  expect(await besideTitle()).toBe(false);
  expect(nodes(({ props }) => props.allowFontScaling === false)).toEqual([]);
});
