import { fireEvent, screen } from "@testing-library/react-native";
import { lastMailTo, newEmail, openSignedOut } from "../../../test/app.tsx";

test("a mailed code leads to the Dashboard, and a bad address is named first", async () => {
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
