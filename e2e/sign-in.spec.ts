import { expect, test } from "./fixtures.ts";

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
