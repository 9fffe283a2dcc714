import { randomBytes } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";
import { httpClient } from "../../testing/clients.ts";
import { runCommand } from "../../testing/command.ts";
import { fillWorkspace } from "../../testing/full-workspace.ts";
import { startProcess } from "../../testing/process.ts";
import { wholeDatabase } from "../../testing/whole-database.ts";
import { emptyStorage, newWorkspace } from "../../testing/workspace.ts";

const pathIn = (output) => /^Wrote (.+)$/m.exec(output)[1];

test("a backup of the running embedded database restores whole into PostgreSQL, before and after a key rotation", async () => {
  const { DATA_DIR } = await emptyStorage();
  const keyInFile = () => readFileSync(`${DATA_DIR}.key`, "utf8").trim();
  const embedded = await startProcess({ DATA_DIR });
  onTestFinished(() => embedded.stop());
  const { owner, agent, ids } = await fillWorkspace(embedded, "MovingHouse");
  const page = await owner.get(`/api/documents/${ids[1]}`);
  const command = (...args) => runCommand({ DATA_DIR }, ...args);

  const first = {
    key: keyInFile(),
    secret: await command("inbound-secret"),
    path: pathIn(await command("backup")),
  };
  await command("rotate-key");
  const second = {
    key: keyInFile(),
    secret: await command("inbound-secret"),
    path: pathIn(await command("backup")),
  };
  expect(second.key).not.toBe(first.key);
  expect(second.secret).toBe(first.secret);
  expect(await owner.get(`/api/documents/${ids[1]}`)).toEqual(page);
  expect(statSync(first.path).mode & 0o777).toBe(0o600);
  for (const secret of [first.key, Buffer.from(first.key, "base64"), "MovingHouse", owner.id, "documents"])
    expect(readFileSync(first.path).includes(secret)).toBe(false);
  await embedded.stop();

  const source = await newWorkspace().start({ DATA_DIR });
  const expected = await wholeDatabase(source).finally(() => source.stop());
  expect(expected.revisions.length).toBeGreaterThan(2);

  for (const [backup, keys] of [
    [first, { MASTER_KEY: first.key }],
    [first, { MASTER_KEY: second.key, OLD_MASTER_KEYS: first.key }],
    [second, { MASTER_KEY: second.key }],
  ]) {
    const env = { ...(await emptyStorage()), ...keys };
    expect(await runCommand(env, "restore", backup.path)).toContain("Restored 1 account");
    const target = await newWorkspace().start({ ...env, OLD_MASTER_KEYS: "" });
    onTestFinished(() => target.stop());
    expect(await wholeDatabase(target)).toEqual(expected);
    expect(target.services.inboundSecret).toBe(first.secret.trim());

    expect((await httpClient(target, owner.token).request("GET", "/api/me")).status).toBe(401);
    const again = await target.signIn(owner.email);
    expect(await again.get(`/api/documents/${ids[1]}`)).toEqual(page);
    const tools = httpClient(target, agent.token);
    await tools.post("/api/agent/search", { query: "Rewritten" });
    await tools.post("/api/agent/append_to_document", { id: ids[1], text: "Aardvark" });
    expect((await tools.post("/api/agent/search", { query: "aardvark" })).results).toMatchObject([
      { id: ids[1] },
    ]);
  }

  const stranger = { ...(await emptyStorage()), MASTER_KEY: randomBytes(32).toString("base64") };
  await expect(runCommand(stranger, "restore", first.path)).rejects.toThrow(/needs the master key \w{12}/);
}, 240_000);
