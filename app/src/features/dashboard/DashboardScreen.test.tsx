import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen(
  "Dashboard: Get started follows an agent to its first page, and a notice leads to review",
  async () => {
    const ada = await newPerson();
    const agent = await ada.connectAgent();
    await ada.open();
    await screen.findByText("Waiting for Claude to connect");
    await agent("create_document", { title: "Five ideas", text: "Tea." });
    await agent("propose_memory", { text: "Ada likes tea.", kind: "fact" });
    await screen.findByText("Claude is connected");
    await screen.findByText("Read its first page");

    await fireEvent.press(await screen.findByText("A memory awaits review."));
    await fireEvent.press(await screen.findByText("Keep"));
    expect(await screen.findByText("Memory kept")).toBeOnTheScreen();
  },
);

testScreen("Instructions: a starter brief is saved", async () => {
  const ada = await newPerson();
  await ada.open("/instructions");
  await fireEvent.press(await screen.findByText("Chief of staff"));
  await fireEvent.press(screen.getByLabelText("Move rule 2 up"));
  await fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Version 1");
  expect((await ada.api("GET", "/api/brief")).rules[0]).toMatch(/^Record each decision/);
});

testScreen("Help: a ready-made task is added with one tap", async () => {
  const ada = await newPerson();
  await ada.open("/help");
  expect(await screen.findByText("From nothing to a first result")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Ideas"));
  await fireEvent.press(await screen.findByRole("button", { name: "Add Weekly review", disabled: false }));
  await screen.findByText("Task added");
  expect((await ada.api("GET", "/api/tasks")).items).toMatchObject([{ title: "Weekly review" }]);
});
