import { expect, PHONE, test } from "./fixtures.ts";

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

async function scrollTo(page, locator) {
  await page.mouse.move(700, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test("an agent's edit above does not move the paragraph being read", async ({ page, owner }) => {
  const paragraphs = Array.from({ length: 80 }, (_, index) => `Paragraph ${index}.`);
  const id = await owner.writePage("Report", paragraphs.join("\n\n"));
  const agent = await owner.connectAgent();
  await page.goto(`/documents/${id}`);
  const read = page.getByText("Paragraph 40.");
  await scrollTo(page, read);
  const before = await topOf(read);
  const replace = "One.\n\nTwo.\n\nThree.\n\nParagraph 1.";
  await agent.call("edit_document", { id, find: "Paragraph 1.", replace });
  await page.getByText("AI edited this since").waitFor({ state: "attached" });
  await expect.poll(() => topOf(read)).toBe(before);
});

test("a new row above does not move the row being read", async ({ page, owner }) => {
  for (let index = 10; index < 50; index++) await owner.post("/api/folders", { name: `Folder ${index}` });
  await page.goto("/wiki");
  const read = page.getByText("Folder 40");
  await scrollTo(page, read);
  const before = await topOf(read);
  for (const name of ["A first", "Folder 40 b"]) await owner.post("/api/folders", { name });
  await page.getByText("Folder 40 b").waitFor({ state: "attached" });
  await expect.poll(() => topOf(read.first())).toBe(before);
});

test("beside a page, a tree leads to its neighbours", async ({ page, owner }) => {
  const folder = await owner.post("/api/folders", { name: "Clients" });
  const acme = await owner.writePage("Acme", "", folder.id);
  await owner.writePage("Borg", "Resistance", folder.id);
  await page.goto(`/documents/${acme}`);
  const sidebar = page.getByRole("navigation", { name: "Main" });
  await sidebar.getByRole("link", { name: "Borg" }).click();
  await expect(page.getByText("Resistance")).toBeVisible();
  await sidebar.getByRole("button", { name: "Clients" }).click();
  await expect(sidebar.getByRole("link", { name: "Borg" })).toBeHidden();
  await page.goBack();
  await expect(page).toHaveURL(`/documents/${acme}`);
});

test("the browser's Back and Forward retrace the sidebar", async ({ page, owner: _ }) => {
  await page.getByRole("link", { name: "Wiki", exact: true }).click();
  await page.getByRole("link", { name: "Tasks", exact: true }).click();
  await expect(page).toHaveURL("/tasks");
  await page.goBack();
  const heading = page.getByRole("heading", { level: 1 });
  await expect(heading).toHaveText("Wiki");
  await page.goBack();
  await expect(heading).toHaveText("Dashboard");
  await page.goForward();
  await expect(heading).toHaveText("Wiki");
});

test.describe("on a phone", () => {
  test.use(PHONE);

  test("a link to a comment scrolls to it, however far down", async ({ page, owner }) => {
    const id = await owner.writePage("Report");
    const comments = [];
    for (let index = 0; index < 60; index++)
      comments.push(await owner.post(`/api/documents/${id}/comments`, { body: `Remark ${index}.` }));
    await page.goto(`/documents/${id}?commentId=${comments[4].id}`);
    await expect(page.getByText("Remark 4.")).toBeInViewport();
  });

  for (const [reducedMotion, moved] of [
    ["no-preference", ["opacity", "translate"]],
    ["reduce", ["opacity"]],
  ]) {
    test(`with ${reducedMotion} for motion, sheets and cards change their ${moved.join(" and ")}`, async ({
      page,
      owner,
    }) => {
      await (await owner.connectAgent()).call("propose_memory", { text: "Likes tea.", kind: "fact" });
      await page.emulateMedia({ reducedMotion });
      await page.goto("/memory");
      await page.evaluate(() => {
        const { animate } = Element.prototype;
        window.played = [];
        Element.prototype.animate = function (frames, timing) {
          window.played.push(...Object.keys(frames).map((key) => `${key} ${timing.duration}`));
          return animate.call(this, frames, timing);
        };
      });
      const played = () => page.evaluate(() => [...new Set(window.played.splice(0))].sort());
      await page.getByRole("button", { name: "Keep", exact: true }).click();
      await expect(page.getByRole("article")).toHaveCount(0);
      expect(await played()).toEqual(moved.map((key) => `${key} 180`));
      await page.getByRole("button", { name: "Add a memory" }).click();
      await page.getByRole("dialog").waitFor();
      expect(await played()).toEqual(moved.map((key) => `${key} 240`));
    });
  }
});
