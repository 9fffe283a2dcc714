import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

const press = async (name) => {
  await waitFor(() => expect(screen.getByRole("button", { name })).toBeEnabled());
  await userEvent.press(screen.getByRole("button", { name }));
};

testScreen("Run: a run shows what it did, and is undone after a preview", async () => {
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

testScreen("Approvals: an approval shows hidden characters, and its outcome is in the history", async () => {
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

testScreen("Approvals: a reason for denying outlives a look at the history", async () => {
  const ada = await newPerson();
  await (await ada.connectAgent())("request_action", {
    action: "email.send",
    payload: { to: "bo@example.com", subject: "Hi", text: "See you" },
  });
  await ada.open("/approvals");
  await press("Deny");
  await userEvent.paste(screen.getByLabelText("Reason (optional)"), "Too soon");
  await userEvent.press(screen.getByRole("tab", { name: "History" }));
  await userEvent.press(screen.getAllByRole("tab")[0]);
  await press("Deny");
  await press("Deny request");
  await screen.findByText(/Nothing waits for you/);
  expect(JSON.stringify(await ada.api("GET", "/api/approvals"))).toContain("Too soon");
});
