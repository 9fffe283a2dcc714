// Makes the README's pictures from the demo: node scripts/screenshots.ts
import { spawn } from "node:child_process";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { chromium, type Page } from "@playwright/test";
import { buildWeb } from "./build-web.ts";
import { findProgram, root } from "./commands.ts";

const DESKTOP = { locale: "en-GB", viewport: { width: 1280, height: 800 } };
const PHONE = {
  locale: "en-GB",
  viewport: { width: 390, height: 780 },
  deviceScaleFactor: 1.5,
  isMobile: true,
  hasTouch: true,
};
const SETTLE_MS = 1500;

await buildWeb();
await using browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? findProgram("chromium"),
});
using demo = spawn(process.execPath, [join(root, "server/src/cli.ts"), "--demo"], {
  stdio: ["ignore", "pipe", "inherit"],
});
const link = await signInLink(demo.stdout);

const phone = await browser.newPage(PHONE);
await phone.goto(link);
await phone.getByRole("button", { name: "Continue" }).click();
await shoot(phone, "phone-dashboard", "Last week at the bakery");
await phone.getByRole("button", { name: /^Approvals/ }).click();
await phone.emulateMedia({ colorScheme: "dark" });
await shoot(phone, "phone-approval", "orders@example.com");

const storageState = await phone.context().storageState({ indexedDB: true });
const desktop = await browser.newPage({ ...DESKTOP, storageState });
await desktop.goto(new URL(link).origin);
await desktop.getByRole("button", { name: /^Second shop/ }).click();
await shoot(desktop, "page", "With the van it is 165");
await desktop
  .getByRole("article")
  .getByRole("link", { name: /^AI · / })
  .click();
await shoot(desktop, "run", "What it was given");

async function signInLink(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface({ input: output })) {
    const found = /http\S+#token=\S+/.exec(line);
    if (found) return found[0];
  }
  throw new Error("The demo stopped before it printed its link.");
}

async function shoot(page: Page, name: string, awaitedText: string): Promise<void> {
  await page.getByText(awaitedText).filter({ visible: true }).first().waitFor();
  await page.mouse.move(0, 0);
  // The rest of the screen loads in requests of its own.
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(root, "docs/screenshots", `${name}.png`), animations: "disabled" });
}
