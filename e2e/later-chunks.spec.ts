import { expect, test } from "./fixtures.ts";

// As over plain http, and on a first visit before the worker has stored the app.
test.use({ serviceWorkers: "block" });

const FAILED = "This could not be loaded.";

test("a screen whose download failed opens by itself once the network is back", async ({ page, owner }) => {
  const id = await owner.writePage("Plan", "Opening words");
  let refused = 0;
  await page.route("**/later-screens-*.js", (route) => route.abort().then(() => refused++));
  await page.goto(`/documents/${id}`);
  await expect(page.getByText(FAILED)).toBeVisible();
  // The screen and the prefetch each ask once anyway.
  await expect.poll(() => refused).toBeGreaterThan(2);
  await page.unrouteAll();
  await expect(page.getByText("Opening words")).toBeVisible();
});

test("a screen that is still downloading says so, though an earlier try failed", async ({ page, owner }) => {
  await owner.writePage("Plan");
  const arrives = Promise.withResolvers();
  await page.route("**/later-screens-*.js", (route) => route.abort());
  await Promise.all([
    page.waitForEvent("requestfailed", (r) => r.url().includes("later-screens")),
    page.reload(),
  ]);
  await page.route("**/later-screens-*.js", (route) => arrives.promise.then(() => route.continue()));
  await page.getByRole("navigation", { name: "Main" }).getByText("Wiki", { exact: true }).click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByText(FAILED)).toBeHidden();
  arrives.resolve(null);
  await expect(page.getByRole("main").getByText("Plan")).toBeVisible();
});

test("a page that was only read can be edited after the network has gone", async ({
  page,
  owner,
  context,
}) => {
  const id = await owner.writePage("Plan", "One");
  await page.goto(`/documents/${id}`);
  await expect(page.getByText("One", { exact: true })).toBeVisible();
  await page.waitForFunction(() =>
    performance.getEntriesByType("resource").some(({ name }) => name.includes("CodeMirror")),
  );
  await context.setOffline(true);
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await page.getByRole("textbox", { name: "Body" }).press("Control+End");
  await page.keyboard.type(" two");
  await context.setOffline(false);
  await expect.poll(async () => (await owner.get(`/api/documents/${id}`)).body).toBe("One two");
});
