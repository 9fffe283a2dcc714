import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base } from "@playwright/test";
import { startProcess } from "../testing/process.ts";

export { expect } from "@playwright/test";

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };

/** Each worker has a real `server`. `owner` is a new account, signed in on `page` and over HTTP. */
export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const folder = mkdtempSync(join(tmpdir(), "wiki-e2e-"));
      const server = await startProcess({ DATA_DIR: join(folder, "data"), INBOUND_SECRET: "webhook" });
      await use(server);
      await server.stop("SIGKILL");
      rmSync(folder, { recursive: true, force: true });
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  owner: async ({ server, page }, use) => {
    const owner = await server.signIn();
    await signInOn(page, server, owner.email);
    await use(owner);
  },
});

/** Follows a mailed link, and ends on the Dashboard. */
export async function signInOn(page, server, email) {
  await page.request.post(`${server.url}/api/auth/link`, { data: { email } });
  await page.goto(/http\S+/.exec((await server.lastMailTo(email)).text)[0]);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("navigation", { name: "Main" }).waitFor();
}

/** Spreads two fingers across a phone, through the browser's own touch handling. */
export async function pinchOut(cdp) {
  const fingers = (type, apart) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [
        { id: 0, x: 180 - apart, y: 450 },
        { id: 1, x: 180 + apart, y: 450 },
      ],
    });
  await fingers("touchStart", 8);
  for (let apart = 12; apart <= 172; apart += 8) await fingers("touchMove", apart);
  await cdp.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
