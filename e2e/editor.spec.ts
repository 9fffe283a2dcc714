import { expect, test } from "./fixtures.ts";

const bodyOn = (page) => page.getByRole("textbox", { name: "Body" });
const statusOn = (page) => page.getByTestId("save-status");

async function edit(page, owner, body, folderId = null) {
  const id = await owner.writePage("Plan", body, folderId);
  await page.goto(`/documents/${id}/edit`);
  await bodyOn(page).press("Control+End");
  return { id, stored: async () => (await owner.get(`/api/documents/${id}`)).body };
}

test("acceptance check 3: the folder picker follows a rename made elsewhere", async ({ page, owner }) => {
  const folder = await owner.post("/api/folders", { name: "Drafts" });
  await edit(page, owner, "Text", folder.id);
  await expect(page.getByRole("button", { name: "Folder: Drafts" })).toBeVisible();
  await owner.patch(`/api/folders/${folder.id}`, { name: "Q3" });
  await expect(page.getByRole("button", { name: "Folder: Q3" })).toBeVisible({ timeout: 5000 });
});

test("acceptance check 4: text typed offline outlives a reload and is saved later", async ({
  page,
  owner,
  context,
}) => {
  const { stored } = await edit(page, owner, "One\r\nTwo");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.keyboard.type("\nThree");
  await expect(statusOn(page)).toHaveText("Offline – will retry");
  page.on("dialog", (dialog) => dialog.accept());
  await page.waitForEvent("requestfailed", (request) => request.url().endsWith("/save"));
  await page.reload();
  await expect(bodyOn(page)).toContainText("Three");
  await context.setOffline(false);
  await expect(statusOn(page)).toHaveText("Saved");
  expect(await stored()).toBe("One\r\nTwo\r\nThree");
});

test("acceptance check 9: a 600 KB paste is refused and nothing is saved", async ({
  page,
  owner,
  context,
}) => {
  const { stored } = await edit(page, owner, "Kept");
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText("long line\n".repeat(61_440)));
  await page.keyboard.press("Control+v");
  await expect(page.getByText("This document is too large – split it or paste plain text.")).toBeVisible();
  await page.keyboard.press("Control+s");
  await expect(statusOn(page)).toHaveText("Too large");
  expect(await stored()).toBe("Kept");
});

test("a change made elsewhere never replaces a draft, and Merge keeps both", async ({ page, owner }) => {
  const { id, stored } = await edit(page, owner, "One\nTwo");
  await page.getByRole("switch", { name: "Auto-save" }).click();
  await bodyOn(page).press("Control+End");
  await page.keyboard.type(" mine");
  await owner.post(`/api/documents/${id}/save`, { version: 1, body: "One theirs\nTwo" });
  await page.keyboard.press("Control+s");
  await page.getByRole("button", { name: "Merge" }).click();
  await expect(statusOn(page)).toHaveText("Saved");
  expect(await stored()).toBe("One theirs\nTwo mine");
});

test("a captive portal signs nobody out", async ({ page, owner, context }) => {
  const { stored } = await edit(page, owner, "Text");
  const portals = [
    { status: 200 },
    { status: 302, headers: { location: "/" } },
    { status: 401 },
    { status: 511 },
  ];
  for (const portal of portals) {
    await context.route("**/api/**", (route) =>
      route.fulfill({ ...portal, contentType: "text/html", body: "<p>Wi-Fi</p>" }),
    );
    await page.reload();
    await expect(page.getByText("Offline", { exact: true })).toBeVisible();
    await expect(bodyOn(page)).toHaveText("Text");
  }
  await bodyOn(page).fill("Later");
  await context.unrouteAll();
  await expect.poll(stored).toBe("Later");
});

for (const [choice, kept] of [
  ["Keep mine", "Mine"],
  ["Keep theirs", "Theirs"],
]) {
  test(`${choice} settles a conflict, and the other side stays in history`, async ({ page, owner }) => {
    const { id, stored } = await edit(page, owner, "Start");
    await page.getByRole("switch", { name: "Auto-save" }).click();
    await bodyOn(page).fill("Mine");
    await owner.post(`/api/documents/${id}/save`, { version: 1, body: "Theirs" });
    await page.keyboard.press("Control+s");
    await page.getByRole("button", { name: choice }).click();
    await expect(statusOn(page)).toHaveText("Saved");
    expect(await stored()).toBe(kept);
    await page.goto(`/documents/${id}/history`);
    await expect(page.getByText(kept === "Mine" ? "Theirs" : "Draft set aside").first()).toBeVisible();
  });
}

test("two tabs both save what was typed offline, and catch up afterwards", async ({
  page,
  owner,
  context,
}) => {
  const second = await context.newPage();
  const pages = [await edit(page, owner, "A"), await edit(second, owner, "B")];
  await context.setOffline(true);
  for (const tab of [page, second]) {
    await bodyOn(tab).fill("Typed offline");
    await expect(statusOn(tab)).toHaveText("Offline – will retry");
  }
  const folder = await owner.post("/api/folders", { name: "Made meanwhile" });
  await context.setOffline(false);
  for (const { stored } of pages) await expect.poll(stored).toBe("Typed offline");
  await expect(statusOn(second)).toHaveText("Saved");
  await second.getByRole("button", { name: /^Folder:/ }).click();
  await expect(second.getByText(folder.name)).toBeVisible();
});

test("text typed into a page that was trashed meanwhile is not lost", async ({ page, owner }) => {
  const { id, stored } = await edit(page, owner, "Start");
  await owner.delete(`/api/documents/${id}`);
  await bodyOn(page).fill("Still mine");
  await page.getByRole("button", { name: "Restore and save" }).click();
  await expect(statusOn(page)).toHaveText("Saved");
  expect(await stored()).toBe("Still mine");
});

test("a folder is made from the picker, and takes the page", async ({ page, owner }) => {
  const { id } = await edit(page, owner, "Text");
  await page.getByRole("button", { name: /^Folder:/ }).click();
  await page.getByRole("button", { name: "New folder" }).click();
  await page.getByLabel("Folder name").fill("Garden");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: "Folder: Garden" })).toBeVisible();
  const [folder] = (await owner.get("/api/folders")).items;
  await expect.poll(() => owner.get(`/api/documents/${id}`)).toMatchObject({ folderId: folder.id });
});

test("a new page is saved without the `randomUUID` that plain http lacks", async ({ page, owner }) => {
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto("/wiki");
  await page.getByRole("button", { name: "New page" }).click();
  await page.getByLabel("Title").fill("At home");
  await expect.poll(() => owner.get("/api/documents")).toMatchObject({ items: [{ title: "At home" }] });
});

test("a conflict found after leaving the editor is one press away", async ({ page, owner, context }) => {
  const { id, stored } = await edit(page, owner, "One\nTwo");
  await context.setOffline(true);
  await page.keyboard.type(" mine");
  await page.getByRole("button", { name: "Back" }).click();
  await owner.post(`/api/documents/${id}/save`, { version: 1, body: "One theirs\nTwo" });
  await context.setOffline(false);
  await page.getByRole("button", { name: /changed elsewhere/ }).click();
  await page.getByRole("button", { name: "Merge" }).click();
  await expect.poll(stored).toBe("One theirs\nTwo mine");
});
