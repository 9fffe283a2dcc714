import { commentedTask } from "../testing/tasks.ts";
import { expect, test } from "./fixtures.ts";

test("acceptance check 5: running the task handles its folder's comment and links it to the run", async ({
  page,
  owner,
}) => {
  const { task, readComment } = await commentedTask(owner);
  await page.goto("/tasks");
  await page.getByRole("button", { name: "Run Digest now" }).click();
  await page.getByRole("tab", { name: "All runs" }).click();
  await expect(page.getByText("Succeeded")).toBeVisible();
  await page.getByRole("button", { name: /No model was used/ }).click();

  const { lastRun } = await owner.get(`/api/tasks/${task.id}`);
  await expect(page).toHaveURL(`/runs/${lastRun.id}`);
  await expect(page.getByRole("button", { name: /add sources No model was used/ })).toBeVisible();
  expect(await readComment()).toMatchObject({ state: "handled", handledByRunId: lastRun.id });
});

test("a task is scheduled, changed and deleted, and typed text is not lost without a question", async ({
  page,
  owner,
}) => {
  await page.goto("/tasks");
  await page.getByRole("button", { name: "New task" }).click();
  await page.getByLabel("Title").fill("Weekly review");
  await page.getByLabel("Prompt").fill("What is still open?");
  await page.getByRole("radio", { name: "Weekly" }).click();
  await page.getByRole("radio", { name: "Fri" }).click();
  await expect(page.getByText(/^Fri\b.*\d/)).toHaveCount(3);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Create task" }).click();
  await page.getByRole("button", { name: "Run now" }).waitFor();

  await page.getByLabel("Time", { exact: true }).fill("16:00");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Fridays at 16:00").filter({ visible: true })).toBeVisible();
  await page.getByRole("button", { name: "Delete task" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("Schedule a task")).toBeVisible();
  expect((await owner.get("/api/tasks")).items).toEqual([]);
});
