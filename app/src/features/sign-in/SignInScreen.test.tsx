import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { lastMailTo, newEmail, newPerson, openSignedOut, testScreen } from "../../../test/app.tsx";

testScreen("SignIn: a mailed code leads to the Dashboard, and a bad address is named first", async () => {
  const email = newEmail();
  await openSignedOut();
  await fireEvent.press(await screen.findByText("E-mail me a link"));
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText("E-mail address"), email);
  await fireEvent.press(screen.getByText("E-mail me a link"));
  const field = await screen.findByLabelText("Eight-digit code");
  await fireEvent.changeText(field, /app: (\d{8})/.exec(await lastMailTo(email))[1]);
  await fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText("Connect your first agent")).toBeOnTheScreen();
});

testScreen("Mailbox: it shows what the server would have sent, but only with its key", async () => {
  const ada = await newPerson();
  await ada.open("/mailbox");
  await screen.findByText("Try again");
  const url = `workspacewiki://mailbox#key=${process.env.WIKI_MAILBOX_KEY}`;
  await act(() => DeviceEventEmitter.emit("url", { url }));
  expect(await screen.findByText(new RegExp(`^To ${ada.email}`))).toBeOnTheScreen();
});
