import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen("Wiki: a page goes to Trash from its long-press menu, and is restored there", async () => {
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

testScreen("History: an agent's change is shown, and the version before it restored", async () => {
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

testScreen("Trash: a page is erased only after a question", async () => {
  const ada = await newPerson();
  await ada.api("DELETE", `/api/documents/${await ada.writePage("Old", "")}`);
  await ada.open("/trash");
  await fireEvent.press(await screen.findByLabelText("Delete Old for good"));
  expect((await ada.api("GET", "/api/trash")).items).toHaveLength(1);
  await fireEvent.press(screen.getByText("Delete for good"));
  await screen.findByText(/Trash is empty/);
  expect((await ada.api("GET", "/api/trash")).items).toEqual([]);
});
