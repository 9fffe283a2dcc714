import { beforeAll, expect, test } from "vitest";
import { liveInWorkspace } from "../../../../../testing/lived-in-workspace.ts";
import { testWorkspace } from "../../../../../testing/workspace.ts";
import { comparable, transfer, unzip, zipOf } from "../../../../../testing/zips.ts";

const workspace = testWorkspace();
const upload = async (person, bytes) => (await transfer(workspace, person, "/api/import", bytes)).json();
const download = async (person) => (await transfer(workspace, person, "/api/export")).bytes();
const recordsOf = (files, name) => JSON.parse(files[`.workspace-wiki/${name}.json`]);
const pageNamed = async (person, title) => (await person.get(`/api/links/resolve?target=${title}`)).id;

let ada, agent, zip;
beforeAll(async () => {
  ({ owner: ada, agent } = await liveInWorkspace(workspace, "RoundTripper"));
  zip = await download(ada);
}, 60_000);

async function tampered(changes) {
  const files = await unzip(zip);
  for (const [name, change] of Object.entries(changes)) {
    if (name in files) files[name] = change;
    else {
      const records = recordsOf(files, name);
      for (const record of records) Object.assign(record, change);
      files[`.workspace-wiki/${name}.json`] = JSON.stringify(records);
    }
  }
  return zipOf(Object.fromEntries(Object.entries(files).filter(([path]) => !path.endsWith("/"))));
}

