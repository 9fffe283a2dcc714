import { chromium } from "@playwright/test";
import { expect, test } from "./fixtures.ts";

test("the web app can be installed, and keeps its manifest and icons offline", async ({
  server,
  launchOptions,
}) => {
  // Chromium installs nothing from the private window that other tests get, or from its headless shell.
  await using context = await chromium.launchPersistentContext("", { ...launchOptions, channel: "chromium" });
  const page = await context.newPage();
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const browser = await context.newCDPSession(page);
  expect(await browser.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
  expect((await browser.send("Page.getAppManifest")).errors).toEqual([]);

  await context.setOffline(true);
  await page.goto(`${server.url}/documents/any`);
  const kept = await page.evaluate(async () => {
    const linked = (rel) => document.querySelector(`link[rel=${rel}]`).href;
    const manifest = await fetch(linked("manifest"));
    const urls = [
      linked("icon"),
      linked("apple-touch-icon"),
      ...(await manifest.json()).icons.map(({ src }) => src),
    ];
    const icons = urls.map(async (url) => {
      const file = await (await fetch(url)).blob();
      return `${file.type} ${(await createImageBitmap(file)).width}`;
    });
    return [manifest.headers.get("content-type").split(";")[0], ...(await Promise.all(icons))];
  });
  expect(kept).toEqual([
    "application/manifest+json",
    ...[64, 180, 192, 512, 512].map((size) => `image/png ${size}`),
  ]);
});
