import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen(
  "Editor: a long page opens in part at the asked line, and an edit changes nothing else",
  async () => {
    const person = await newPerson();
    const body = Array.from({ length: 20_000 }, (_, index) => `Line ${index + 1}.`).join("\r\n");
    const id = await person.writePage("Long", body);
    await person.open(`/documents/${id}/edit?line=9000`);
    const field = await screen.findByLabelText("Body");
    expect(field.props.value.length).toBeLessThan(20_000);
    await fireEvent.changeText(field, field.props.value.replace("Line 9000.", "New\nlines."));
    await fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await screen.findByText("Saved");
    const saved = await person.api("GET", `/api/documents/${id}`);
    expect(saved.body === body.replace("Line 9000.", "New\r\nlines.")).toBe(true);
  },
);
