const { spawn } = require("node:child_process");
const { mkdtempSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

/** The screens under test talk to a real server. */
module.exports = async () => {
  const folder = mkdtempSync(join(tmpdir(), "wiki-app-tests-"));
  const env = { DATA_DIR: join(folder, "data"), PORT: "0", RATE_LIMITS: "off" };
  const child = spawn(process.execPath, [join(__dirname, "../../server/src/cli.ts")], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.wikiServer = { child, folder };
  let output = "";
  await new Promise((resolve, reject) => {
    child.on("exit", () => reject(new Error(output)));
    child.stdout.on("data", (text) => {
      output += text;
      if (/is ready at \S+\n/.test(output)) resolve();
    });
  });
  process.env.WIKI_URL = /is ready at (\S+)/.exec(output)[1];
  process.env.WIKI_MAILBOX_KEY = /#key=(\S+)/.exec(output)[1];
};
