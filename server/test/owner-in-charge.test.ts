import { briefText } from "@wiki/contract/brief-text";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { testWorkspace } from "../../testing/workspace.ts";
import { DAY, HOUR, MINUTE } from "../src/core/clock.ts";

const workspace = testWorkspace();

async function ownerWithAgent(rules = ["Be brief"], behaviour = "") {
  const ada = await workspace.signIn();
  const brief = await ada.put("/api/brief", { version: 0, name: "Mine", rules, behaviour });
  return { ada, brief, agent: await ada.connectAgent() };
}
const propose = (agent, text, more = {}) => agent.call("propose_memory", { text, kind: "fact", ...more });
const texts = async (ada, state) =>
  (await ada.get(`/api/memories?state=${state}`)).items.map(({ text }) => text);

test("a suggestion survives unrelated edits, goes out of date otherwise, and never breaks a limit", async () => {
  const { ada, brief, agent } = await ownerWithAgent(["Old"], "Be kind.\n\nBe clear.");
  const { run_id, brief: text } = await agent.call("start_run");
  expect(text).toBe(briefText(brief));
  expect((await agent.call("finish_run", { run_id, summary: "" })).next).toContain("suggest_brief_change");
  const suggest = async (patch) =>
    (await agent.call("suggest_brief_change", { run_id, reason: "Why", ...patch })).id;
  const [reworded, removal, addition] = [
    await suggest({ behaviour: "Be kind.\n\nBe very clear." }),
    await suggest({ remove_rule: "Old" }),
    await suggest({ add_rule: "New" }),
  ];
  expect(await suggest({ add_rule: "new" })).toBe(addition);

  const rules = Array.from({ length: 50 }, (_, index) => `Rule ${index}`);
  await ada.put("/api/brief", { ...brief, rules, behaviour: "Be warm.\n\nBe clear." });
  expect((await ada.request("PUT", "/api/brief", brief)).status).toBe(409);
  expect(await ada.post(`/api/suggestions/${reworded}/accept`)).toMatchObject({
    version: 3,
    behaviour: "Be warm.\n\nBe very clear.",
  });
  for (const id of [removal, addition])
    expect((await ada.request("POST", `/api/suggestions/${id}/accept`)).status).toBe(409);
  expect((await ada.get("/api/suggestions?state=pending")).items.map(({ outOfDate }) => outOfDate)).toEqual([
    expect.stringContaining("50 rules"),
    expect.stringContaining("not in the brief"),
  ]);

  const first = (await ada.get("/api/brief/versions")).items.at(-1);
  expect(await ada.post(`/api/brief/versions/${first.id}/restore`)).toEqual({ ...brief, version: 4 });
});

test("repeats are not queued, a similar memory is shown, and a replacement can be undone", async () => {
  const { ada, agent } = await ownerWithAgent();
  const old = await ada.post("/api/memories", { text: "The office is in Berlin.", kind: "fact" });
  expect(await propose(agent, " the OFFICE is in  Berlin")).toMatchObject({ id: old.id, state: "kept" });
  const moved = await propose(agent, "We moved to Lyon.", { replaces: old.id });
  await propose(agent, "The Berlin office has a garden.");
  await propose(agent, "Tea beats coffee.");
  expect((await ada.get("/api/memories?state=pending")).items.map(({ similar }) => similar?.id)).toEqual([
    undefined,
    old.id,
    old.id,
  ]);
  expect((await ada.get("/api/notifications")).items).toMatchObject([
    { event: "memories_pending", data: { screen: "Memory" } },
  ]);

  await ada.post("/api/memories/review", { ids: [moved.id], state: "kept" });
  expect(await texts(ada, "kept")).toEqual(["We moved to Lyon."]);
  await ada.post("/api/memories/review", { ids: [moved.id], state: "pending" });
  expect(await texts(ada, "kept")).toEqual(["The office is in Berlin."]);
  expect((await ada.get("/api/memories?state=pending&query=cofee")).items).toMatchObject([
    { text: "Tea beats coffee." },
  ]);
});

