import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "../ui/Text.tsx";
import { Recovery } from "./Recovery.tsx";

let broken = true;
function Screen() {
  if (broken) throw new Error("Broken");
  return <Text>Mended</Text>;
}

test("a screen that throws can be tried again", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await render(
    <Recovery>
      <Screen />
    </Recovery>,
  );
  broken = false;
  await fireEvent.press(screen.getByText("Try again"));
  expect(screen.getByText("Mended")).toBeOnTheScreen();
  logged.mockRestore();
});
