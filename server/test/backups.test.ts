import { randomBytes } from "node:crypto";
import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { httpClient } from "../../testing/clients.ts";
import { wholeDatabase } from "../../testing/whole-database.ts";
import { emptyStorage, newWorkspace } from "../../testing/workspace.ts";
import { restore } from "../src/commands/restore.ts";
import { DAY } from "../src/core/clock.ts";
import { readSettings } from "../src/core/settings.ts";
import { operatorTasks } from "../src/features/operator/tasks.ts";
import { backupsIn } from "../src/storage/backup/folder.ts";
import { retiredKeys } from "../src/storage/master-key.ts";

async function started(changes = {}) {
  const storage = await emptyStorage();
  const BACKUP_DIR = join(dirname(storage.DATA_DIR), "backups");
  const workspace = await newWorkspace().start({ ...storage, BACKUP_DIR, ...changes });
  const quiet = vi.spyOn(console, "log").mockImplementation(() => undefined);
  onTestFinished(() => quiet.mockRestore());
  return Object.assign(workspace, {
    backUp: async () => /^Wrote (.+)$/m.exec(await operatorTasks.backup(workspace.services))[1],
    backups: () => backupsIn(BACKUP_DIR),
  });
}

const restoreInto = (env, ...args) => restore(readSettings(env), args);

test("a restore brings back lost work, but nothing that was revoked or deleted since", async () => {
  const workspace = await started();
  const [ada, leaver, reader] = [
    await workspace.signIn(),
    await workspace.signIn(),
    await workspace.signIn(),
  ];
  await ada.put("/api/me/password", { password: "the leaked password" });
  const page = await ada.writePage("Plan", "Worth keeping");
  const share = await ada.post(`/api/documents/${page}/shares`, { email: reader.email, role: "read" });
  const [kept, revoked] = [await ada.connectAgent(), await ada.connectAgent()];
  const action = await kept.call("request_action", { action: "post", payload: {} });
  await ada.post(`/api/approvals/${action.id}/approve`);
  const before = await workspace.backUp();

  await ada.post(`/api/documents/${page}/save`, { version: 1, body: "Ruined" });
  await ada.delete(`/api/connections/${revoked.connectionId}`);
  await ada.delete(`/api/shares/${share.id}`);
  await ada.put("/api/me/password", { password: "a fresh password" });
  await kept.call("claim_action", { id: action.id });
  await leaver.delete("/api/me", { confirm: "DELETE" });
  await expect(restoreInto(workspace.env, before, "--replace")).rejects.toThrow(/stop (it|every server)/);
  await workspace.stop();
  await expect(restoreInto(workspace.env, before)).rejects.toThrow("add --replace");
  await restoreInto(workspace.env, before, "--replace");
  expect(workspace.backups().map(({ occasion }) => occasion)).toEqual(["manual", "before-restore"]);

  // With the database gone, the later backup beside it still knows.
  const elsewhere = { ...(await emptyStorage()), MASTER_KEY: workspace.env.MASTER_KEY };
  await restoreInto(elsewhere, before);

  for (const env of [workspace.env, elsewhere]) {
    const restored = await newWorkspace().start(env);
    onTestFinished(() => restored.stop());
    const as = (token, path, body = {}) => httpClient(restored, token).request("POST", path, body);
    expect((await as(kept.token, "/api/agent/fetch", { id: page })).body.text).toBe("Worth keeping");
    expect((await as(revoked.token, "/api/agent/fetch", { id: page })).status).toBe(401);
    expect((await as(kept.token, "/api/agent/claim_action", { id: action.id })).status).toBe(409);
    expect((await as(null, "/api/auth/refresh", { refreshToken: ada.refreshToken })).status).toBe(401);
    expect(
      (await as(null, "/api/auth/password", { email: ada.email, password: "the leaked password" })).status,
    ).toBe(401);
    expect((await (await restored.signIn(reader.email)).get("/api/shared-with-me")).items).toEqual([]);
    expect(await restored.sql("select from users where id = $1", [leaver.id])).toEqual([]);
  }
}, 180_000);

