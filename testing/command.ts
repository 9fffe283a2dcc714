import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

const CLI = join(import.meta.dirname, "../server/src/cli.ts");

/** Runs a command as an operator does. Gives what it printed, or rejects with its complaint. */
export function runCommand(env, ...args) {
  return promisify(execFile)(process.execPath, [CLI, ...args], { env }).then(
    ({ stdout }) => stdout,
    ({ stderr }) => Promise.reject(new Error(stderr)),
  );
}
