import { join } from "node:path";
import { buildWeb } from "./build-web.ts";
import { root, run } from "./commands.ts";
import { checkNativeProjects, exportBundles } from "./phones.ts";
import { ensureCaddy, ensureChromium, ensurePostgres } from "./programs.ts";

const app = join(root, "app");

const steps: Record<string, () => Promise<string>> = {
  lint: () => run("biome", ["ci", "--error-on-warnings", "--colors=off"]),
  types: async () => (await run("tsc", ["-p", "."])) + (await run("tsc", ["-p", "app"])),
  "dead-code": () => run("knip", []),
  server: async () => {
    await ensurePostgres();
    await ensureCaddy();
    return run("vitest", ["run"]);
  },
  faults: async () => {
    await ensurePostgres();
    return run("vitest", ["run", "--config", "faults/vitest.config.ts"], { env: { FAULTS: "quick" } });
  },
  app: () => run("jest", [], { cwd: app }),
  phones: async () => (await exportBundles()) + (await checkNativeProjects()),
  browser: async () => {
    await buildWeb();
    return run("playwright", ["test"], { env: { CHROMIUM_PATH: await ensureChromium() } });
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
const failed: string[] = [];
for (const name of chosen) {
  const step = steps[name];
  if (!step) throw new Error(`There is no step "${name}". Choose from: ${Object.keys(steps).join(", ")}.`);
  console.log(`\n== ${name}`);
  const started = performance.now();
  try {
    console.log((await step()).trim().split("\n").slice(-8).join("\n"));
  } catch (error) {
    console.log((error as Error).message);
    failed.push(name);
  }
  console.log(`== ${name} took ${Math.round((performance.now() - started) / 1000)} s`);
}
console.log(`\nsteps: ${chosen.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
