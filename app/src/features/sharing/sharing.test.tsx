import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";
import { openSheets, pressBack } from "../../../test/phone.ts";

testScreen("Document: a page is shared from its sheet, which keeps a half-typed address", async () => {
  const [ada, bo] = [await newPerson(), await newPerson()];
  const id = await ada.writePage("Plan", "Words");
  await ada.open(`/documents/${id}`);
  await screen.findByText("Words");
  await fireEvent.press(screen.getByLabelText("More"));
  await fireEvent.press(screen.getByText("Share"));
  await fireEvent.changeText(screen.getByLabelText("E-mail address"), bo.email);
  await pressBack();
  await fireEvent.press(screen.getByText("Keep editing"));
  await fireEvent.press(screen.getByText("Can comment"));
  await fireEvent.press(screen.getAllByRole("button", { name: "Share" }).at(-1));
  await screen.findByText(bo.email);
  expect((await bo.api("GET", `/api/documents/${id}`)).shared).toMatchObject({ role: "comment" });
  await pressBack();
  expect(openSheets()).toEqual([]);
});

testScreen("Sharing: revoking takes the page from its recipient", async () => {
  const [ada, bo] = [await newPerson(), await newPerson()];
  const id = await ada.writePage("Plan", "Words");
  await ada.api("POST", `/api/documents/${id}/shares`, { email: bo.email, role: "read" });
  await ada.open("/sharing");
  await fireEvent.press(await screen.findByLabelText(`Revoke ${bo.email}`));
  await screen.findByText(/^You share nothing/);
  await expect(bo.api("GET", `/api/documents/${id}`)).rejects.toThrow("not_found");
});

testScreen("Dashboard: a guest finds only what is shared with them, and comments on it", async () => {
  const [ada, bo] = [await newPerson(), await newPerson()];
  const id = await ada.writePage("Plan", "Words");
  await ada.api("POST", `/api/documents/${id}/shares`, { email: bo.email, role: "comment" });
  // This server lets anybody sign up, so it makes no guests of its own.
  await bo.open("/", { guest: true });
  await screen.findByRole("heading", { name: "Shared with me" });
  expect(screen.queryByText("Tasks")).toBeNull();
  await fireEvent.press(await screen.findByText("Plan"));
  await fireEvent.press(await screen.findByLabelText("Comments"));
  expect(screen.queryByLabelText("Edit", { includeHiddenElements: true })).toBeNull();
  await fireEvent.changeText(screen.getByLabelText("New comment"), "Looks good");
  await fireEvent.press(screen.getByText("Comment"));
  await waitFor(async () =>
    expect((await ada.api("GET", `/api/documents/${id}/comments`)).items).toMatchObject([
      { body: "Looks good" },
    ]),
  );
});
