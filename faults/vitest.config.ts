import { join } from "node:path";
import { defineConfig } from "vitest/config";
import { serverProject } from "../vitest.config.ts";

const full = process.env.FAULTS === "full";
const timeout = full ? 60 * 60_000 : 4 * 60_000;

const scenarios = (name: string, files: object) => ({
  test: {
    name,
    globalSetup: ["testing/setup-embedded.ts"],
    experimental: { viteModuleRunner: false, nodeLoader: false },
    testTimeout: timeout,
    hookTimeout: timeout,
    expect: { poll: { timeout: 120_000, interval: 100 } },
    ...files,
  },
});

const ALL = "faults/*.test.ts";
const TIMED = "faults/pathological.test.ts";

export default defineConfig({
  test: {
    root: join(import.meta.dirname, ".."),
    maxWorkers: 3,
    reporters: ["verbose"],
    disableConsoleIntercept: true,
    projects: full
      ? [
          scenarios("faults", { include: [ALL], exclude: [TIMED] }),
          // Beside the quick form, this runs with the server's tests.
          { test: { ...serverProject("postgres").test, include: ["server/test/moving.postgres.test.ts"] } },
          // Last, when nothing else runs.
          scenarios("timed", { include: [TIMED], sequence: { groupOrder: 1 } }),
        ]
      : [scenarios("faults", { include: [ALL] })],
  },
});
