import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "@playwright/test";
import { root, run } from "../scripts/commands.ts";
import { startProcess } from "../testing/process.ts";

// `npm test` puts Node 24 first on the path. The installed command gets the Node that the machine came with.
const PATH = [dirname(process.env.npm_node_execpath ?? process.execPath), process.env.PATH].join(delimiter);

test("the installed package runs the main loop, outside the checkout", async ({ page }) => {
  test.setTimeout(600_000);
  const folder = mkdtempSync(join(tmpdir(), "wiki-package-"));
  // A git URL installs and builds everything afresh, which takes minutes, so it is tried on request.
  const fromGit = process.env.PACKAGE_FROM === "git";
  if (!fromGit) await run("npm", ["pack", "--pack-destination", folder]);
  const source = fromGit ? `git+${pathToFileURL(root)}` : `./${readdirSync(folder)[0]}`;
  writeFileSync(join(folder, "package.json"), "{}");
  await run("npm", ["install", "--prefer-offline", "--no-audit", "--prefix", folder, source], {
    cwd: folder,
    env: { PATH },
  });

  const command = join(folder, "node_modules/.bin/workspace-wiki");
  const env = { ...process.env, PATH, XDG_CACHE_HOME: join(folder, "cache"), DATA_DIR: join(folder, "data") };
  const say = (...args) => run(command, args, { cwd: folder, env });
  const help = await say("--help");
  expect(existsSync(/see (.+)\.$/m.exec(help)[1])).toBe(true);
  expect(await say("--version")).toMatch(/^\d+\.\d+\.\d+$/m);
  await expect(run(command, [], { env: { ...env, PORT: "many" } })).rejects.toThrow(
    "The setting PORT must be",
  );

  const server = await startProcess(env, [command]);
  try {
    const owner = await server.signIn();
    const agent = await owner.connectAgent();
    const { id } = await agent.call("create_document", {
      title: "Report",
      text: "# Sales\n\nThey rose. [[Plan]]\n",
    });
    const comment = await owner.post(`/api/documents/${id}/comments`, { body: "add sources" });
    const { run_id, comments } = await agent.call("start_run");
    expect(comments).toMatchObject([{ id: comment.id }]);
    await agent.call("append_to_document", { id, section: "Sales", text: "Source: the annual report" });
    await agent.call("finish_run", {
      run_id,
      summary: "Done",
      answers: [{ comment_id: comment.id, outcome: "done", reply: "Added" }],
    });
    expect((await agent.call("search", { query: "annual" })).results).toMatchObject([{ id }]);

    // Libraries that load late must work from the bundle too: jobs, mail, schedules and zips.
    const { taskId } = await owner
      .post("/api/inbox/sample")
      .then(async () => (await owner.get("/api/inbox")).items[0]);
    await expect
      .poll(async () => (await owner.get(`/api/runs?taskId=${taskId}`)).items[0]?.status)
      .toBe("succeeded");
    const headers = { authorization: `Bearer ${owner.token}` };
    const body = await (await fetch(`${server.url}/api/export`, { headers })).arrayBuffer();
    expect((await fetch(`${server.url}/api/import`, { method: "POST", headers, body })).status).toBe(200);
    expect(await say("backup")).toContain(".wikibackup");

    await page.request.post(`${server.url}/api/auth/link`, { data: { email: owner.email } });
    await page.goto(/http\S+/.exec((await server.lastMailTo(owner.email)).text)[0]);
    await page.getByRole("button", { name: "Continue" }).click();
    await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
    await page.goto(`${server.url}/documents/${id}`);
    await expect(page.getByText("Source: the annual report").first()).toBeVisible();
    expect(server.output).not.toContain('"level":"error"');
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});
