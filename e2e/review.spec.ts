import { expect, test } from "./fixtures.ts";

test("acceptance check 6: a proposed memory is pending, counted, and kept", async ({ page, owner }) => {
  await (await owner.connectAgent()).call("propose_memory", { text: "Ada likes tea.", kind: "fact" });
  await page.getByRole("button", { name: "Pending memories 1" }).click();
  await expect(page.getByRole("article")).toContainText("Ada likes tea.");
  await page.getByRole("button", { name: "Keep", exact: true }).click();
  await expect(page.getByRole("article")).toHaveCount(0);
  await page.getByRole("tab", { name: "Kept" }).click();
  await expect(page.getByRole("article")).toContainText("Ada likes tea.");
});

test("the queue is cleared from the keyboard, with Undo", async ({ page, owner }) => {
  const agent = await owner.connectAgent();
  for (const text of ["Apples", "Boats"]) await agent.call("propose_memory", { text, kind: "fact" });
  await page.goto("/memory");
  const cards = page.getByRole("article");
  await expect(cards.filter({ hasText: "Boats" })).toBeFocused();
  await page.keyboard.press("1");
  await expect(cards.filter({ hasText: "Apples" })).toBeFocused();
  await page.keyboard.press("2");
  await expect(page.getByText("Memory discarded")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(cards.filter({ hasText: "Apples" })).toBeVisible();
  expect((await owner.get("/api/memories?state=kept")).items).toMatchObject([{ text: "Boats" }]);
});

test("the keys stay with their card when a proposal arrives, and quick ones each take a card", async ({
  page,
  owner,
}) => {
  const agent = await owner.connectAgent();
  const propose = (text) => agent.call("propose_memory", { text, kind: "fact" });
  const inState = async (state) =>
    (await owner.get(`/api/memories?state=${state}`)).items.map(({ text }) => text);
  for (const text of ["Apples", "Boats"]) await propose(text);
  await page.goto("/memory");
  await expect(page.getByRole("article").filter({ hasText: "Boats" })).toBeFocused();
  await propose("Unread");
  await expect(page.getByText("Unread")).toBeVisible();
  await page.keyboard.type("12");
  await expect
    .poll(() => Promise.all(["kept", "discarded", "pending"].map(inState)))
    .toEqual([["Boats"], ["Apples"], ["Unread"]]);
});

test("acceptance check 7: an accepted suggestion is the next version, with its source", async ({
  page,
  owner,
}) => {
  await owner.put("/api/brief", { version: 0, name: "Mine", rules: [], behaviour: "" });
  await (await owner.connectAgent()).call("suggest_brief_change", {
    reason: "You asked twice.",
    add_rule: "Cite sources",
  });
  await page.getByRole("button", { name: "Brief suggestions 1" }).click();
  await page.getByRole("button", { name: "Accept" }).click();
  await expect(page.getByRole("textbox", { name: "Rule 1" })).toHaveValue("Cite sources");
  await page.getByRole("tab", { name: "What your AI reads" }).click();
  await expect(page.getByRole("button", { name: /Version 2 From a suggestion/ })).toBeVisible();
});

test("acceptance check 8: a rule of 500 emoji saves, and one of 501 is blocked", async ({ page, owner }) => {
  await page.goto("/instructions");
  await page.getByRole("button", { name: "Add a rule" }).click();
  const rule = page.getByRole("textbox", { name: "Rule 1" });
  const save = page.getByRole("button", { name: "Save", exact: true });
  await rule.fill("😀".repeat(500));
  await save.click();
  await expect(page.getByText("Version 1")).toBeVisible();
  await rule.fill("😀".repeat(501));
  await expect(page.getByText("501 / 500")).toBeVisible();
  await expect(save).toBeDisabled();
  expect((await owner.get("/api/brief")).rules).toEqual(["😀".repeat(500)]);
});

test("Cmd/Ctrl+K finds a page by a question", async ({ page, owner }) => {
  const id = await owner.writePage("Insurance", "The policy renews in March.");
  await page.keyboard.press("ControlOrMeta+k");
  await page.getByRole("textbox", { name: "Search" }).fill("when does the policy renew?");
  await expect(page.getByText("The policy renews in March.")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(`/documents/${id}`);

  const other = await owner.writePage("Boats", "The ferry leaves at noon.");
  await page.keyboard.press("ControlOrMeta+k");
  await page.getByRole("textbox", { name: "Search" }).fill("ferry");
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(`/documents/${other}`);
});
