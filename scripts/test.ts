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
  "web-build": () => buildWeb().then(() => ""),
  browser: async () => {
    await buildWeb();
    return run("playwright", ["test"], { env: { CHROMIUM_PATH: await ensureChromium() } });
  },
};

/** Stages run in order, and a stage's lanes at once. The server's tests leave cores idle, which the builds use. */
const STAGES = [
  [["lint", "types", "dead-code"]],
  [
    ["server", "faults"],
    ["phones", "web-build"],
  ],
  [["app", "browser"]],
];

const stages = process.argv.length > 2 ? [[process.argv.slice(2)]] : STAGES;
const failed: string[] = [];
for (const lanes of stages) await Promise.all(lanes.map(runInOrder));
console.log(`\nsteps: ${stages.flat(2).length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;

async function runInOrder(names: string[]): Promise<void> {
  for (const name of names) {
    const step = steps[name];
    if (!step) throw new Error(`There is no step "${name}". Choose from: ${Object.keys(steps).join(", ")}.`);
    const started = performance.now();
    const report = await step().then(
      (output) => output.trim().split("\n").slice(-8).join("\n"),
      (error: Error) => {
        failed.push(name);
        return error.message;
      },
    );
    console.log(`\n== ${name} took ${Math.round((performance.now() - started) / 1000)} s\n${report}`);
  }
}
