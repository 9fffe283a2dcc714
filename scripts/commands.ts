import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export const root: string = join(import.meta.dirname, "..");

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
}

export function toolEnvironment(): NodeJS.ProcessEnv {
  const PATH = join(root, "node_modules", ".bin") + delimiter + process.env.PATH;
  return { ...process.env, PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
}

/** Runs a program, the project's own tools included, and shows its output only if it fails. */
export async function run(
  command: string,
  args: string[],
  { cwd = root, env }: RunOptions = {},
): Promise<string> {
  const child = spawn(command, args, {
    cwd,
    env: { ...toolEnvironment(), ...env },
    stdio: ["ignore", "pipe", "pipe"],
    shell: process.platform === "win32",
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => {
      output += text;
    });
  }
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`${[command, ...args].join(" ")} failed:\n${output}`);
  return output;
}

export function findProgram(name: string, moreFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? "").split(delimiter), ...moreFolders];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}
