// This file must itself run on Node 20 with nothing installed.
import { spawn, spawnSync } from "node:child_process";
import { existsSync, rmSync } from "node:fs";
import { join } from "node:path";

export const NODE_MAJOR = 24;
export const onWindows = process.platform === "win32";

/**
 * The path of a new enough Node, fetched into `cache` if this one is too old.
 * @param {string} cache
 * @returns {{ node: string, from: string }}
 */
export function findNode(cache) {
  if (Number.parseInt(process.versions.node, 10) >= NODE_MAJOR)
    return { node: process.execPath, from: "PATH" };
  const home = join(cache, `node-${NODE_MAJOR}`);
  const sources = [
    {
      from: "conda-forge",
      node: join(home, onWindows ? "node.exe" : "bin/node"),
      install: ["micromamba", "create", "-qy", "-p", home, "-c", "conda-forge", `nodejs=${NODE_MAJOR}`],
    },
    {
      from: "npm",
      node: join(home, "node_modules/node/bin", onWindows ? "node.exe" : "node"),
      install: ["npm", "install", "--silent", "--global=false", "--prefix", home, `node@${NODE_MAJOR}`],
    },
  ];
  const source =
    sources.find(({ node }) => existsSync(node)) ?? sources.find((source) => fetchNode(source, home));
  if (source) return source;
  console.error(`Node ${NODE_MAJOR} could not be fetched. Install it and run this again.`);
  process.exit(1);
}

/**
 * Runs a script on that Node as if it were this process.
 * @param {string} node
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} given
 * @param {string} cache
 * @returns {void}
 */
export function handOver(node, args, given, cache) {
  // Left alone, V8 and glibc each hold on to about 100 MB that the server has no use for.
  const flags = ["--max-semi-space-size=8", "--heap-growing-percent=50", "--expose-gc"];
  const env = { MALLOC_ARENA_MAX: "2", NODE_COMPILE_CACHE: join(cache, "compiled"), ...given };
  if (process.execve && !onWindows) process.execve(node, [node, ...flags, ...args], env);
  const child = spawn(node, [...flags, ...args], { stdio: "inherit", env });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
  child.on("exit", (code) => process.exit(code ?? 1));
}

/**
 * @param {{ from: string, node: string, install: string[] }} source
 * @param {string} home
 * @returns {boolean}
 */
function fetchNode({ from, node, install: [command, ...args] }, home) {
  if (spawnSync(command, ["--version"], { shell: onWindows }).status !== 0) return false;
  console.error(`Fetching Node ${NODE_MAJOR} from ${from}, as Node ${process.versions.node} is too old…`);
  rmSync(home, { recursive: true, force: true });
  // Its output goes to stderr, which leaves stdout to the command that was asked for.
  spawnSync(command, args, { stdio: ["ignore", 2, 2], shell: onWindows });
  return existsSync(node);
}
