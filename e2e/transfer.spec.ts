import { transfer, unzip, zipOf } from "../testing/zips.ts";
import { expect, test } from "./fixtures.ts";

const PICTURE = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"/>';

async function choose(page, button, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: button }).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    })),
  );
}

test("a vault is imported from the empty wiki with its image, and exported again", async ({
  page,
  owner: _,
}) => {
  await page.goto("/wiki");
  await page.getByRole("button", { name: "Import notes" }).click();
  await choose(page, "Choose files", { "notion.zip": await zipOf({ "Page.html": "" }) });
  await expect(page.getByRole("alert")).toContainText("Markdown & CSV");
  const vault = await zipOf({ "Trip.md": "![[map.svg]]", "files/map.svg": PICTURE, "notes.pdf": "" });
  await choose(page, "Choose files", { "vault.zip": vault });
  await expect(page.getByText("1 page imported.")).toBeVisible();
  await expect(page.getByText("notes.pdf")).toBeVisible();
  await page.getByRole("button", { name: "Open the wiki" }).click();
  await page.getByRole("button", { name: /^Trip/ }).first().click();
  await expect(page.getByRole("img", { name: "map.svg" }).first()).toBeVisible();

  await page.goto("/account");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^Export/ }).click(),
  ]);
  const exported = await unzip(Buffer.concat(await (await download.createReadStream()).toArray()));
  expect(exported).toMatchObject({ "Trip.md": "![[map.svg]]", "Trip files/map.svg": PICTURE });
});

test("loose pages come in with the image that was chosen beside them", async ({ page, owner }) => {
  await page.goto("/account");
  await page.getByRole("button", { name: /^Import/ }).click();
  const zip = await zipOf({ "Zipped.md": "" });
  await choose(page, "Choose files", {
    "Café.md": "![](img/map.svg)",
    "map.svg": PICTURE,
    "stray.png": "",
    "more.zip": zip,
  });
  await expect(page.getByText("2 pages imported.")).toBeVisible();
  await expect(page.getByText("• stray.png")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.goto(`/documents/${(await owner.get("/api/links/resolve?target=Café")).id}`);
  await expect(page.getByRole("img", { name: "map.svg" }).first()).toBeVisible();
});

test("an import shows its progress, and its report waits for a sheet that was closed", async ({
  page,
  owner: _,
}) => {
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route(/\/api\/import\?/, (route) => released.then(() => route.continue()));
  await page.goto("/account");
  await page.getByRole("button", { name: /^Import/ }).click();
  await choose(page, "Choose files", { "Note.md": "Words" });
  await expect(page.getByRole("progressbar", { name: "Import" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  release();
  await expect(page.getByText("The report is under Account")).toBeVisible();
  await page.getByRole("button", { name: /^Import/ }).click();
  await expect(page.getByRole("dialog").getByText("1 page imported.")).toBeVisible();
});

test("files are attached by picker, paste and drop, and one over 10 MB is refused", async ({
  page,
  owner,
}) => {
  const id = await owner.writePage("Album");
  await page.goto(`/documents/${id}/edit`);
  const body = page.getByRole("textbox", { name: "Body" });
  await body.click();
  await choose(page, "Attach a file", { "picked (1).svg": PICTURE });
  await expect(body).toContainText("picked");
  for (const [event, name] of [
    ["paste", "pasted.svg"],
    ["drop", "dropped.txt"],
  ]) {
    await body.evaluate(
      (element, [event, name, content]) => {
        const data = new DataTransfer();
        data.items.add(new File([content], name));
        const init = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
        element.dispatchEvent(
          event === "paste" ? new ClipboardEvent(event, init) : new DragEvent(event, init),
        );
      },
      [event, name, PICTURE],
    );
    await expect(body).toContainText(name);
  }
  await choose(page, "Attach a file", { "huge.bin": Buffer.alloc(10 * 1024 * 1024 + 1) });
  await expect(page.getByText("huge.bin was not attached")).toBeVisible();
  await expect.poll(async () => (await owner.get(`/api/documents/${id}`)).body).toContain("dropped.txt");

  await page.goto(`/documents/${id}`);
  for (const name of ["picked (1).svg", "pasted.svg"])
    await expect(page.getByRole("img", { name }).first()).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByText("dropped.txt").click(),
  ]);
  expect(download.suggestedFilename()).toBe("dropped.txt");
});

test("a link downloads its file whatever the extension, for the owner and for a recipient", async ({
  page,
  owner,
  server,
}) => {
  const sharer = await server.signIn();
  const body =
    "[Makefile](Makefile) [data.7z](data.7z) [[report.pdf]] [notes.md](notes.md) [Next](Next.md) [Far](Plans/Far.md)";
  const [own, shared] = [await owner.writePage("Own", body), await sharer.writePage("Shared", body)];
  await sharer.post(`/api/documents/${shared}/shares`, { email: owner.email, role: "read" });
  for (const [person, id] of [
    [owner, own],
    [sharer, shared],
  ]) {
    for (const name of ["Makefile", "data.7z", "report.pdf", "notes.md"]) {
      await transfer(server, person, `/api/documents/${id}/attachments?name=${name}`, "bytes");
      await page.goto(`/documents/${id}`);
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        page.getByRole("link", { name }).click(),
      ]);
      expect(download.suggestedFilename()).toBe(name);
    }
  }
  await expect(page.getByRole("link", { name: "Far" })).toHaveCount(0);
  await page.getByRole("link", { name: "Next" }).click();
  await expect(page.getByText("not part of this share")).toBeVisible();
});

test("Ideas are added with one tap, and Help opens offline", async ({ page, owner, context }) => {
  await page.goto("/help?tab=ideas");
  await page.getByRole("button", { name: "Add Morning digest" }).click();
  await expect(page.getByText("Added", { exact: true })).toHaveCount(1);
  await page.getByRole("button", { name: /^Add / }).last().click();
  await expect(page.getByText("Added", { exact: true })).toHaveCount(2);
  expect((await owner.get("/api/tasks")).items).toMatchObject([{ title: "Morning digest", enabled: true }]);
  expect((await owner.get("/api/brief")).rules).not.toEqual([]);

  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await context.setOffline(true);
  await page.goto("/help?tab=using");
  await page.getByRole("button", { name: "Import and export" }).click();
  await expect(page.getByText("opens as a vault in Obsidian")).toBeVisible();
  await page.getByRole("tab", { name: "Reference" }).click();
  await expect(page.getByText("What is stored.")).toBeVisible();
});

test("typing DELETE erases the account and leads to Sign in", async ({ page, owner }) => {
  await page.goto("/account");
  await page.getByRole("button", { name: "Delete account" }).click();
  const dialog = page.getByRole("dialog").or(page.getByRole("alertdialog"));
  const confirm = dialog.getByRole("button", { name: "Delete account" });
  await confirm.click();
  expect((await owner.request("GET", "/api/me")).status).toBe(200);
  await dialog.getByRole("textbox").fill("DELETE");
  await confirm.click();
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  expect((await owner.request("GET", "/api/me")).status).toBe(401);
});
