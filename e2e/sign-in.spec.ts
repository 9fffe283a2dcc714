import readQrCode from "jsqr";
import { expect, PHONE, signInOn, test } from "./fixtures.ts";

test("acceptance check 1: a new account shows the empty prompts and zero counts", async ({
  page,
  owner: _,
}) => {
  await expect(page.getByRole("button", { name: "Connect your first agent" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Write your brief" })).toBeVisible();
  for (const count of ["Pending memories", "Brief suggestions", "Open comments"]) {
    await expect(page.getByRole("button", { name: `${count} 0` })).toBeVisible();
  }
});

test("signing in by code opens the page that was asked for, and lasts through a reload", async ({
  page,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await page.goto("/connections");
  await expect(page).toHaveURL("/sign-in");
  await page.getByLabel("E-mail address").fill(email);
  await page.keyboard.press("Enter");
  await expect(page.getByText("This server sends no e-mail yet")).toBeVisible();
  await page
    .getByLabel("Eight-digit code")
    .fill(/app: (\d{8})/.exec((await server.lastMailTo(email)).text)[1]);
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL("/connections");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Connections", level: 1 })).toBeVisible();
});

test("a QR code signs a phone in once, and the desktop says which", async ({ page, browser, owner }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await page.goto("/account");
  await page.getByRole("button", { name: /^Sign in a phone/ }).click();
  const photo = await page.getByRole("img", { name: /^QR code/ }).screenshot();
  const { pixels, width, height } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext("2d");
      canvas.drawImage(image, 0, 0);
      return { pixels: canvas.getImageData(0, 0, width, height).data, width, height };
    },
    [...photo],
  );
  const link = readQrCode(pixels, width, height).data;

  const phone = await browser.newPage(PHONE);
  await phone.goto(link);
  await expect(phone.getByRole("button", { name: "Open in the installed app" })).toBeVisible();
  await phone.getByRole("button", { name: "Continue" }).click();
  await expect(phone.getByRole("heading", { name: "Dashboard" })).toBeVisible();
  await expect(phone).toHaveURL(new URL("/", link).href);
  await phone.goto(new URL("/account", link).href);
  await expect(phone.getByText(owner.email)).toBeVisible();
  await expect(page.getByText(/^Chrome on .* is signed in/)).toBeVisible();

  await phone.goto(link);
  await phone.getByRole("button", { name: "Continue" }).click();
  await expect(phone.getByText(/expired or was already used/)).toBeVisible();
  await phone.close();
});

test("the tab that asked for a link follows when the link signs in another", async ({
  page,
  context,
  server,
}) => {
  await page.goto("/tasks");
  await page.getByLabel("E-mail address").waitFor();
  await signInOn(await context.newPage(), server, `${crypto.randomUUID()}@example.com`);
  await expect(page.getByRole("heading", { name: "Tasks", level: 1 })).toBeVisible();
});

test("a revoked device says why it is at Sign in, and offers its address", async ({ page, owner }) => {
  const { id } = (await owner.get("/api/me/devices")).items.find(({ isThisOne }) => !isThisOne);
  await owner.delete(`/api/me/devices/${id}`);
  await expect(page.getByText(/^This device was signed out/)).toBeVisible();
  await expect(page.getByLabel("E-mail address")).toHaveValue(owner.email);
});
