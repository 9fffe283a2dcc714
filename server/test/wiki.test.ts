import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { testWorkspace } from "../../testing/workspace.ts";
import { DAY, MINUTE } from "../src/core/clock.ts";

const workspace = testWorkspace();

async function newPage(body = "", title = "Plan") {
  const ada = await workspace.signIn();
  const id = await ada.writePage(title, body);
  const path = `/api/documents/${id}`;
  const read = () => ada.get(path);
  return {
    ada,
    id,
    path,
    read,
    save: async (change, as = ada) => as.post(`${path}/save`, { version: (await read()).version, ...change }),
    versions: async () => (await ada.get(`${path}/revisions`)).items.map(({ version }) => version),
  };
}

describe("folders", () => {
  test("a folder is renamed and moved, but not into itself or onto a sibling's name", async () => {
    const ada = await workspace.signIn();
    const a = await ada.post("/api/folders", { name: "A" });
    const b = await ada.post("/api/folders", { name: "B", parentId: a.id });
    const change = async (id, body) => (await ada.request("PATCH", `/api/folders/${id}`, body)).status;
    expect(await change(a.id, { parentId: b.id })).toBe(400);
    expect(await change(b.id, { name: " a " })).toBe(200);
    expect(await change(b.id, { parentId: null })).toBe(409);
    expect(await change(b.id, { name: "C", parentId: null })).toBe(200);
  });

  test("deleting a folder moves its pages, subfolders and tasks", async () => {
    const ada = await workspace.signIn();
    const folder = (name, parentId) => ada.post("/api/folders", { name, parentId });
    const { id } = await folder("Work");
    await Promise.all([folder("Work", id), folder("Notes", id), folder("Notes")]);
    const [page, trashed] = [await ada.writePage("Kept", "text", id), await ada.writePage("Old", "", id)];
    await ada.delete(`/api/documents/${trashed}`);
    const schedule = { type: "hourly", timeZone: "UTC" };
    await ada.post("/api/tasks", { title: "Digest", prompt: "Sum up", schedule, folderId: id });
    expect((await ada.request("DELETE", `/api/folders/${id}`, { moveTo: id })).status).toBe(400);

    await ada.delete(`/api/folders/${id}`);
    expect((await ada.get("/api/folders")).items.map(({ name }) => name)).toEqual([
      "Notes",
      "Notes (2)",
      "Work",
    ]);
    expect(await ada.get(`/api/documents/${page}`)).toMatchObject({ folderId: null, version: 2 });
    expect((await ada.get("/api/tasks")).items).toMatchObject([
      { folderId: null, enabled: false, nextRunAt: null },
    ]);
    await ada.post(`/api/documents/${page}/save`, { version: 2, body: "later" });
    expect(await ada.get(`/api/documents/${page}/revisions/1`)).toMatchObject({ body: "text", folderId: id });
    const refused = await ada.request("POST", `/api/documents/${page}/save`, {
      version: 3,
      body: "",
      folderId: id,
    });
    expect(refused.body.error.details).toEqual({ reason: "folder_deleted" });
  });

  test("a limited connection makes, renames and moves only inside its folders", async () => {
    const ada = await workspace.signIn();
    const given = await ada.post("/api/folders", { name: "Q3/Q4" });
    await ada.post("/api/folders", { name: "Private" });
    const id = await ada.writePage("Plan", "", given.id);
    const agent = await ada.connectAgent({ folderIds: [given.id] });
    await agent.call("create_folder", { folder: "Q3/Q4/Drafts" });
    expect(await agent.call("rename_folder", { folder: "q3/q4/drafts", name: "Done" })).toMatchObject({
      path: "Q3/Q4/Done",
    });
    expect([
      (await agent.refused("create_folder", { folder: "Private/Mine" })).code,
      (await agent.refused("rename_folder", { folder: "Private", name: "X" })).code,
      (await agent.refused("rename_folder", { folder: given.id, name: "Private" })).code,
      (await agent.refused("update_document", { id, version: 1, folder: "" })).code,
    ]).toEqual(["forbidden", "not_found", "forbidden", "forbidden"]);
  });
});

