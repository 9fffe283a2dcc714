import { fireEvent, screen } from "@testing-library/react-native";
import { newPerson, testScreen } from "../../../test/app.tsx";

testScreen(
  "Document: a page is read and zoomed, and a long press quotes a passage in a comment",
  async () => {
    const ada = await newPerson();
    const { id } = await (await ada.connectAgent())("create_document", {
      title: "Report",
      text: "Sales rose.\n\n- [x] Checked",
    });
    await ada.open(`/documents/${id}`);
    await fireEvent(await screen.findByText("Sales rose."), "longPress");
    await fireEvent.changeText(await screen.findByLabelText("New comment"), "add sources");
    await fireEvent.press(screen.getByText("Comment"));
    await screen.findByText("Open");
    expect((await ada.api("GET", `/api/documents/${id}/comments`)).items).toMatchObject([
      { body: "add sources", quote: "Sales rose." },
    ]);
    await fireEvent.press(screen.getByLabelText("Edit comment"));
    await fireEvent.changeText(screen.getByLabelText("Your comment"), "add two sources");
    await fireEvent.press(screen.getByLabelText("Close"));
    await fireEvent.press(screen.getByLabelText("Comments, 1"));
    expect(await screen.findByLabelText("Your comment")).toHaveDisplayValue("add two sources");
    await fireEvent.press(screen.getByLabelText("Zoom in", { includeHiddenElements: true }));
    expect(screen.getByText("125%", { includeHiddenElements: true })).toBeOnTheScreen();
  },
);
