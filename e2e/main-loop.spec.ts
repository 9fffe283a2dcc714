import { connectAgent } from "../testing/clients.ts";
import { expect, test } from "./fixtures.ts";

test("an agent writes, the owner comments, and the next run acts", async ({ page, server, owner: _ }) => {
  const press = (name) => page.getByRole("button", { name, exact: true }).click();
  const open = (name) => page.getByRole("navigation").getByRole("link", { name }).click();

  await page.getByRole("button", { name: "Write your brief" }).click();
  await press("Add a rule");
  await page.getByRole("textbox", { name: "Rule 1" }).fill("Write in plain English");
  await press("Save");
  await expect(page.getByText("Version 1")).toBeVisible();
  await page.getByRole("tab", { name: "What your AI reads" }).click();
  const preview = await page.getByTestId("brief-preview").textContent();

  await open("Connections");
  await press("New token");
  await page.getByRole("textbox", { name: "Label" }).fill("Claude");
  await press("Make token");
  const agent = await connectAgent(server, await page.getByTestId("Token").textContent());
  await page.keyboard.press("Escape");

  const first = await agent.call("start_run");
  expect(first.brief).toContain("Write in plain English");
  expect(first.brief).toBe(preview);
  const { id } = await agent.call("create_document", {
    title: "Heat pumps",
    text: "Sales **rose** by a third.",
  });
  await agent.call("finish_run", { run_id: first.run_id, summary: "Wrote a report." });

  await open("Wiki");
  await page.getByRole("button", { name: /^Heat pumps/ }).click();
  await expect(page.getByText("Sales rose by a third.")).toBeVisible();
  await page.getByRole("textbox", { name: "New comment" }).fill("add sources");
  await press("Comment");
  const comment = page.getByRole("article").filter({ hasText: "add sources" });
  await expect(comment.getByText("Open", { exact: true })).toBeVisible();

  const second = await agent.call("start_run");
  expect(second.comments).toMatchObject([{ document_id: id, body: "add sources" }]);
  await agent.call("edit_document", { id, find: "third.", replace: "third, says the trade body." });
  await agent.call("propose_memory", { text: "Reports need sources.", kind: "learning" });
  const answers = [{ comment_id: second.comments[0].id, outcome: "done", reply: "Named the source." }];
  await agent.call("finish_run", { run_id: second.run_id, summary: "Added sources.", answers });

  await expect(page.getByText("says the trade body")).toBeVisible();
  await expect(comment.getByText("Handled")).toBeVisible();
  await comment.getByRole("link", { name: /^AI · Claude/ }).click();
  await expect(page).toHaveURL(`/runs/${second.run_id}`);

  await open("Dashboard");
  await press(/^Pending memories 1/);
  await press("Keep");
  await expect(page.getByText("Memory kept")).toBeVisible();
  expect((await agent.call("start_run")).memories).toMatchObject([{ text: "Reports need sources." }]);
});