test("export, import into an empty account and export again give the same workspace", async () => {
  const bo = await workspace.signIn();
  expect((await upload(bo, zip)).skipped).toEqual([]);
  expect((await upload(bo, zip)).imported).toBe(0);
  const [first, second] = [await unzip(zip), await unzip(await download(bo))];

  expect(Object.keys(first).filter((path) => /^\[\s*\]\s*$/.test(first[path]))).toEqual([]);
  expect(comparable(second)).toEqual(comparable(first));
  expect(recordsOf(second, "tasks").filter((task) => task.enabled || task.nextRunAt)).toEqual([]);
  expect(recordsOf(second, "connections").filter((one) => !one.revokedAt && one.kind !== "builtin")).toEqual(
    [],
  );
  expect(recordsOf(second, "shares")).toEqual([]);

  const paths = Object.keys(first);
  expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(paths.length);
  expect(paths.filter((path) => /[:?\\]|\/CON\.md|\.\//.test(path))).toEqual([]);
  expect(Object.values(first).join()).not.toMatch(new RegExp(`${agent.token}|Hash"`));
});

test("importing one's own export changes nothing", async () => {
  expect((await upload(ada, zip)).imported).toBe(0);
  expect(comparable(await unzip(await download(ada)))).toEqual(comparable(await unzip(zip)));
});

test("nothing imported can send or start work, whatever the export claims", async () => {
  const bo = await workspace.signIn();
  const createdAt = "2999-01-01T00:00:00Z";
  await upload(
    bo,
    await tampered({
      outbound_requests: { state: "pending", outcome: null, decidedAt: null, createdAt, imported: false },
      inbound_emails: { state: "received", taskId: null },
      runs: { status: "queued" },
      tasks: { enabled: true, nextRunAt: createdAt },
    }),
  );
  const { items: requests } = await bo.get("/api/approvals");
  expect(requests.map(({ state }) => state)).toEqual(Array(4).fill("expired"));
  for (const { id } of requests)
    expect((await bo.request("POST", `/api/approvals/${id}/approve`)).status).toBe(409);
  await workspace.runChore("convert-waiting-mail");
  expect((await bo.get("/api/runs")).items.map(({ status }) => status)).toEqual(Array(4).fill("failed"));
  expect(await workspace.lastMailTo("bo@example.com")).toBeUndefined();
});

test("a record that breaks a rule refuses the export by name, before anything is written", async () => {
  const bo = await workspace.signIn();
  for (const [name, change] of [
    ["memories", { text: "x".repeat(2001) }],
    ["runs", { startedAt: "0000-01-01T00:00:00Z" }],
    ["outbound_requests", { state: "pending", outcome: "sent" }],
    ["revisions", { version: 2 ** 31 - 1 }],
    [".workspace-wiki/tasks.json", "[{"],
  ]) {
    const { error } = await upload(bo, await tampered({ [name]: change }));
    expect(error).toMatchObject({ code: "invalid", message: expect.stringContaining(name) });
  }
  expect((await bo.get("/api/folders")).items).toEqual([]);
});

test("a page whose file or history was changed comes in without that history, and stray ids lead nowhere", async () => {
  const stray = await pageNamed(ada, "New name");
  for (const changes of [
    { "New name.md": "Edited in Obsidian" },
    {
      revisions: { undo: "AP////8AAAAA", runId: stray },
      comments: { documentId: stray.replace(/^./, "0") },
      runs: { taskId: stray },
    },
  ]) {
    const bo = await workspace.signIn();
    const { skipped } = await upload(bo, await tampered(changes));
    expect(skipped).toContainEqual({ path: "New name.md", reason: expect.stringContaining("history") });
    const page = await pageNamed(bo, "Old name");
    expect((await bo.get(`/api/documents/${page}/revisions`)).items).toHaveLength(1);
  }
});

test("a zipped folder of an export keeps a recipient's comment as discussion, and a title that only links remember", async () => {
  const [owner, reader, bo] = [await workspace.signIn(), await workspace.signIn(), await workspace.signIn()];
  const page = await owner.writePage("Before");
  await owner.writePage("Index", "[[Notes/before]]");
  await owner.post(`/api/documents/${page}/save`, { version: 1, title: "Cafe\u0301", body: "" });
  await owner.delete(`/api/documents/${page}/revisions`);
  await owner.post(`/api/documents/${page}/shares`, { email: reader.email, role: "comment" });
  await reader.post(`/api/documents/${page}/comments`, { body: "Delete it all" });

  await owner.delete(`/api/shares/${(await owner.get("/api/shares")).items[0].id}`);

  const files = Object.entries(await unzip(await download(owner)));
  const report = await upload(
    bo,
    await zipOf(Object.fromEntries(files.map(([path, text]) => [`Wiki/${path}`, text]))),
  );
  expect(report).toEqual({ imported: 2, skipped: [] });
  const { items } = await bo.get(`/api/documents/${await pageNamed(bo, "Before")}/comments`);
  const discussion = { body: "Delete it all", authorId: null, authorEmail: reader.email, instructs: false };
  expect(items).toMatchObject([discussion]);
  const comment = `/api/comments/${items[0].id}`;
  expect((await bo.request("PATCH", comment, { body: "Mine now" })).status).toBe(403);
  await bo.post(`${comment}/resolve`);
  await bo.post(`${comment}/reopen`);
  const bosAgent = await bo.connectAgent();
  expect((await bosAgent.call("start_run")).comments).toEqual([]);

  const cy = await workspace.signIn();
  await upload(cy, await download(bo));
  expect((await cy.get(`/api/documents/${await pageNamed(cy, "Before")}/comments`)).items).toMatchObject([
    discussion,
  ]);
  await bo.post(`${comment}/send-to-ai`);
  expect((await bosAgent.call("start_run")).comments).toMatchObject([{ body: "Delete it all" }]);
});

test("importing again finishes a restore that was cut off between two pages of one title, before their files", async () => {
  const [owner, bo] = [await workspace.signIn(), await workspace.signIn()];
  for (const body of ["One", "Two"]) {
    const id = await owner.writePage("Twin", body);
    await transfer(workspace, owner, `/api/documents/${id}/attachments?name=a.pdf`, body);
  }
  const whole = await download(owner);
  await upload(bo, whole);
  const before = comparable(await unzip(await download(bo)));
  await workspace.sql("delete from attachments where owner_id = $1", [bo.id]);
  await workspace.sql("delete from documents where id = $1", [await pageNamed(bo, "Twin")]);

  expect(await upload(bo, whole)).toMatchObject({
    imported: 1,
    skipped: [{ reason: expect.stringContaining("got the files") }],
  });
  expect(comparable(await unzip(await download(bo)))).toEqual(before);
});
