import { expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";

const workspace = testWorkspace();

async function commented() {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const list = `/api/documents/${await ada.writePage("Report", "Sales rose.")}/comments`;
  const { id } = await ada.post(list, { body: "add sources" });
  return { ada, agent, id, path: `/api/comments/${id}`, comments: async () => (await ada.get(list)).items };
}

test("a comment edited during a run waits for the next", async () => {
  const { ada, agent, id, path, comments } = await commented();
  const { run_id } = await agent.call("start_run");
  workspace.advanceClock(1000);
  await ada.patch(path, { body: "add two sources" });
  const answers = [{ comment_id: id, outcome: "done", reply: "Added one." }];
  await agent.call("finish_run", { run_id, summary: "Done.", answers });
  expect(await comments()).toMatchObject([{ state: "open", reply: null }]);
  expect((await agent.call("start_run")).comments).toMatchObject([{ body: "add two sources" }]);
});

test("runs get a comment again once it is reopened, and none that is resolved or deleted", async () => {
  const { ada, agent, id, path, comments } = await commented();
  const given = async () => (await agent.call("start_run")).comments;
  await ada.post(`${path}/resolve`);
  expect(await given()).toEqual([]);
  await ada.post(`${path}/reopen`);
  expect(await given()).toMatchObject([{ id }]);
  await ada.delete(path);
  expect([await given(), await comments()]).toEqual([[], []]);
});
