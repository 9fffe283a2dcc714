import { defineConfig } from "vitest/config";

export const serverProject = (engine: string) => ({
  test: {
    name: engine,
    include: ["server/**/*.test.ts"],
    exclude: [
      "**/node_modules/**",
      "**/*.unit.test.ts",
      ...(engine === "postgres" ? ["**/*.embedded.test.ts"] : ["**/*.postgres.test.ts"]),
    ],
    globalSetup: [`testing/setup-${engine}.ts`],
    // Node runs the sources itself, as it does in the product, and files share loaded modules.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  test: {
    projects: [
      serverProject("embedded"),
      serverProject("postgres"),
      {
        test: {
          name: "unit",
          include: ["contract/**/*.test.ts", "{server,app}/**/*.unit.test.ts"],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
