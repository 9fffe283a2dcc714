import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { buildWeb } from "./build-web.ts";
import { root } from "./commands.ts";

// As deep as server/src, so that both find the web app and the docs by the same relative path.
const outdir = join(root, "server", "dist");

/** Node runs no TypeScript under node_modules, so the package holds a bundle. */
export async function buildServer(): Promise<void> {
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: ["server/src/cli.ts"],
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node24",
    legalComments: "linked",
    // These load WebAssembly or native code from their own folders.
    external: Object.keys(manifest.dependencies),
    // Libraries written as CommonJS expect `require`.
    banner: { js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);' },
  });
  cpSync(join(root, "server/src/storage/migrations"), join(outdir, "migrations"), { recursive: true });
}

if (import.meta.main) await Promise.all([buildWeb(), buildServer()]);
