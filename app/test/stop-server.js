const { once } = require("node:events");
const { rmSync } = require("node:fs");

module.exports = async () => {
  const { child, folder } = globalThis.wikiServer;
  child.kill("SIGKILL");
  await once(child, "close");
  rmSync(folder, { recursive: true, force: true });
};
