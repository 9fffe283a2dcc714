import * as fc from "fast-check";
import { expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { onBehalfOf } from "../../core/actor.ts";
import { transact } from "../../core/transaction.ts";
import { loadDocument } from "../documents/read.ts";
import { reviseDocument } from "../documents/write.ts";

const workspace = testWorkspace();

async function setUp() {
  const owner = await workspace.signIn();
  const agent = await owner.connectAgent();
  const read = (id) => owner.get(`/api/documents/${id}`);
  return {
    owner,
    agent,
    read,
    undo: (id) => owner.post(`/api/runs/${id}/undo`),
    async edit(id, change, rest = {}) {
      const { version, body } = await read(id);
      await owner.post(`/api/documents/${id}/save`, { version, body: change(body), ...rest });
    },
    async run(work) {
      const { run_id } = await agent.call("start_run");
      const answers = await work();
      await agent.call("finish_run", {
        run_id,
        summary: "Worked",
        ...(Array.isArray(answers) && { answers }),
      });
      return run_id;
    },
  };
}

test("Undo run leaves exactly the owner's later edit", async () => {
  const { owner, agent, read, edit, run, undo } = await setUp();
  const first = await owner.writePage("First", "One.\n\nTwo.\n\nThree.\n");
  const second = await owner.writePage("Second", "Notes\n");
  const comment = await owner.post(`/api/documents/${first}/comments`, { body: "add sources" });
  let third;
  const id = await run(async () => {
    await agent.call("edit_document", { id: first, find: "One.", replace: "One, with a source." });
    await agent.call("append_to_document", { id: second, text: "More" });
    third = (await agent.call("create_document", { title: "Third", text: "New" })).id;
    await agent.call("propose_memory", { text: "Sources matter", kind: "fact" });
    return [{ comment_id: comment.id, outcome: "done", reply: "Added" }];
  });
  await edit(first, (body) => body.replace("Three.", "Three, says the owner."));

  const preview = await owner.get(`/api/runs/${id}/undo`);
  expect(preview.steps.map(({ effect }) => effect).sort()).toEqual([
    "reopened",
    "reverted",
    "reverted",
    "trashed",
    "withdrawn",
  ]);
  expect(await undo(id)).toMatchObject({ ...preview, left: [], undoneAt: expect.any(String) });
  expect((await read(first)).body).toBe("One.\n\nTwo.\n\nThree, says the owner.\n");
  expect((await read(second)).body).toBe("Notes\n");
  expect((await agent.refused("fetch", { id: third })).code).toBe("not_found");
  expect(await owner.get("/api/dashboard")).toMatchObject({ pendingMemories: 0, openComments: 1 });

  await edit(second, (body) => `${body}\nMore\n`);
  expect(await undo(id)).toMatchObject({ steps: [] });
  expect((await read(second)).body).toContain("More");
});

test("what cannot be reverted cleanly is left alone and stays listed", async () => {
  const { owner, agent, read, edit, run, undo } = await setUp();
  const [overlapped, purged] = [
    await owner.writePage("Overlapped", "Price: 1\n"),
    await owner.writePage("Purged", "Secret\n"),
  ];
  const made = {};
  const id = await run(async () => {
    await agent.call("edit_document", { id: overlapped, find: "1", replace: "2" });
    await agent.call("edit_document", { id: purged, find: "Secret", replace: "Redacted" });
    made.page = await agent.call("create_document", { title: "Used", text: "Draft" });
    made.memory = await agent.call("propose_memory", { text: "Keep me", kind: "fact" });
    made.mail = await agent.call("request_action", {
      action: "email.send",
      payload: { to: "a@example.com", subject: "Hi", text: "Hello" },
    });
    made.post = await agent.call("request_action", { action: "post", payload: {} });
  });
  await edit(overlapped, () => "Price: 3\n");
  await edit(made.page.id, () => "Mine now");
  await owner.delete(`/api/documents/${purged}/revisions`);
  await owner.post(`/api/memories/${made.memory.id}/keep`);
  expect(await owner.post(`/api/approvals/${made.mail.id}/approve`)).toMatchObject({ outcome: "mailbox" });
  await owner.post(`/api/approvals/${made.post.id}/approve`);

  expect((await owner.get(`/api/runs/${id}/receipt`)).left).toEqual([]);
  const preview = await owner.get(`/api/runs/${id}/undo`);
  const { left } = await undo(id);
  expect(left).toEqual(preview.left);
  expect(left.at(-1).about).toBe("a@example.com · Hi");
  expect(Object.fromEntries(left.map(({ text, reason }) => [text, reason]))).toEqual({
    Overlapped: "text_overlaps",
    Purged: "history_purged",
    Used: "used_since",
    "Keep me": "accepted",
    "email.send": "acted_on",
  });
  // Purging erases the run's part in a page, so undoing cannot bring the old text back.
  expect((await read(purged)).body).toBe("Redacted\n");
  await owner.delete(`/api/documents/${overlapped}/revisions`);
  expect(new Set((await owner.get(`/api/runs/${id}/receipt`)).left)).toEqual(new Set(left));
  expect([(await read(overlapped)).body, (await read(made.page.id)).body]).toEqual([
    "Price: 3\n",
    "Mine now",
  ]);
  expect((await agent.refused("claim_action", { id: made.post.id })).message).toContain("undone");
});

test("an open run is ended, and its titles, moves and folder names go back", async () => {
  const { owner, agent, read, edit, undo } = await setUp();
  const [home, away] = [
    await owner.post("/api/folders", { name: "Home" }),
    await owner.post("/api/folders", { name: "Away" }),
  ];
  const [page, renamed] = [
    await owner.writePage("Plan", "Text", home.id),
    await owner.writePage("Old", "Text"),
  ];
  const { run_id } = await agent.call("start_run");
  await transact(workspace.services, onBehalfOf(owner.id), "writes", async (tx) => {
    const cause = { run: { id: run_id, connectionId: agent.connectionId } };
    await reviseDocument(tx, await loadDocument(tx, page), { title: "Scheme", folderId: away.id }, cause);
    await reviseDocument(tx, await loadDocument(tx, renamed), { title: "New" }, cause);
  });
  for (const name of ["Hut", "House"]) await agent.call("rename_folder", { folder: home.id, name });
  await edit(renamed, (body) => body, { title: "Mine" });

  expect((await owner.request("DELETE", `/api/runs/${run_id}`)).status).toBe(409);
  expect(await undo(run_id)).toMatchObject({
    status: "succeeded",
    left: [{ text: "Mine", reason: "renamed_since" }],
  });
  expect(await read(page)).toMatchObject({ title: "Plan", folderId: home.id });
  expect((await owner.get("/api/folders")).items.map(({ name }) => name).sort()).toEqual(["Away", "Home"]);
  expect((await agent.refused("append_to_document", { id: page, text: "x", run_id })).code).toBe("not_found");
});

test("however runs and the owner take turns, undoing loses none of the owner's text", async () => {
  const { owner, read, edit, undo } = await setUp();
  const agents = [await owner.connectAgent(), await owner.connectAgent()];
  const turn = fc.record({ who: fc.constantFrom(0, 1, "owner"), at: fc.nat(20), replaces: fc.boolean() });
  const paragraphs = (body) =>
    body
      .split("\n\n")
      .map((line) => line.trim())
      .filter(Boolean);
  let cleanUndos = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(turn, { minLength: 3, maxLength: 7, size: "max" }),
      fc.boolean(),
      async (turns, lastFirst) => {
        const written = Array.from({ length: 10 }, (_, index) => `owner${index}x`);
        const id = await owner.writePage("Page", `${written.join("\n\n")}\n`);
        const runs = [(await agents[0].call("start_run")).run_id, (await agents[1].call("start_run")).run_id];
        const removedByRun = [[], []];
        for (const [index, { who, at, replaces }] of turns.entries()) {
          const all = paragraphs((await read(id)).body);
          const find = all[at % all.length];
          const text = who === "owner" ? `ownerturn${index}x` : `run${who}turn${index}x`;
          const replace = replaces ? text : `${find}\n\n${text}`;
          if (who === "owner") await edit(id, (body) => body.replace(find, replace));
          else await agents[who].call("edit_document", { id, find, replace });
          if (who !== "owner" && replaces && find.startsWith("owner")) removedByRun[who].push(find);
        }
        for (const who of lastFirst ? [1, 0] : [0, 1]) {
          const before = (await read(id)).body;
          const { left } = await undo(runs[who]);
          const after = (await read(id)).body;
          const owners = paragraphs(before).filter((line) => line.startsWith("owner"));
          expect(paragraphs(after).filter((line) => owners.includes(line))).toEqual(owners);
          if (left.length > 0) expect(after).toBe(before);
          else {
            expect(after).not.toContain(`run${who}`);
            expect(paragraphs(after)).toEqual(expect.arrayContaining(removedByRun[who]));
            if (after !== before) cleanUndos += 1;
          }
        }
      },
    ),
    { numRuns: 20, seed: 4 },
  );
  expect(cleanUndos).toBeGreaterThan(5);
}, 120_000);

