import { expect, test } from "./fixtures.ts";

test("acceptance check 2: an empty folder is still listed after reopening the app", async ({
  page,
  owner: _,
}) => {
  await page.goto("/wiki");
  await page.getByRole("button", { name: "New folder" }).click();
  await page.getByLabel("Folder name").fill("Q3 research");
  await page.keyboard.press("Enter");
  const folder = page.getByRole("button", { name: "Q3 research", exact: true });
  await expect(folder).toBeVisible();
  await page.reload();
  await folder.click();
  await expect(page.getByText("This folder is empty.")).toBeVisible();
});

test("deleting a folder asks where its pages go, and names who gains access", async ({ page, owner }) => {
  const [from, to] = [
    await owner.post("/api/folders", { name: "Private" }),
    await owner.post("/api/folders", { name: "Clients" }),
  ];
  const id = await owner.writePage("Diary", "", from.id);
  await owner.post("/api/connections", { label: "Mail agent", folderIds: [to.id] });
  await page.goto("/wiki");
  await page.getByRole("button", { name: "Private", exact: true }).click({ delay: 900 });
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await page.getByRole("button", { name: "Move them to: Top level" }).click();
  await page.getByRole("radio", { name: "Clients" }).click();
  await expect(page.getByText("Mail agent will gain access")).toBeVisible();
  await page.getByRole("button", { name: "Delete folder" }).click();
  await expect.poll(async () => (await owner.get(`/api/documents/${id}`)).folderId).toBe(to.id);
});
