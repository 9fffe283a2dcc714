import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson } from "../../../test/app.tsx";

test("a page goes to Trash from its long-press menu, and is restored there", async () => {
  const ada = await newPerson();
  await (await ada.connectAgent())("create_document", { title: "Findings", text: "" });
  await ada.open("/wiki");
  await fireEvent(await screen.findByText("Findings"), "longPress");
  await fireEvent.press(await screen.findByText("Move to Trash"));
  await screen.findByText("Write a page");
  await fireEvent.press(screen.getByText("Trash"));
  await fireEvent.press(await screen.findByLabelText("Restore Findings"));
  expect(await screen.findByText(/Trash is empty/)).toBeOnTheScreen();
});

test("History shows an agent's change and restores the version before it", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  const { id } = await agent("create_document", { title: "Plan", text: "first\n" });
  await agent("append_to_document", { id, text: "second" });
  await ada.open(`/documents/${id}/history`);
  expect(await screen.findByText("second")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Version 1"));
  await fireEvent.press(await screen.findByText("Restore this version"));
  await screen.findByText("Version 3");
  expect((await ada.api("GET", `/api/documents/${id}`)).body).toBe("first\n");
});