test("the receipt and the log say what a run was given and did, without what is deleted or pending", async () => {
  const { owner, agent, read, edit, run } = await setUp();
  const [source, twin] = [
    await owner.writePage("Plan [v2]", "A\n"),
    await owner.writePage("Plan [v2]", "B\n"),
  ];
  const memory = await owner.post("/api/memories", { text: "Known", kind: "fact" });
  const comment = await owner.post(`/api/documents/${twin}/comments`, { body: "Extend" });
  const id = await run(async () => {
    for (const _ of [1, 2]) await agent.call("fetch", { id: source });
    for (const text of ["C", "D"]) await agent.call("append_to_document", { id: twin, text });
    await edit(twin, (body) => `Mine\n\n${body}`);
    await agent.call("append_to_document", { id: twin, text: "E" });
    await agent.call("propose_memory", { text: "Unreviewed", kind: "fact" });
    return [{ comment_id: comment.id, outcome: "done", reply: "Extended" }];
  });
  await agent.call("fetch", { id: twin });

  expect(await owner.get(`/api/runs/${id}/receipt`)).toMatchObject({
    agent: "Claude",
    pages: [{ id: source }],
    memories: [{ id: memory.id }],
    comments: [{ id: comment.id, handledByRunId: id, reply: "Extended" }],
    proposals: [{ kind: "memory", text: "Unreviewed", state: "pending" }],
    outputs: [
      {
        id: twin,
        spans: [
          { firstVersion: 2, lastVersion: 3 },
          { firstVersion: 5, lastVersion: 5 },
        ],
      },
    ],
  });
  const [{ logDocumentId }] = (
    await owner.get(`/api/runs?connectionId=${agent.connectionId}&status=succeeded`)
  ).items;
  const log = (await read(logDocumentId)).body;
  expect(log).toContain(`Done on [Plan \\[v2\\]](${workspace.url}/documents/${twin}): Extended`);
  expect(log).toContain("## Proposed for review\n\n- 1 memory");
  expect(log).not.toContain("Unreviewed");

  await owner.delete(`/api/documents/${source}`);
  expect((await owner.get(`/api/runs/${id}/receipt`)).pages).toEqual([]);
  await owner.delete(`/api/runs/${id}`);
  expect((await owner.get("/api/runs")).items).toEqual([]);
  expect((await read(twin)).body).toContain("E");
  expect((await agent.refused("fetch", { id: logDocumentId })).code).toBe("not_found");
});
