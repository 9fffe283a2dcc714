import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { root, run } from "./commands.ts";
import { buildServiceWorker } from "./service-worker.ts";

const SOURCES = [
  "package-lock.json",
  "app/*.*",
  "app/{src,public,assets}/**",
  "contract/src/**",
  "docs/guide/*",
  "CHANGELOG.md",
  "scripts/{build-web,service-worker}.ts",
];
const output = join(root, "app", "dist");

/** Builds the web app, unless its sources are as they were at the last build. */
export async function buildWeb(): Promise<void> {
  const stamp = join(output, ".sources");
  const sources = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === sources) return;
  console.log("Building the web app (about a minute the first time)…");
  await run("expo", ["export", "--platform", "web"], { cwd: join(root, "app") });
  await buildServiceWorker(output);
  await Promise.all(globSync(join(output, "**/*.{js,css,ttf}")).map(precompress));
  writeFileSync(stamp, sources);
}

function hashSources(): string {
  const hash = createHash("sha256");
  for (const file of globSync(SOURCES, { cwd: root }).sort()) {
    const path = join(root, file);
    if (statSync(path).isFile() && !file.includes(".test.")) hash.update(file).update(readFileSync(path));
  }
  return hash.digest("hex");
}

async function precompress(path: string): Promise<void> {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 11 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

if (import.meta.main) await buildWeb();
