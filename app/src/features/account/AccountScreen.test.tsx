import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen("Account: the account is deleted only after typing DELETE", async () => {
  const ada = await newPerson();
  await ada.open("/account");
  expect(await screen.findByText("This device")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Delete account"));
  const confirm = () => fireEvent.press(screen.getAllByText("Delete account").at(-1));
  await confirm();
  expect(await screen.findByText("Type DELETE in capitals.")).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DELETE");
  await confirm();
  expect(await screen.findByText("E-mail me a link")).toBeOnTheScreen();
  await expect(ada.api("GET", "/api/me")).rejects.toThrow("unauthenticated");
});

testScreen("Inbox: an empty Inbox sends a sample, which opens with its note apart", async () => {
  await (await newPerson()).open("/inbox");
  await fireEvent.press(await screen.findByText("Send a sample mail"));
  await fireEvent.press(await screen.findByText("Your electricity tariff changes on 1 March"));
  expect(await screen.findByText("Is this still a good deal?")).toBeOnTheScreen();
});