describe("history", () => {
  test("one device's auto-saves collapse, but not across a deletion, another device, Save or five minutes", async () => {
    const { ada, save, versions } = await newPage();
    const long = "word ".repeat(100);
    for (const body of ["a", "ab", long]) await save({ body, auto: true });
    expect(await versions()).toEqual([4, 1]);
    await save({ body: "word", auto: true });
    await save({ body: "word 1", auto: true }, await workspace.signIn(ada.email));
    await save({ body: "word 12", auto: true });
    await save({ body: "word 12" });
    await save({ body: "word 123", auto: true });
    workspace.advanceClock(5 * MINUTE);
    await save({ body: "word 1234", auto: true });
    expect(await versions()).toEqual([9, 8, 7, 6, 5, 4, 1]);
  });

  test("every revision that is listed reads back as it was saved", async () => {
    const text = fc.string({ unit: fc.constantFrom("a", "é", "😀", "\n", "long ".repeat(50)), maxLength: 4 });
    const saves = fc.array(fc.record({ body: text, auto: fc.boolean() }), { minLength: 6, maxLength: 12 });
    const ada = await workspace.signIn();
    await fc.assert(
      fc.asyncProperty(saves, async ([first, ...rest]) => {
        const id = randomUUID();
        const path = `/api/documents/${id}`;
        await ada.post(`${path}/save`, { version: 0, ...first });
        // Starting just short of a snapshot, so that the saves cross one.
        await workspace.sql("update documents set version = 97 where id = $1", [id]);
        await workspace.sql("update revisions set version = 97 where document_id = $1", [id]);
        let version = 97;
        const bodies = { [version]: first.body };
        for (const save of rest) {
          ({ version } = await ada.post(`${path}/save`, { version, ...save }));
          bodies[version] = save.body;
        }
        for (const listed of (await ada.get(`${path}/revisions`)).items) {
          expect((await ada.get(`${path}/revisions/${listed.version}`)).body).toBe(bodies[listed.version]);
        }
      }),
      { seed: 1, numRuns: 8 },
    );
  });

  test("a repeated save gets its first answer, after a collapse and after changing nothing", async () => {
    const { ada, path, save, read } = await newPage("a");
    const idle = { version: 1, body: "a", saveId: randomUUID() };
    const typed = { version: 1, body: "ab", auto: true, saveId: randomUUID() };
    const send = async () => [await ada.post(`${path}/save`, idle), await ada.post(`${path}/save`, typed)];
    const first = await send();
    await save({ body: "abc", auto: true });
    expect(await send()).toEqual(first);
    expect((await read()).body).toBe("abc");
  });

  test("a revision or a draft set aside is restored, until history is purged", async () => {
    const { ada, path, save, read, versions } = await newPage("first");
    await save({ title: "Later", body: "second" });
    for (const _ of [1, 2]) await ada.post(`${path}/set-aside`, { title: "Mine", body: "draft" });
    const drafts = (await ada.get(`${path}/set-aside`)).items;
    expect([drafts.length, (await read()).version]).toEqual([1, 2]);
    await ada.post(`${path}/revisions/1/restore`);
    expect(await read()).toMatchObject({ title: "Plan", body: "first", version: 3 });
    await ada.post(`${path}/set-aside/${drafts[0].id}/restore`);
    expect((await read()).body).toBe("draft");

    await ada.delete(`${path}/revisions`);
    expect([await versions(), (await ada.get(`${path}/set-aside`)).items]).toEqual([[4], []]);
    expect(await ada.get(`${path}/revisions/3`)).toMatchObject({ version: 0, body: "" });
  });

  test("an agent's edit stays unseen until the owner reads it", async () => {
    const { ada, id, path, save, read } = await newPage("a");
    await save({ body: "b" });
    await (await ada.connectAgent()).call("append_to_document", { id, text: "c" });
    await ada.patch(path, { title: "Renamed" });
    expect(await read()).toMatchObject({ seenVersion: 2, unseenAgentEdit: true });
    await ada.post(`${path}/read`, { version: 4 });
    expect(await read()).toMatchObject({ seenVersion: 4, unseenAgentEdit: false });
  });
});

describe("links", () => {
  const resolve = async (ada, target) =>
    (await ada.get(`/api/links/resolve?${new URLSearchParams({ target })}`)).id;

  test("a former title still leads to its page, until another page takes it", async () => {
    const { ada, id, path } = await newPage("", "Café");
    await ada.patch(path, { title: "A/B tests" });
    expect([
      await resolve(ada, "CAFÉ.md"),
      await resolve(ada, "a/b tests"),
      await resolve(ada, "Tea"),
    ]).toEqual([id, id, null]);
    const successor = await ada.writePage("Café");
    expect(await resolve(ada, "Café")).toBe(successor);
    expect((await ada.get("/api/links/complete?query=cafe")).items).toMatchObject([
      { id: successor, target: "Café" },
    ]);
    await ada.delete(`/api/documents/${successor}`);
    await ada.delete("/api/trash");
    expect((await ada.get("/api/links/complete?query=cafe")).items).toEqual([]);
  });

  test("backlinks follow edits and renames, tell namesakes apart and skip code", async () => {
    const { ada, path } = await newPage();
    await ada.writePage("Plan", "", (await ada.post("/api/folders", { name: "Acme" })).id);
    const direct = await ada.writePage("Direct", "See [[plan#Risks|this]] and [[Plan]].");
    await ada.writePage("Namesake", "[[Acme/Plan]]");
    const code = await ada.writePage("Code", "`[[Plan]]`\n\n```\n[[Plan]]\n```");
    const backlinks = async () => (await ada.get(`${path}/backlinks`)).items.map(({ title }) => title);
    expect(await backlinks()).toEqual(["Direct"]);
    const agent = await ada.connectAgent();
    await agent.call("append_to_document", { id: code, text: "[[Plan]]" });
    await agent.call("edit_document", { id: direct, find: "[[Plan]]", replace: "more" });
    expect(await backlinks()).toEqual(["Direct", "Code"]);
    await agent.call("edit_document", { id: direct, find: "plan", replace: "other" });
    expect(await backlinks()).toEqual(["Code"]);
  });
});

