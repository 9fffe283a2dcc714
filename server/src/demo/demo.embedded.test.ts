import { existsSync, mkdtempSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, inject, onTestFinished, test } from "vitest";
import { httpClient } from "../../../testing/clients.ts";
import { startProcess } from "../../../testing/process.ts";

test("the demo ignores the real settings, signs in by its link and leaves nothing behind", async () => {
  const TMPDIR = mkdtempSync(join(inject("storage").folder, "demo-"));
  const DATA_DIR = join(TMPDIR, "real");
  const server = await startProcess(
    { TMPDIR, DATA_DIR, DATABASE_URL: "not even valid", SMTP_URL: "nor this" },
    [process.execPath, join(import.meta.dirname, "../cli.ts"), "--demo"],
  );
  onTestFinished(() => server.stop("SIGKILL"));
  const token = /#token=(\S+)/.exec(server.output)[1];
  const { accessToken } = await httpClient(server).post("/api/auth/link/confirm", { token });
  const alex = httpClient(server, accessToken);

  expect(await alex.get("/api/dashboard")).toMatchObject({
    pendingApprovals: 1,
    nextRunAt: expect.any(String),
  });
  const statuses = async () => (await alex.get("/api/runs")).items.map(({ status }) => status);
  await expect.poll(statuses, { timeout: 30_000 }).toEqual(Array(5).fill("succeeded"));
  expect(server.output).not.toContain('"level":"error"');
  expect(existsSync(DATA_DIR)).toBe(false);

  await server.stop("SIGINT");
  expect(readdirSync(TMPDIR).filter((name) => name.startsWith("workspace-wiki"))).toEqual([]);
}, 120_000);
