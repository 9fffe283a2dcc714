import { expect, test } from "./fixtures.ts";

/** Presses Tab until `control` has the focus, and checks that the focus shows there. */
async function tabTo(page, control, key = "Tab") {
  await control.waitFor();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 60 && !(await hasFocus()); presses++) await page.keyboard.press(key);
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS("outline-style", "solid");
  await expect(control).toHaveCSS("outline-width", "2px");
}

async function press(page, control, key = "Enter") {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

const button = (within, name) => within.getByRole("button", { name, exact: true });

test("a page is written, saved and commented on with the keyboard alone", async ({ page, owner }) => {
  await press(page, page.getByRole("link", { name: "Wiki", exact: true }));
  await expect(page.getByRole("heading", { level: 1, name: "Wiki" })).toBeFocused();
  await expect(page).toHaveTitle("Wiki · Workspace Wiki");

  await press(page, button(page, "New page"));
  await expect(page.getByRole("textbox", { name: "Title" })).toBeFocused();
  await page.keyboard.type("Trip");
  await page.locator(".cm-content").waitFor();
  await page.keyboard.press("Enter");
  await page.keyboard.type("Pack light.");
  await page.keyboard.press("ControlOrMeta+s");
  await expect(page.getByRole("status").filter({ hasText: /^Saved$/ })).toBeVisible();
  await expect(page).toHaveTitle("Trip · Workspace Wiki");

  await tabTo(page, button(page, "Back"), "Shift+Tab");
  await page.keyboard.press("Enter");
  await expect(button(page, "New page")).toBeFocused();
  await press(page, page.getByRole("button", { name: /^Trip/ }));
  await page.getByRole("heading", { level: 1, name: "Trip" }).waitFor();
  await page.keyboard.press("c");
  await expect(page.getByRole("textbox", { name: "New comment" })).toBeFocused();
  await page.keyboard.type("Add a list");
  await page.keyboard.press("ControlOrMeta+Enter");
  await expect(page.getByRole("article")).toContainText("Add a list");
  expect((await owner.get("/api/documents")).items).toMatchObject([{ title: "Trip" }]);
});

test("a sheet holds the focus and gives it back, also after a menu", async ({ page, owner }) => {
  await owner.post("/api/folders", { name: "Clients" });
  await page.goto("/wiki");
  const sheet = page.getByRole("dialog");
  await press(page, button(page, "New folder"));
  await expect(sheet.getByRole("textbox")).toBeFocused();
  for (const key of ["Tab", "Shift+Tab"]) {
    const visited = new Set();
    for (let presses = 0; presses < 6; presses++) {
      await page.keyboard.press(key);
      visited.add(await sheet.locator(":focus").evaluate((it) => it.ariaLabel ?? it.textContent));
    }
    expect([...visited].sort()).toEqual(["Close", "Create", "Folder name"]);
  }
  await page.keyboard.press("Escape");
  await expect(button(page, "New folder")).toBeFocused();

  await press(page, button(page, "Options for Clients"));
  await expect(button(sheet, "New page inside")).toBeFocused();
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect(sheet.getByRole("textbox")).toHaveValue("Clients");
  await page.keyboard.press("Escape");
  await expect(button(page, "Options for Clients")).toBeFocused();
});

test("tabs and choices follow the arrow keys, and switches the space bar", async ({ page, owner: _ }) => {
  await page.goto("/wiki");
  await tabTo(page, page.getByRole("tab", { name: "Folders" }));
  await page.keyboard.press("ArrowRight");
  await page.keyboard.press("Space");
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Recent");
  await tabTo(page, page.getByRole("radio", { name: "All" }));
  await page.keyboard.press("ArrowRight");
  await expect(page.getByRole("radio", { checked: true })).toHaveText("Mine");
  await expect(page.getByRole("radio", { checked: true })).toBeFocused();

  await page.keyboard.press("?");
  const singleKeys = page.getByRole("switch", { name: "Single-key shortcuts" });
  await press(page, singleKeys, "Space");
  await expect(singleKeys).not.toBeChecked();
});

test("Tab walks a long list in the order that it shows", async ({ page, owner }) => {
  const names = Array.from({ length: 45 }, (_, index) => `Folder ${index + 10}`);
  for (const name of names) await owner.post("/api/folders", { name });
  await page.goto("/wiki");
  await tabTo(page, button(page, names[0]));
  for (const name of names) {
    await expect(button(page, name)).toBeFocused();
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
  }
});

test("deciding on an approval moves the focus to the next", async ({ page, owner }) => {
  const agent = await owner.connectAgent();
  for (const action of ["post.first", "post.second"])
    await agent.call("request_action", { action, payload: {} });
  await page.goto("/approvals");
  const approve = button(page, "Approve").first();
  await expect(approve).toBeEnabled();
  await press(page, approve);
  await expect(page.getByRole("article")).toHaveCount(1);
  await expect(page.getByRole("article")).toBeFocused();
});

test("a mail opens beside its list, and Escape leads back to its row", async ({ page, owner }) => {
  await owner.post("/api/inbox/sample");
  await page.goto("/inbox");
  const row = page.getByRole("button", { name: /tariff/ });
  await press(page, row);
  await expect(page.getByRole("main").getByRole("dialog")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(row).toBeFocused();
});
