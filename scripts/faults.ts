import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { root } from "./commands.ts";
import { ensurePostgres } from "./programs.ts";

await ensurePostgres();
const vitest = join(root, "node_modules/vitest/vitest.mjs");
const args = [vitest, "run", "--config", "faults/vitest.config.ts", ...process.argv.slice(2)];
const env = { FAULTS: "full", ...process.env };
process.exitCode = spawnSync(process.execPath, args, { cwd: root, env, stdio: "inherit" }).status ?? 1;
