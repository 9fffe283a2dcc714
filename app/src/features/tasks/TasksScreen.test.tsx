import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson } from "../../../test/app.tsx";

test("a task is scheduled from the empty list, and Run now gives it a run", async () => {
  const ada = await newPerson();
  await ada.open("/tasks");
  await fireEvent.press(await screen.findByText("Schedule a task"));
  await fireEvent.changeText(await screen.findByLabelText("Title"), "Digest");
  await fireEvent.changeText(screen.getByLabelText("Prompt"), "Sum up the news.");
  await fireEvent.changeText(screen.getByLabelText("Time"), "soon");
  await fireEvent.press(screen.getByText("Create task"));
  expect(await screen.findByText("Enter a time such as 07:30.")).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText("Time"), "9.15");
  await fireEvent.press(screen.getByText("Create task"));
  await fireEvent.press(await screen.findByText("Run now"));
  expect(await screen.findByText("Succeeded")).toBeOnTheScreen();
  expect((await ada.api("GET", "/api/tasks")).items).toMatchObject([
    { schedule: { type: "daily", time: "09:15" } },
  ]);
});

test("the Model screen names who would receive a run's content", async () => {
  await (await newPerson()).open("/model");
  await fireEvent.press(await screen.findByText("Mistral"));
  expect(screen.getByText(/^Mistral will receive/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Model name")).toHaveDisplayValue("mistral-large-latest");
});
