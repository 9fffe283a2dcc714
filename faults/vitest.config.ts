import { defineConfig } from "vitest/config";

const full = process.env.FAULTS === "full";
const timeout = full ? 60 * 60_000 : 4 * 60_000;

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: ["../testing/setup-embedded.ts"],
    experimental: { viteModuleRunner: false, nodeLoader: false },
    // The full form checks times, so its scenarios take turns. The quick form mostly waits.
    maxWorkers: full ? 1 : 3,
    reporters: ["verbose"],
    disableConsoleIntercept: true,
    testTimeout: timeout,
    hookTimeout: timeout,
    expect: { poll: { timeout: 120_000, interval: 100 } },
  },
});
