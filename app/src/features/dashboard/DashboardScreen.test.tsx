import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addNotificationResponseReceivedListener, scheduleNotificationAsync } from "expo-notifications";
import { AppState } from "react-native";
import { newPerson } from "../../../test/app.tsx";

test("in the background a proposal raises a notification, which opens Memory for review", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  AppState.currentState = "background";
  await ada.open();
  await screen.findByText("Waiting for you");
  await agent("propose_memory", { text: "Ada likes tea.", kind: "fact" });
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());

  const { content } = scheduleNotificationAsync.mock.lastCall[0];
  await act(() =>
    addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request: { content } } }),
  );
  await fireEvent.press(await screen.findByText("Keep"));
  expect(await screen.findByText("Memory kept")).toBeOnTheScreen();
});

test("a starter brief is saved", async () => {
  const ada = await newPerson();
  await ada.open("/instructions");
  await fireEvent.press(await screen.findByText("Chief of staff"));
  await fireEvent.press(screen.getByLabelText("Move rule 2 up"));
  await fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Version 1");
  expect((await ada.api("GET", "/api/brief")).rules[0]).toMatch(/^Record each decision/);
});

test("Help adds a ready-made task with one tap", async () => {
  const ada = await newPerson();
  await ada.open("/help");
  expect(await screen.findByText("From nothing to a first result")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Ideas"));
  await fireEvent.press(await screen.findByLabelText("Add Weekly review"));
  await screen.findByText("Task added");
  expect((await ada.api("GET", "/api/tasks")).items).toMatchObject([{ title: "Weekly review" }]);
});
