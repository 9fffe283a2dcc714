import { unzip, zipOf } from "../testing/zips.ts";
import { expect, signInOn, test } from "./fixtures.ts";

test("acceptance check 10: a hidden share moves to Hidden, and the owner still lists it", async ({
  page,
  owner,
  server,
  browser,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await page.goto(`/documents/${await owner.writePage("Plan", "Shared words")}`);
  await page.getByRole("button", { name: "Share" }).click();
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.keyboard.press("Enter");
  const revoke = page.getByRole("button", { name: `Revoke ${email}` });
  await expect(revoke).toBeVisible();

  const theirs = await (await browser.newContext()).newPage();
  await signInOn(theirs, server, email);
  await theirs.goto(`${server.url}/wiki?tab=shared`);
  await theirs.getByRole("button", { name: "Hide" }).click();
  await expect(theirs.getByText("Pages that people share with you appear here.")).toBeVisible();
  await theirs.getByRole("tab", { name: "Hidden" }).click();
  await theirs.getByRole("button", { name: /^Plan/ }).click();
  await expect(theirs.getByText("Shared words")).toBeVisible();
  await expect(page.getByText("Can read", { exact: true })).toHaveCount(2);

  await revoke.click();
  await expect(theirs.getByText("That page was not found.")).toBeVisible();
  await expect(theirs.getByText("Shared words")).toBeHidden();
  await theirs.context().close();
});

test("a vault is imported with its image, and exported again", async ({ page, owner }) => {
  const picture = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"/>';
  const buffer = Buffer.from(
    await zipOf({ "Trip.md": "![[map.svg]]", "files/map.svg": picture, "notes.pdf": "" }),
  );
  await page.goto("/account");
  await page.getByRole("button", { name: /^Import/ }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Choose files" }).click(),
  ]);
  await chooser.setFiles({ name: "vault.zip", mimeType: "application/zip", buffer });
  await expect(page.getByText("1 page imported.")).toBeVisible();
  await expect(page.getByText("notes.pdf")).toBeVisible();
  await page.keyboard.press("Escape");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^Export/ }).click(),
  ]);
  const exported = await unzip(Buffer.concat(await (await download.createReadStream()).toArray()));
  expect(exported).toMatchObject({ "Trip.md": "![[map.svg]]", "Trip files/map.svg": picture });
  await page.goto(`/documents/${(await owner.get("/api/documents")).items[0].id}`);
  await expect(page.getByRole("img", { name: "map.svg" }).first()).toBeVisible();
});
