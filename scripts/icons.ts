// Makes every icon from app/assets/icon.svg: node scripts/icons.ts
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { root } from "./commands.ts";
import { ensureChromium } from "./programs.ts";

const ROUNDED = "#ground { rx: 224px }";
const NO_GROUND = "#ground { display: none }";
/** For where the system uses only the shape, and colours it itself. */
const STENCIL = `${NO_GROUND} #ink, #fold { display: none } #page { fill: #fff; mask: url(#cut) }`;
const scaled = (factor: number): string => `#mark { transform-origin: center; scale: ${factor} }`;
/** Android's launchers may crop all but a circle 61% as wide as the picture. */
const IN_SAFE_CIRCLE = scaled(0.68);

const ICONS: Record<string, [pixels: number, style: string]> = {
  "assets/icon.png": [1024, ""],
  "assets/adaptive-icon.png": [1024, NO_GROUND + IN_SAFE_CIRCLE],
  "assets/monochrome-icon.png": [1024, STENCIL + IN_SAFE_CIRCLE],
  "assets/notification-icon.png": [96, STENCIL + scaled(1.45)],
  "assets/splash.png": [512, ROUNDED],
  "public/icons/favicon.png": [64, ROUNDED + scaled(1.25)],
  "public/icons/apple-touch-icon.png": [180, ""],
  "public/icons/192.png": [192, ROUNDED],
  "public/icons/512.png": [512, ROUNDED],
  "public/icons/maskable.png": [512, scaled(0.9)],
  "public/icons/badge.png": [96, STENCIL + scaled(1.45)],
};

const drawing = readFileSync(join(root, "app/assets/icon.svg"), "utf8");
await using browser = await chromium.launch({ executablePath: await ensureChromium() });
const page = await browser.newPage();
for (const [file, [pixels, style]] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${drawing}`);
  await page.screenshot({ path: join(root, "app", file), omitBackground: true });
}
