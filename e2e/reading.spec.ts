import { readFileSync } from "node:fs";
import { join } from "node:path";
import { hasOutsideData, markdownPages, outsideData } from "../testing/outside-data.ts";
import { expect, PHONE, pinchOut, test } from "./fixtures.ts";

test.describe("on a phone", () => {
  test.use(PHONE);

  test("acceptance check 11: a pinch stops at 400%, and the toolbar keeps its size", async ({
    page,
    owner,
  }) => {
    await page.goto(`/documents/${await owner.writePage("Plan", "Some words to read.")}`);
    const words = page.getByText("Some words to read.");
    await expect(words).toHaveCSS("font-size", "18px");
    const toolbar = await page.getByRole("toolbar").boundingBox();
    await pinchOut(await page.context().newCDPSession(page));

    await expect(page.getByText("400%")).toBeVisible();
    await expect(words).toHaveCSS("font-size", "72px");
    expect(await page.getByRole("toolbar").boundingBox()).toEqual(toolbar);
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  });

  test("an open comment is counted, leads to a task for its folder, and says what Run now did", async ({
    page,
    owner,
  }) => {
    const folder = await owner.post("/api/folders", { name: "Garden" });
    const id = await owner.writePage("Beds", "Four", folder.id);
    await owner.post(`/api/documents/${id}/comments`, { body: "Count again" });
    await owner.connectAgent();
    await page.goto(`/documents/${id}`);
    await page.getByRole("button", { name: "Comments, 1" }).click();
    await page.getByRole("button", { name: "Schedule a task" }).click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await page.getByLabel("Title").fill("Recount");
    await page.getByLabel("Prompt").fill("Act on my comments.");
    await page.getByRole("radio", { name: "A connected agent" }).click();
    await page.getByRole("button", { name: "Create task" }).click();
    await expect.poll(() => owner.get("/api/tasks")).toMatchObject({ items: [{ folderId: folder.id }] });

    await page.goto(`/documents/${id}`);
    await page.getByRole("button", { name: "Comments, 1" }).click();
    await page.getByRole("button", { name: "Run now" }).click();
    await expect(page.getByRole("article")).toContainText("“Recount” waits for a connected agent.");
  });
});

test("a double click opens the editor at that very line", async ({ page, owner }) => {
  const id = await owner.writePage(
    "Plan",
    "one\ntwo\n\n- a\n  - nested\n\n| h |\n|---|\n| cell |\n\n```\nx\ncoded\n```",
  );
  for (const [text, line] of Object.entries({ two: 2, nested: 5, cell: 9, coded: 13 })) {
    await page.goto(`/documents/${id}`);
    await page.getByText(text, { exact: true }).dblclick();
    await expect(page).toHaveURL(`/documents/${id}/edit?line=${line}`);
  }
});

test("links lead on and back, a selection is quoted, and an AI edit is offered for review", async ({
  page,
  owner,
}) => {
  const target = await owner.writePage("Budget", "Ten thousand");
  await page.goto(`/documents/${await owner.writePage("Plan", "[[budget|the money]] [[Missing]]")}`);
  await page.getByRole("link", { name: "Missing" }).click();
  await expect(page.getByRole("button", { name: "Create it" })).toBeVisible();
  await page.getByRole("link", { name: "the money" }).click();
  await expect(page.getByRole("button", { name: "Plan", exact: true })).toBeVisible();

  await page.getByText("Ten thousand").selectText();
  await page.getByRole("button", { name: "Comment on this" }).click();
  await page.getByRole("textbox", { name: "New comment" }).fill("Too much");
  await page.keyboard.press("ControlOrMeta+Enter");
  await expect(page.getByRole("article")).toContainText("Ten thousand");
  await page.getByRole("button", { name: "Resolve" }).click();
  await expect(page.getByRole("button", { name: "Reopen" })).toBeVisible();

  await (await owner.connectAgent()).call("append_to_document", { id: target, text: "Or less" });
  await page.getByRole("button", { name: "See what changed" }).click();
  await expect(page).toHaveURL(/history\?from=1&to=2/);
});

test("an image picked for a new page is attached and shown", async ({ page, owner: _ }) => {
  const id = crypto.randomUUID();
  await page.goto(`/documents/${id}/edit?isNew=true`);
  await page.getByRole("textbox", { name: "Body" }).waitFor();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Attach a file" }).click(),
  ]);
  await chooser.setFiles({
    name: "a (1).svg",
    mimeType: "image/svg+xml",
    buffer: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  });
  await expect(page.getByRole("textbox", { name: "Body" })).toContainText("![a (1).svg]");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await page.goto(`/documents/${id}`);
  await expect(page.getByRole("img", { name: "a (1).svg" }).first()).toBeVisible();
});

test("every Markdown example and vault page is drawn with no error and no outside request", async ({
  page,
  owner,
  server,
}) => {
  test.skip(!hasOutsideData);
  test.slow();
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.message));
  page.on(
    "request",
    (request) =>
      request.url().startsWith(server.url) ||
      request.url().startsWith("data:") ||
      problems.push(request.url()),
  );
  const examples = ["commonmark", "gfm"].flatMap((set) =>
    JSON.parse(readFileSync(join(outsideData, set, "examples.json"), "utf8")).map(({ markdown }) => markdown),
  );
  const sources = [
    ...examples,
    ...["vault-foam", "vault-kepano"].flatMap(markdownPages).map(({ text }) => text),
  ];
  // Each goes into a quote of its own, which ends whatever it leaves open. The window is tall enough for a whole batch.
  await page.setViewportSize({ width: 1000, height: 16_000 });
  while (sources.length > 0) {
    const batch = sources
      .splice(0, sources.length > 250 ? 230 : 45)
      .map((source) => source.replace(/^/gm, "> "));
    await page.goto(
      `/documents/${await owner.writePage("Batch", `${batch.join("\n\nNext\n\n")}\n\nThe very end`)}`,
    );
    await expect(async () => {
      await page.mouse.move(600, 400);
      await page.mouse.wheel(0, 15_000);
      await expect(page.getByText("The very end")).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [50] });
  }
  expect(problems).toEqual([]);
});

test("a link to this server stays in the app, and a page in Trash is restored from its link", async ({
  page,
  owner,
  server,
}) => {
  const target = await owner.writePage("Budget", "Ten thousand");
  await owner.delete(`/api/documents/${target}`);
  const links = `[the money](${server.url}/documents/${target}) [gone](${server.url}/documents/${crypto.randomUUID()})`;
  await page.goto(`/documents/${await owner.writePage("Plan", links)}`);
  await page.getByRole("link", { name: "the money" }).click();
  await page.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByText("Ten thousand")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("link", { name: "gone" }).click();
  await page.getByRole("button", { name: "Open the wiki" }).click();
  await expect(page).toHaveURL("/wiki");
});

test("Edit opens at the passage being read, and a cut-off link says so", async ({ page, owner }) => {
  const body = Array.from({ length: 200 }, (_, index) => `Paragraph ${index}`).join("\n\n");
  const id = await owner.writePage("Long", `${body}\n\n## Middle\n\n${body}`);
  await page.goto(`/documents/${id}?heading=Middle`);
  await expect(page.getByRole("heading", { name: "Middle" })).toBeInViewport();
  await page.getByRole("button", { name: "Edit" }).click();
  await expect(page.getByText("## Middle")).toBeInViewport();

  await page.goto(`/documents/${id.slice(0, 20)}`);
  await expect(page.getByText("This link is cut off or mistyped.")).toBeVisible();
});
