import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { MB } from "@wiki/contract/limits";

/** Adds the service worker that keeps the built app, and nothing else, for use offline. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import("workbox-build");
  const integrityOf = (url: string): string =>
    `sha256-${createHash("sha256")
      .update(readFileSync(join(folder, url)))
      .digest("base64")}`;
  await generateSW({
    swDest: join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: ["index.html", "manifest.webmanifest", "icons/*.png", "{_expo,assets}/**/*.{js,css,woff2}"],
    // Expo puts fonts under a folder named node_modules, which is ignored by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * MB,
    // So that a captive portal's page is never kept in place of one of ours.
    manifestTransforms: [
      (files) => ({ manifest: files.map((file) => ({ ...file, integrity: integrityOf(file.url) })) }),
    ],
    navigateFallback: "index.html",
    navigateFallbackDenylist: [/^\/(api|mcp|oauth|\.well-known)([/?]|$)/],
    importScripts: ["notifications.js"],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
