import * as fc from "fast-check";
import { expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";

const workspace = testWorkspace();

test("whatever the owner changes between runs, a run gets exactly the kept memories", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  let written = 0;
  const fresh = () => ({ text: `Memory ${written++}`, kind: "fact" });
  const changes = {
    add: () => ada.post("/api/memories", fresh()),
    keep: (id) => ada.post(`/api/memories/${id}/keep`),
    discard: (id) => ada.post(`/api/memories/${id}/discard`),
    undo: (id) => ada.post("/api/memories/review", { ids: [id], state: "pending" }),
    edit: (id) => ada.patch(`/api/memories/${id}`, fresh()),
    erase: (id) => ada.delete(`/api/memories/${id}`),
  };
  const change = fc.tuple(fc.constantFrom("add", ...Object.keys(changes)), fc.nat());
  for (const round of await fc.sample(fc.array(change, { maxLength: 4 }), { seed: 1, numRuns: 25 })) {
    for (const [name, pick] of round) {
      const { items } = await ada.get("/api/memories");
      await (items.length > 0 ? changes[name](items[pick % items.length].id) : changes.add());
    }
    const { items } = await ada.get("/api/memories?state=kept");
    expect((await agent.call("start_run")).memories).toEqual(
      items.map(({ id, kind, text }) => ({ id, kind, text })),
    );
  }
});

test("a run's proposals raise one notification, and stop when the queue is full", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const propose = (number) => agent.call("propose_memory", { text: `Fact ${number}`, kind: "fact" });
  const first = await propose(0);
  await propose(1);
  await workspace.sql(
    `insert into memories (owner_id, id, text, text_hash, kind, state, created_at)
     select owner_id, gen_random_uuid(), text, copy, kind, state, created_at
     from memories, generate_series(1, 998) copy where id = $1`,
    [first.id],
  );
  await expect(propose(2)).rejects.toThrow("1000 memories already wait");
  await ada.post(`/api/memories/${first.id}/discard`);
  expect(await propose(2)).toMatchObject({ state: "pending" });
  expect(await workspace.sql("select event from notifications where owner_id = $1", [ada.id])).toEqual([
    { event: "memories_pending" },
  ]);
});

test("undoing Keep brings back only a memory that it replaced, and a proposal outlives its run", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const old = await ada.post("/api/memories", { text: "The budget is 10", kind: "fact" });
  const { run_id } = await agent.call("start_run");
  const replace = (text) => agent.call("propose_memory", { text, kind: "fact", replaces: old.id });
  const [first, second] = [await replace("The budget is 11"), await replace("The budget is 12")];
  const review = ({ id }, state) => ada.post("/api/memories/review", { ids: [id], state });
  const kept = async () => (await ada.get("/api/memories?state=kept")).items;

  await review(first, "kept");
  await review(second, "kept");
  await review(second, "pending");
  await agent.call("finish_run", { run_id, summary: "Done" });
  await ada.delete(`/api/runs/${run_id}`);
  expect(await kept()).toMatchObject([{ id: first.id, sourceRunId: null, proposed: true }]);
  await review(first, "pending");
  expect(await kept()).toMatchObject([{ id: old.id, proposed: false }]);
});
