import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen("Wiki: search opens the memory that it found", async () => {
  const ada = await newPerson();
  await ada.api("POST", "/api/memories", { text: "Ada likes tea.", kind: "fact" });
  await ada.open("/wiki");
  await fireEvent.press(await screen.findByLabelText("Search"));
  await fireEvent.changeText(screen.getByPlaceholderText("Words or a question"), "tea");
  await fireEvent.press(await screen.findByText("Ada likes tea."));
  expect(await screen.findByDisplayValue("Ada likes tea.")).toBeOnTheScreen();
});

testScreen("Memory: a discarded memory is deleted only after a question", async () => {
  const ada = await newPerson();
  const { id } = await ada.api("POST", "/api/memories", { text: "Ada likes tea.", kind: "fact" });
  await ada.api("POST", `/api/memories/${id}/discard`, {});
  await ada.open("/memory?tab=discarded");
  await fireEvent.press(await screen.findByText("Delete for good"));
  expect((await ada.api("GET", "/api/memories")).items).toHaveLength(1);
  await fireEvent.press(screen.getByText("Delete"));
  await waitFor(async () => expect((await ada.api("GET", "/api/memories")).items).toEqual([]));
});
