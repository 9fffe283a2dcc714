import { randomBytes } from "node:crypto";
import fs, { mkdtempSync, renameSync, statSync, writeFileSync } from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { expect, inject, onTestFinished, test, vi } from "vitest";
import { startProcess } from "../../testing/process.ts";
import { emptyStorage, newWorkspace } from "../../testing/workspace.ts";

const oneSentence = (start) => new RegExp(`^${start}[^\\n]*\\.\\n$`);

test("a taken port, a second process, a wrong key and a lost key each stop the start with one sentence", async () => {
  const DATA_DIR = join(mkdtempSync(join(inject("storage").folder, "fresh-")), "data");
  const first = await startProcess({ DATA_DIR });
  onTestFinished(() => first.stop());
  expect(first.output).toContain("Back it up");
  expect(statSync(`${DATA_DIR}.key`).mode & 0o777).toBe(0o600);

  await expect(startProcess({ DATA_DIR, PORT: new URL(first.url).port })).rejects.toThrow(
    oneSentence("Port \\d+ is already in use"),
  );
  await expect(startProcess({ DATA_DIR })).rejects.toThrow(oneSentence("Another process is using"));
  await first.stop("SIGKILL");

  const MASTER_KEY = randomBytes(32).toString("base64");
  await expect(startProcess({ DATA_DIR, MASTER_KEY })).rejects.toThrow(
    oneSentence("The master key does not open"),
  );
  renameSync(`${DATA_DIR}.key`, `${DATA_DIR}.lost`);
  await expect(startProcess({ DATA_DIR })).rejects.toThrow(
    oneSentence("The key to the data in .* is missing"),
  );
}, 180_000);

test("a damaged database stops the start with what to do", async () => {
  const env = await emptyStorage();
  writeFileSync(join(env.DATA_DIR, "postgres/global/pg_control"), randomBytes(8192));
  await expect(startProcess(env)).rejects.toThrow(oneSentence("The database in .* restore a backup"));
}, 180_000);

test("a commit reaches the disk before it is acknowledged", async () => {
  const workspace = await newWorkspace().start(await emptyStorage());
  const ada = await workspace.signIn();
  const fdatasync = vi.spyOn(fs, "fdatasyncSync");
  syncBuiltinESMExports();
  onTestFinished(async () => {
    fdatasync.mockRestore();
    syncBuiltinESMExports();
    await workspace.stop();
  });
  for (let page = 0; page < 20; page++) {
    fdatasync.mockClear();
    await ada.writePage("Durable");
    expect(fdatasync).toHaveBeenCalled();
  }
});
