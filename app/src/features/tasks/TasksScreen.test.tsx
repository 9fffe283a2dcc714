import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen("Tasks: a task is scheduled from the empty list, and Run now gives it a run", async () => {
  const ada = await newPerson();
  await ada.open("/tasks");
  await fireEvent.press(await screen.findByText("Schedule a task"));
  await fireEvent.changeText(await screen.findByLabelText("Title"), "Digest");
  await fireEvent.changeText(screen.getByLabelText("Prompt"), "Sum up the news.");
  await fireEvent.press(screen.getByLabelText(/^Time:/));
  await fireEvent(screen.getByTestId("time-picker"), "valueChange", {}, new Date("2000-01-01T09:15Z"));
  if (Platform.OS === "ios") await fireEvent.press(screen.getByText("Done"));
  await fireEvent.press(screen.getByLabelText(/^Time zone:/));
  await fireEvent.changeText(screen.getByLabelText("Find a time zone"), "mumbai");
  await fireEvent.press(await screen.findByText("Kolkata, India"));
  await fireEvent.press(screen.getByText("Create task"));
  await fireEvent.press(await screen.findByText("Run now"));
  expect(await screen.findByText("Succeeded")).toBeOnTheScreen();
  expect((await ada.api("GET", "/api/tasks")).items).toMatchObject([
    { schedule: { type: "daily", time: "09:15", timeZone: "Asia/Kolkata" } },
  ]);
});

testScreen("Model: it names who would receive a run's content", async () => {
  await (await newPerson()).open("/model");
  await fireEvent.press(await screen.findByText("Mistral"));
  expect(screen.getByText(/^Mistral will receive/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Model name")).toHaveDisplayValue("mistral-large-latest");
});

testScreen("Task: a change is saved, and deleting leads back to the list", async () => {
  const ada = await newPerson();
  const schedule = { type: "daily", time: "07:00" };
  const { id } = await ada.api("POST", "/api/tasks", { title: "Tidy", prompt: "Tidy up.", schedule });
  await ada.open(`/tasks/${id}`);
  await fireEvent.changeText(await screen.findByLabelText("Prompt"), "Tidy the notes.");
  await fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Task saved");
  expect(await ada.api("GET", `/api/tasks/${id}`)).toMatchObject({ prompt: "Tidy the notes." });
  await fireEvent.press(screen.getByText("Delete task"));
  await fireEvent.press(screen.getByText("Delete"));
  expect(await screen.findByText("Schedule a task")).toBeOnTheScreen();
});
