import { randomUUID } from "node:crypto";
import { globSync, statSync } from "node:fs";
import { KB, MB } from "@wiki/contract/limits";
import { expect, test } from "vitest";
import { runSql } from "../testing/postgres.ts";
import { callTool, newAccount } from "./lib/calls.ts";
import { chance, report, sized } from "./lib/form.ts";
import { newServer, newStorage } from "./lib/servers.ts";

// The quick form writes as much log in few saves as would outgrow the bound if nothing were tidied.
const SAVES = sized(300, 50_000);
const PAGE_BYTES = sized(400 * KB, 20 * KB);
const APPENDS = sized(110, 5000);
const MOST_FOLDER_GROWTH_MB = 192;

function folderMb(folder) {
  const sizes = globSync(`${folder}/**`).map((path) => statSync(path, { throwIfNoEntry: false })?.size ?? 0);
  return Math.round(sizes.reduce((sum, size) => sum + size) / MB);
}

test("auto-saves of one page leave the embedded data folder and the server's memory bounded", async () => {
  const { env } = await newStorage("embedded");
  const server = await newServer(env).start();
  const ada = await server.signIn();
  const page = chance.page(PAGE_BYTES);
  const path = `/api/documents/${await ada.writePage("Draft", page)}`;
  const samples = [{ folder: folderMb(env.DATA_DIR), memory: server.memory() }];
  let body;

  for (let version = 1; version <= SAVES; version++) {
    body = `${page}\n${version} ${chance.words(5)}`;
    await ada.post(`${path}/save`, { version, body, auto: true, saveId: randomUUID() });
    if (version % (SAVES / 50) !== 0) continue;
    samples.push({ folder: folderMb(env.DATA_DIR), memory: server.memory() });
    await ada.refresh();
  }

  const most = (kind, from, to?) => Math.max(...samples.slice(from, to).map((sample) => sample[kind]));
  const figures = (kind) => ({
    start: samples[0][kind],
    firstHalf: most(kind, 0, 26),
    secondHalf: most(kind, 26),
  });
  const [folder, memory] = [figures("folder"), figures("memory")];
  report("Auto-saves", { saves: SAVES, pageKb: PAGE_BYTES / KB, folderMb: folder, memoryMb: memory });
  expect(await ada.get(path)).toMatchObject({ version: SAVES + 1, body });
  expect(most("folder", 0) - folder.start).toBeLessThan(MOST_FOLDER_GROWTH_MB);
  expect(memory.secondHalf - memory.firstHalf).toBeLessThan(sized(250, 100));
  expect(server.loggedErrors()).toEqual([]);
});

test("appends to a 400 KB page add under 10 KB of history each, and every version can be read", async () => {
  const { env } = await newStorage("postgres");
  const server = await newServer(env).start();
  const ada = await newAccount(server);
  const page = `${chance.page(400 * KB)}.`;
  const id = await ada.writePage("Log", page);
  const historyMb = async () =>
    (await runSql(env.DATABASE_URL, "select pg_total_relation_size('revisions') as bytes")).rows[0].bytes /
    MB;
  const before = await historyMb();
  const lines = Array.from({ length: APPENDS }, (_, index) => `${index} ${chance.words(3)}`.slice(0, 18));

  for (const text of lines)
    expect((await callTool(server, ada.agentToken, "append_to_document", { id, text })).outcome).toBe("ok");

  const added = (await historyMb()) - before;
  report("Appends", { appends: APPENDS, historyMb: Number(added.toFixed(1)) });
  expect(added).toBeLessThan((50 * APPENDS) / 5000);
  await ada.refresh();
  for (const count of [0, 1, 99, 100, Math.floor(chance.random() * APPENDS), APPENDS]) {
    const { body } = await ada.get(`/api/documents/${id}/revisions/${count + 1}`);
    expect(body === [page, ...lines.slice(0, count)].join("\n"), `after ${count} appends`).toBe(true);
  }
});
