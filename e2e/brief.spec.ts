import { expect, test } from "./fixtures.ts";

test("unsaved edits outlive a reload and merge with another device's, and the preview is what an agent gets", async ({
  page,
  owner,
}) => {
  const brief = await owner.put("/api/brief", {
    version: 0,
    name: "Mine",
    rules: ["Be brief"],
    behaviour: "",
  });
  await page.goto("/instructions");
  const behaviour = page.getByRole("textbox", { name: "Behaviour" });
  await behaviour.fill("Lead with the answer.");
  await owner.put("/api/brief", { ...brief, rules: ["Be brief", "Cite sources"] });
  await expect(page.getByText("Changed meanwhile")).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain("Lead with the answer.");
  await page.reload();
  await expect(behaviour).toHaveValue("Lead with the answer.");
  await page.getByRole("button", { name: "Merge" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("Version 3")).toBeVisible();

  await page.getByRole("tab", { name: "What your AI reads" }).click();
  const { brief: received } = await (await owner.connectAgent()).call("start_run");
  expect(received).toMatch(/Cite sources.*Lead with the answer/s);
  await expect.poll(() => page.getByTestId("brief-preview").textContent()).toBe(received);

  await page.getByRole("button", { name: /^Version 1/ }).click();
  await page.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByRole("button", { name: /^Version 4.*Current/ })).toBeVisible();
  expect(await owner.get("/api/brief")).toEqual({ ...brief, version: 4 });
});

test("a field grows with a long text and shrinks again when most of it is cut", async ({
  page,
  owner: _,
}) => {
  await page.goto("/instructions");
  const behaviour = page.getByRole("textbox", { name: "Behaviour" });
  const height = async () => (await behaviour.boundingBox()).height;
  await behaviour.fill("Short.");
  const short = await height();
  await behaviour.fill("A line.\n".repeat(10));
  expect(await behaviour.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
  await behaviour.fill("A line.\n".repeat(40));
  expect(await height()).toBeGreaterThan(short + 150);
  await behaviour.fill("Short.");
  await expect.poll(height).toBe(short);
});

test("the sidebar counts suggestions while the keyboard clears them", async ({ page, owner }) => {
  const agent = await owner.connectAgent();
  for (const add_rule of ["Shout", "Cite sources"])
    await agent.call("suggest_brief_change", { reason: "Asked for.", add_rule });
  await page.getByRole("link", { name: "Instructions 2" }).click();
  await expect(page.getByRole("article")).toHaveCount(2);
  await page.keyboard.press("1");
  await expect(page.getByRole("article")).toHaveCount(1);
  await page.keyboard.press("2");
  await expect(page.getByRole("link", { name: "Instructions", exact: true })).toBeVisible();
  expect((await owner.get("/api/brief")).rules).toEqual(["Cite sources"]);
});

test("a comment that a task's run left unanswered is reopened from the Dashboard", async ({
  page,
  owner,
}) => {
  const id = await owner.writePage("Plan", "Text");
  await owner.post(`/api/documents/${id}/comments`, { body: "Add sources" });
  const task = await owner.post("/api/tasks", {
    title: "Tidy",
    prompt: "Tidy up.",
    schedule: { type: "daily", time: "07:00" },
    doneBy: "agent",
  });
  await owner.post(`/api/tasks/${task.id}/run`);
  const agent = await owner.connectAgent();
  const { run_id } = await agent.call("start_run", { task_id: task.id });
  await agent.call("finish_run", { run_id, summary: "Done." });
  await page.getByRole("button", { name: "Reopen" }).click();
  await expect(page.getByText("Comments that were not acted on")).toBeHidden();
  await page.getByRole("button", { name: "Open comments 1" }).click();
  await page.getByRole("button", { name: "Add sources Plan" }).click();
  await expect(page).toHaveURL(new RegExp(`/documents/${id}`));
});