describe("agents' edits", () => {
  test("sixteen agents making ten appends each lose none of the 160", async () => {
    const { ada, id, read } = await newPage();
    const agents = await Promise.all(Array.from({ length: 16 }, () => ada.connectAgent()));
    const lines = agents.map((_, agent) => Array.from({ length: 10 }, (_, line) => `${agent}.${line}`));
    await Promise.all(
      agents.map(async (agent, index) => {
        for (const text of lines[index]) await agent.call("append_to_document", { id, text });
      }),
    );
    const { body, version } = await read();
    expect([body.split("\n").sort(), version]).toEqual([lines.flat().sort(), 161]);
  }, 120_000);

  test.each(["\n", "\r\n"])("sections are read and changed, with %j line ends", async (lineEnd) => {
    const lines = (text) => text.replaceAll("\n", lineEnd);
    const top = "---\ntags: a\n---\n# Plan\n\n## Risks\n\n";
    const { ada, id, read } = await newPage(
      lines(`${top}\`\`\`\n# Costs\n\`\`\`\n\nCosts\n=====\n## Risks\nfew\n`),
    );
    const agent = await ada.connectAgent();
    const { message } = await agent.refused("edit_document", { id, section: "risks", replace: "" });
    expect(message).toContain('"Plan > Risks" (line 6), "Costs > Risks" (line 14)');
    expect((await agent.refused("fetch", { id, section: "tags: a" })).message).toContain("no such section");
    expect((await agent.call("fetch", { id, section: "Costs" })).text).toBe(
      lines("Costs\n=====\n## Risks\nfew\n"),
    );
    await agent.call("edit_document", { id, section: "Plan > Risks", replace: "- $&\n" });
    await agent.call("append_to_document", { id, section: "# Plan", text: "- late" });
    await agent.call("edit_document", { id, section: "Costs > Risks", replace: "## Risks\nmany\n" });
    expect((await read()).body).toBe(lines(`${top}- $&\n- late\n\nCosts\n=====\n## Risks\nmany\n`));
  });

  test("a long page comes in parts that join exactly, and a change between them is noticed", async () => {
    const body = `${"A line of prose.\n".repeat(3000)}${"😀字".repeat(9000)}`;
    const { ada, id, save } = await newPage(body);
    const agent = await ada.connectAgent();
    const parts = [await agent.call("fetch", { id })];
    while (parts.at(-1).next_cursor)
      parts.push(await agent.call("fetch", { id, cursor: parts.at(-1).next_cursor }));
    expect(parts.map(({ text }) => text).join("")).toBe(body);
    expect(parts.filter(({ text }) => !text.isWellFormed() || Buffer.byteLength(text) > 25_000)).toEqual([]);
    await save({ body: `${body}!` });
    expect((await agent.refused("fetch", { id, cursor: parts[0].next_cursor })).code).toBe("conflict");
  });

  test("a rewrite needs the version that was read and a free title, and run logs stay as they are", async () => {
    const { ada, id, read } = await newPage("old");
    await ada.writePage("Taken");
    const agent = await ada.connectAgent();
    expect((await agent.refused("update_document", { id, version: 1, title: "taken" })).code).toBe(
      "conflict",
    );
    const { run_id } = await agent.call("update_document", { id, version: 1, text: "new", folder: "Done" });
    expect((await agent.refused("update_document", { id, version: 1, text: "stale" })).code).toBe("conflict");
    expect(await read()).toMatchObject({ body: "new", folderId: expect.any(String) });
    const log = (await agent.call("finish_run", { run_id, summary: "Done" })).url.split("/").at(-1);
    expect((await agent.refused("append_to_document", { id: log, text: "x" })).code).toBe("forbidden");
  });
});

test("a page in Trash refuses saves, can be restored, and is erased after 30 days", async () => {
  const { ada, id, path, read } = await newPage("text");
  const obstacle = async () =>
    (await ada.request("POST", `${path}/save`, { version: 1, body: "x" })).body.error.details.reason;
  const trashAfter = async (days) => {
    workspace.advanceClock(days * DAY);
    await Promise.all([workspace.runChore("sweep-trash"), ada.refresh()]);
    return (await ada.get("/api/trash")).items;
  };
  expect((await ada.request("DELETE", `/api/trash/${id}`)).status).toBe(404);
  await ada.delete(path);
  expect(await obstacle()).toBe("trashed");
  await ada.post(`${path}/restore`);
  expect((await read()).body).toBe("text");
  await ada.delete(path);
  expect(await trashAfter(29)).toMatchObject([{ id }]);
  expect(await trashAfter(1)).toEqual([]);
  expect(await obstacle()).toBe("page_deleted");
});
