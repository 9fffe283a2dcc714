import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { newPerson } from "../../../test/app.tsx";

const press = async (name) => {
  await waitFor(() => expect(screen.getByRole("button", { name })).toBeEnabled());
  await userEvent.press(screen.getByRole("button", { name }));
};

test("a run shows what it did, and is undone after a preview", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  const { run_id } = await agent("create_document", { title: "Findings", text: "Draft" });
  await agent("finish_run", { run_id, summary: "Wrote it up" });
  await ada.open(`/runs/${run_id}`);
  await screen.findByText("Findings");
  await press("Undo run");
  await screen.findByText("The page goes to Trash.");
  await press("Undo this run");
  await screen.findByText("Created · now in Trash");
});

test("an approval shows hidden characters, and its outcome is in the history", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  await agent("request_action", {
    action: "email.send",
    payload: { to: "bo@example.com", subject: "Hi", text: "Pay \u202E001" },
  });
  await ada.open("/approvals");
  await screen.findByText("Pay [U+202E]001");
  await press("Approve");
  await screen.findByText(/Nothing waits for you/);
  await userEvent.press(screen.getByRole("tab", { name: "History" }));
  await screen.findByText("Dev mailbox");
});
