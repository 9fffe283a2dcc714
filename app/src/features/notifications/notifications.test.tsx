import { act, screen, waitFor } from "@testing-library/react-native";
import { defineTask } from "expo-task-manager";
import { newPerson, setAppState } from "../../../test/app.tsx";
import { press, tray } from "../../../test/notification-tray.ts";

const [[, runBackgroundTask]] = defineTask.mock.calls;
const titles = () => [...tray.values()].map(({ content }) => content.title);

test("a woken app tells of a run once, and a press launches it on that run", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  await (await ada.open("/wiki")).unmount();
  await setAppState("background");
  const { run_id } = await agent("create_document", { title: "Findings", text: "Draft" });
  await agent("finish_run", { run_id, summary: "Wrote it up" });

  await runBackgroundTask();
  expect(titles()).toEqual(["A run finished"]);
  press([...tray.keys()][0]);
  await runBackgroundTask();
  expect(titles()).toEqual([]);
  expect((await ada.api("GET", "/api/notifications")).items).toHaveLength(1);

  await setAppState("active");
  await ada.open("/wiki");
  await screen.findByRole("button", { name: "Undo run" });
  await waitFor(async () => expect((await ada.api("GET", "/api/notifications")).items).toEqual([]));
});

test("an app in the background tells of an approval over its socket, and a press opens it", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  await ada.open("/wiki");
  await setAppState("background");
  await agent("request_action", {
    action: "email.send",
    payload: { to: "bo@example.com", subject: "Hi", text: "See you" },
  });
  await waitFor(() => expect(titles()).toEqual(["An approval is needed"]));
  await setAppState("active");
  await act(() => press([...tray.keys()][0]));
  await screen.findByRole("button", { name: "Approve" });
});