test("past its budget a run gets pinned and relevant memories, and a count of the rest", async () => {
  const { ada, agent } = await ownerWithAgent();
  const add = (text) => ada.post("/api/memories", { text, kind: "fact" });
  const [pinned, byFolder, byComment] = [
    await add("Always ".repeat(200)),
    await add("Acme pays late. ".repeat(99)),
    await add("Invoices are in euros. ".repeat(80)),
  ];
  await ada.patch(`/api/memories/${pinned.id}`, { pinned: true });
  for (let index = 0; index < 20; index++) await add(`${index} ${"filler ".repeat(280)}`);
  const folder = await ada.post("/api/folders", { name: "Acme" });
  await ada.post(`/api/documents/${await ada.writePage("Page", "", folder.id)}/comments`, {
    body: "Check the invoice",
  });

  const { memories, memories_left_out, run_id } = await agent.call("start_run", { folder: "Acme" });
  expect(
    memories
      .slice(0, 3)
      .map(({ id }) => id)
      .sort(),
  ).toEqual([pinned.id, byFolder.id, byComment.id]);
  expect(memories.map(({ text }) => text).join("").length).toBeLessThanOrEqual(24_000);
  expect([memories_left_out > 0, memories.length + memories_left_out]).toEqual([true, 23]);
  expect((await ada.get(`/api/memories/${pinned.id}/runs`)).items).toMatchObject([{ id: run_id }]);
});

test("no SQL under an agent's role changes the brief or a kept memory, or reads a pending one", async () => {
  const { ada, agent } = await ownerWithAgent();
  await ada.post("/api/memories", { text: "Kept", kind: "fact" });
  await propose(agent, "Pending");
  const asAgent = (statement) =>
    workspace.services.database.asUser(
      { userId: ada.id, role: "wiki_agent", writes: true },
      async ({ db }) => (await sql.raw(statement).execute(db)).rows,
    );
  expect(await asAgent("select text from memories")).toEqual([{ text: "Kept" }]);
  for (const statement of [
    "update memories set state = 'kept'",
    "delete from memories",
    "insert into memories (owner_id, id, text, text_hash, kind, state, created_at) select owner_id, gen_random_uuid(), text, 'x', kind, 'kept', now() from memories",
    "update brief_versions set version = 9",
    "delete from brief_versions",
    "insert into brief_versions select owner_id, id, 9, snapshot, source, created_at from brief_versions",
    "update suggestions set state = 'accepted'",
  ]) {
    await expect(asAgent(statement), statement).rejects.toMatchObject({ code: "42501" });
  }
});

test("a dismissed notice returns after six hours, while its count is above zero", async () => {
  const { ada, agent } = await ownerWithAgent();
  const { id } = await propose(agent, "Pending");
  const noticesAfter = async (milliseconds) => {
    workspace.advanceClock(milliseconds);
    await ada.refresh();
    return (await ada.get("/api/dashboard")).notices;
  };
  expect(await noticesAfter(0)).toEqual(["pendingMemories"]);
  await ada.post("/api/notices/pendingMemories/dismiss");
  expect(await noticesAfter(6 * HOUR - MINUTE)).toEqual([]);
  expect(await noticesAfter(2 * MINUTE)).toEqual(["pendingMemories"]);
  await ada.post(`/api/memories/${id}/discard`);
  expect(await noticesAfter(0)).toEqual([]);
});

test("notifications are pruned 30 days after being read, and unread ones stay", async () => {
  const { ada, agent } = await ownerWithAgent();
  const { run_id } = await propose(agent, "Pending");
  await ada.post("/api/notifications/read", { upTo: (await ada.get("/api/notifications")).items[0].id });
  await agent.call("finish_run", { run_id, summary: "" });
  const storedAfter = async (days) => {
    workspace.advanceClock(days * DAY);
    await workspace.runChore("prune-notifications");
    return (
      await workspace.sql("select event from notifications where owner_id = $1 order by id", [ada.id])
    ).map(({ event }) => event);
  };
  expect(await storedAfter(29)).toEqual(["memories_pending", "run_finished"]);
  expect(await storedAfter(2)).toEqual(["run_finished"]);
});
