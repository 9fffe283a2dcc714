import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { call, newPerson, testScreen } from "../../../test/app.tsx";

testScreen("Connections: a new token is shown once, and its limits can be changed later", async () => {
  const ada = await newPerson();
  const work = await ada.api("POST", "/api/folders", { name: "Work" });
  await ada.open("/connections");
  await fireEvent.press(await screen.findByText("New token"));
  await fireEvent.changeText(screen.getByLabelText("Label"), "Script");
  await fireEvent.press(screen.getByText("Make token"));
  expect(await screen.findByText(/^wwa_/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Done"));

  await fireEvent.press(await screen.findByText("Script"));
  expect(await screen.findByText("It has not read your brief yet.")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Chosen folders"));
  await fireEvent.press(screen.getByText("Save changes"));
  expect(await screen.findByText("Choose at least one folder.")).toBeOnTheScreen();
  await fireEvent.press(await screen.findByText("Work"));
  await fireEvent.press(screen.getByText("Save changes"));
  await waitFor(() => expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled());
  expect((await ada.api("GET", "/api/connections")).items).toMatchObject([
    { folderIds: [work.id], readsMemories: false },
  ]);
});

testScreen("Connections: a revoked connection is deleted", async () => {
  const ada = await newPerson();
  const { id } = await ada.api("POST", "/api/connections", { label: "Old" });
  await ada.api("DELETE", `/api/connections/${id}`);
  await ada.open("/connections");
  await fireEvent.press(await screen.findByLabelText("Delete Old"));
  await waitFor(() => expect(screen.queryByText("Revoked")).toBeNull());
});

testScreen("Consent: it names who asks, and Allow returns to them with a code", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { client_id } = await call("POST", "/oauth/register", {
    client_name: "Cursor",
    redirect_uris: ["cursor://back"],
  });
  const query = `client_id=${client_id}&response_type=code&code_challenge_method=S256&code_challenge=${"a".repeat(43)}`;
  const { headers } = await fetch(`${process.env.WIKI_URL}/oauth/authorize?${query}`, { redirect: "manual" });
  await (await newPerson()).open(/\/consent\/.*/.exec(headers.get("location"))[0]);
  expect(await screen.findByText("Connect Cursor?")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Allow"));
  expect(await screen.findByText("Allowed")).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^cursor:\/\/back\?code=/));
});

testScreen("Connection: revoking shuts its agent out", async () => {
  const ada = await newPerson();
  const agent = await ada.connectAgent();
  await agent("start_run");
  await ada.open(`/connections/${(await ada.api("GET", "/api/connections")).items[0].id}`);
  await screen.findByText(/^It last read your brief while/);
  await fireEvent.press(screen.getByText("Revoke"));
  await fireEvent.press(screen.getAllByText("Revoke").at(-1));
  await screen.findByText("This connection has been revoked.");
  await expect(agent("start_run")).rejects.toThrow();
});
