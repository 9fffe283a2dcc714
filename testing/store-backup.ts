// `node testing/store-backup.ts` stores a small backup and an export of this version, which every later one must open.
import { randomBytes } from "node:crypto";
import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { VERSION } from "../server/src/core/version.ts";
import { runCommand } from "./command.ts";
import { fillWorkspace } from "./full-workspace.ts";
import { liveInWorkspace } from "./lived-in-workspace.ts";
import { startProcess } from "./process.ts";
import { transfer } from "./zips.ts";

const stem = join(import.meta.dirname, "../server/test/stored", VERSION);
const path = `${stem}.wikibackup`;
if (existsSync(path)) throw new Error(`${VERSION} is stored already. Raise the version first.`);
const env = {
  DATA_DIR: mkdtempSync(join(tmpdir(), "wiki-stored-")),
  MASTER_KEY: randomBytes(32).toString("base64"),
};
const password = "StoredSample";
const server = await startProcess(env);
process.on("exit", () => void server.stop());
const { owner, agent, ids } = await fillWorkspace(server, password);
const [, page, , , run] = ids;

const lists = [
  "folders",
  "documents",
  "brief",
  "brief/versions",
  "suggestions",
  "memories?state=kept",
  "memories?state=pending",
  "tasks",
];
const ofPage = ["", "/comments", "/shares", "/attachments", "/revisions"].map(
  (part) => `documents/${page}${part}`,
);
const answers = {};
for (const route of [...lists, ...ofPage, `runs/${run}`])
  answers[`/api/${route}`] = await owner.get(`/api/${route}`);

// A second account, which also gives later migrations rows in every state.
const { owner: exporter } = await liveInWorkspace(server, "StoredExport");
writeFileSync(`${stem}-export.zip`, await (await transfer(server, exporter, "/api/export")).bytes());

const inboundSecret = (await runCommand(env, "inbound-secret")).trim();
await runCommand(env, "backup", path);
const record = {
  masterKey: env.MASTER_KEY,
  inboundSecret,
  email: owner.email,
  password,
  agentToken: agent.token,
  answers,
};
writeFileSync(`${path}.json`, `${JSON.stringify(record, null, 2)}\n`);
await server.stop();
rmSync(env.DATA_DIR, { recursive: true });
