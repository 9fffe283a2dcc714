import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { newPerson, openSignedOut } from "../../test/app.tsx";
import { serverUrl, setServerUrl, storedRefreshToken } from "../data/device";

Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
const follow = (path) => act(() => DeviceEventEmitter.emit("url", { url: `workspacewiki://${path}` }));

async function scanned(person, server = process.env.WIKI_URL) {
  const { url } = await person.api("POST", "/api/me/phone-link", {});
  return `sign-in${new URL(url).hash}&${new URLSearchParams({ server })}`;
}

test("a scanned code gives a new phone its server and signs it in, once", async () => {
  const link = await scanned(await newPerson());
  setServerUrl("");
  await openSignedOut();
  await screen.findByLabelText("Server address");
  await follow(link);
  expect(
    await screen.findByText(/^Continue only if (localhost|127\.0\.0\.1):\d+ is your server/),
  ).toBeOnTheScreen();
  expect(serverUrl()).toBe("");
  await fireEvent.press(screen.getByText("Continue"));
  expect(await screen.findByText("Connect your first agent")).toBeOnTheScreen();
  expect([serverUrl(), await storedRefreshToken()]).toEqual([
    process.env.WIKI_URL,
    expect.stringMatching(/^wwr_/),
  ]);

  await follow(link);
  await fireEvent.press(await screen.findByText("Continue"));
  expect(await screen.findByText(/expired or was already used/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Cancel"));
  expect(await screen.findByText("Connect your first agent")).toBeOnTheScreen();
});

test("a link cannot turn a signed-in phone to another server", async () => {
  const ada = await newPerson();
  await ada.open();
  await screen.findByText("Connect your first agent");
  await follow(await scanned(ada, `${process.env.WIKI_URL}`.replace("http:", "https:")));
  await fireEvent.press(await screen.findByText("Continue"));
  expect(await screen.findByText(/Sign out there first/)).toBeOnTheScreen();
  expect(serverUrl()).toBe(process.env.WIKI_URL);
  await fireEvent.press(screen.getByText("Cancel"));
});

test("a page's link opens it, after signing in if need be", async () => {
  const ada = await newPerson();
  const [first, second] = [
    await ada.writePage("Plan", "First words"),
    await ada.writePage("Plan", "Second words"),
  ];
  await openSignedOut();
  await screen.findByLabelText("E-mail address");
  await follow(`documents/${first}`);
  await follow(await scanned(ada));
  await fireEvent.press(await screen.findByText("Continue"));
  expect(await screen.findByText("First words")).toBeOnTheScreen();
  await follow(`documents/${second}`);
  expect(await screen.findByText("Second words")).toBeOnTheScreen();
});

test("a pinch zooms a screen until Reset zoom or the next screen, and a page zooms by itself", async () => {
  const ada = await newPerson();
  await ada.open();
  await screen.findByText("Connect your first agent");
  const pinch = (subject) =>
    act(() => fireGestureHandler(getByGestureTestId(`magnify ${subject}`), [{}, { scale: 1 }, { scale: 2 }]));
  await pinch("Dashboard");
  await fireEvent.press(await screen.findByText("Reset zoom"));
  expect(screen.queryByText("Reset zoom")).toBeNull();

  await pinch("Dashboard");
  await screen.findByText("Reset zoom");
  await follow(`documents/${await ada.writePage("Plan", "Some words")}`);
  await screen.findByText("Some words");
  await pinch("Document");
  expect(screen.queryByText("Reset zoom")).toBeNull();
});