test("a backup taken during writes holds one moment, and a damaged one changes nothing", async () => {
  const workspace = await started();
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  for (let count = 0; count < 12; count++) await ada.writePage("Large", randomBytes(200_000).toString("hex"));
  const id = await ada.writePage("Counter");
  let writing = true;
  const writer = (async () => {
    while (writing) await agent.call("append_to_document", { id, text: "x" });
  })();
  await expect.poll(async () => (await ada.get(`/api/documents/${id}`)).version).toBeGreaterThan(3);
  const path = await workspace.backUp();
  writing = false;
  await writer;
  await workspace.stop();

  await restoreInto(workspace.env, path, "--replace");
  await workspace.start();
  const [{ version, revisions }] = await workspace.sql(
    "select version, (select count(*)::int from revisions where document_id = $1) as revisions from documents where id = $1",
    [id],
  );
  expect(revisions).toBe(version);
  const restored = await wholeDatabase(workspace);
  await workspace.stop();

  const whole = readFileSync(path);
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  for (const [content, complaint] of [
    [flipped, "damaged"],
    [whole.subarray(0, -55), "cut short"],
    [Buffer.from("PK"), "is not a backup"],
    [Buffer.from(whole.toString("latin1").replace('"version":1', '"version":2'), "latin1"), "newer release"],
  ]) {
    writeFileSync(`${path}.copy`, content);
    await expect(restoreInto(workspace.env, `${path}.copy`, "--replace")).rejects.toThrow(complaint);
  }
  await workspace.start();
  expect(await wholeDatabase(workspace)).toEqual(restored);

  await workspace.sql("insert into migrations values ('999-future')");
  await workspace.stop();
  await expect(workspace.start()).rejects.toThrow("newer release");
}, 180_000);

test("backups are taken daily and thinned, and an old key outlives exactly its backups", async () => {
  const workspace = await started();
  const { DATA_DIR, MASTER_KEY, DATABASE_URL } = workspace.env;
  if (!DATABASE_URL) {
    await workspace.stop();
    writeFileSync(`${DATA_DIR}.key`, `\uFEFF${MASTER_KEY} \r\n`);
    await workspace.start({ ...workspace.env, MASTER_KEY: "" });
  }
  onTestFinished(() => workspace.stop());
  await workspace.runChore("keep-backups");
  expect(workspace.backups()).toEqual([]);
  await workspace.signIn();
  await workspace.runChore("keep-backups");
  await workspace.runChore("keep-backups");
  expect(workspace.backups()).toHaveLength(1);
  const operatorsOwn = join(workspace.env.BACKUP_DIR, "mine.wikibackup");
  copyFileSync(workspace.backups()[0].path, operatorsOwn);
  if (!DATABASE_URL) await operatorTasks["rotate-key"](workspace.services);

  for (let day = 1; day <= 33; day++) {
    workspace.advanceClock(DAY);
    await workspace.runChore("keep-backups");
    const ages = workspace
      .backups()
      .map(({ time }) => (Date.parse(workspace.services.clock.now()) - time) / DAY);
    expect(Math.max(...ages)).toBeLessThan(30);
    expect(ages.filter((age) => age < 6.5)).toHaveLength(Math.min(7, day + 1));
    expect(ages.length).toBeLessThanOrEqual(12);
    if (!DATABASE_URL && day !== 31) expect(retiredKeys(DATA_DIR)).toHaveLength(day < 31 ? 1 : 0);
  }
  expect(existsSync(operatorsOwn)).toBe(true);
  rmSync(operatorsOwn);
}, 180_000);

test("a master key given as a setting is rotated with the old one beside it", async () => {
  const workspace = await started();
  const ada = await workspace.signIn();
  const id = await ada.writePage("Plan", "Still here");
  const { inboundSecret } = workspace.services;
  await expect(operatorTasks["rotate-key"](workspace.services)).rejects.toThrow("OLD_MASTER_KEYS");
  await workspace.stop();
  const old = workspace.env;
  const rotated = { ...old, MASTER_KEY: randomBytes(32).toString("base64") };
  await workspace.start({ ...rotated, OLD_MASTER_KEYS: old.MASTER_KEY });
  await operatorTasks["rotate-key"](workspace.services);
  await workspace.stop();

  await expect(workspace.start(old)).rejects.toThrow("does not open this data");
  await workspace.start(rotated);
  onTestFinished(() => workspace.stop());
  expect((await ada.get(`/api/documents/${id}`)).body).toBe("Still here");
  expect(workspace.services.inboundSecret).toBe(inboundSecret);
});
