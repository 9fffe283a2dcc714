import { expect, test } from "vitest";
import { endOf } from "../../../../testing/model-server.ts";
import { addTask, commentedTask } from "../../../../testing/tasks.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { DAY, MINUTE, shifted } from "../../core/clock.ts";

const workspace = testWorkspace();
const runsOf = async (owner, task) => (await owner.get(`/api/runs?taskId=${task.id}`)).items;
const once = (milliseconds) => ({ type: "once", at: shifted(workspace.services.clock.now(), milliseconds) });

async function scanAfter(milliseconds, owner) {
  workspace.advanceClock(milliseconds);
  await owner.refresh();
  await workspace.runChore("scan-tasks");
}

// First, because jobs wake by the real clock and later tests move the server's.
test("a due task runs by itself", async () => {
  const ada = await workspace.signIn();
  const task = await addTask(ada, { schedule: once(3000) });
  await expect
    .poll(() => ada.get(`/api/tasks/${task.id}`), { timeout: 40_000 })
    .toMatchObject({ nextRunAt: null, lastRun: { status: "succeeded" } });
});

test("a task that is off has no next run, and bad schedules are refused", async () => {
  const ada = await workspace.signIn();
  const task = await addTask(ada);
  expect(await ada.patch(`/api/tasks/${task.id}`, { enabled: false })).toMatchObject({
    nextRunAt: null,
    title: "Digest",
  });
  expect((await ada.patch(`/api/tasks/${task.id}`, { enabled: true })).nextRunAt).toBe(task.nextRunAt);
  const { runs } = await ada.get(`/api/schedule-preview?${new URLSearchParams(task.schedule)}`);
  expect([runs.length, runs[0]]).toEqual([3, task.nextRunAt]);
  await expect(addTask(ada, { schedule: once(-MINUTE) })).rejects.toThrow("has passed");
  await expect(addTask(ada, { schedule: { type: "hourly", timeZone: "Mars/Base" } })).rejects.toThrow(
    "time zone such as",
  );
  await expect(addTask(ada, { schedule: { type: "daily", time: "24:00" } })).rejects.toThrow("such as 07:30");
});

test("with no model, a run says so and repeats no proposal", async () => {
  const ada = await workspace.signIn();
  const { task, folder, readComment } = await commentedTask(ada);
  const runs = [];
  for (const _ of [1, 2, 3]) runs.push(await endOf(ada, (await ada.post(`/api/tasks/${task.id}/run`)).id));
  expect(runs).toMatchObject(Array(3).fill({ status: "succeeded", usage: null }));
  expect(await readComment()).toMatchObject({
    state: "handled",
    handledByRunId: runs[0].id,
    outcome: "declined",
    reply: expect.stringContaining("No model was used"),
  });
  expect((await ada.get("/api/comments?kind=unanswered")).items).toMatchObject([{ body: "add sources" }]);
  const pages = (await ada.get("/api/documents")).items.filter(
    (page) => page.folderId === folder.id && page.authorKind === "agent",
  );
  expect(new Set(pages.map(({ title }) => title)).size).toBe(3);
  expect(pages.at(-1).title).toMatch(/^Digest · \d{4}-\d\d-\d\d$/);
  expect((await ada.get(`/api/documents/${pages.at(-1).id}`)).body).toMatch(
    /No model was used.*\/model\).*\[Report\].*add sources/s,
  );
  expect(await ada.get("/api/dashboard")).toMatchObject({ pendingMemories: 1, pendingSuggestions: 1 });
});

test("one agent claims a waiting task, within its own limits", async () => {
  const ada = await workspace.signIn();
  const { task, folder, comment, readComment } = await commentedTask(ada, { doneBy: "agent" });
  const queued = await ada.post(`/api/tasks/${task.id}/run`);
  const elsewhere = await ada.post("/api/folders", { name: "Elsewhere" });
  for (const [limits, code] of [
    [{ level: "read" }, "forbidden"],
    [{ folderIds: [elsewhere.id] }, "not_found"],
  ]) {
    const outsider = await ada.connectAgent(limits);
    expect((await outsider.call("start_run")).waiting_tasks).toEqual([]);
    expect((await outsider.refused("start_run", { task_id: task.id })).code).toBe(code);
  }
  const agent = await ada.connectAgent({ folderIds: [folder.id] });
  expect((await agent.call("start_run")).waiting_tasks).toEqual([{ id: task.id, title: "Digest" }]);
  const claims = await Promise.allSettled([1, 2, 3].map(() => agent.call("start_run", { task_id: task.id })));
  expect(claims.flatMap(({ value }) => value ?? [])).toMatchObject([
    {
      run_id: queued.id,
      task: { prompt: "Sum up the news.", folder: "Research" },
      comments: [{ id: comment.id }],
      waiting_tasks: [],
    },
  ]);
  expect((await ada.post(`/api/tasks/${task.id}/run`)).id).toBe(queued.id);

  const rival = await addTask(ada, { folderId: folder.id, doneBy: "agent" });
  expect((await agent.call("start_run", { task_id: rival.id })).comments).toEqual([]);
  await ada.post(`/api/documents/${comment.documentId}/comments`, { body: "too late for this run" });
  await agent.call("finish_run", { run_id: queued.id, summary: "Done." });
  expect(await readComment()).toMatchObject({
    state: "handled",
    outcome: "unanswered",
    handledByRunId: queued.id,
  });
  expect((await agent.call("start_run", { task_id: task.id })).comments).toMatchObject([
    { body: "too late for this run" },
  ]);
});

test("silence fails a task's run and closes a chat's, and a failed run is retried once", async () => {
  const ada = await workspace.signIn();
  const { task, readComment } = await commentedTask(ada, { doneBy: "agent", enabled: false });
  const agent = await ada.connectAgent();
  const chat = await agent.call("start_run");
  const { run_id } = await agent.call("start_run", { task_id: task.id });
  const statuses = () =>
    Promise.all([chat.run_id, run_id].map(async (id) => (await ada.get(`/api/runs/${id}`)).status));
  await scanAfter(20 * MINUTE, ada);
  expect(await statuses()).toEqual(["running", "running"]);
  await scanAfter(11 * MINUTE, ada);
  expect(await statuses()).toEqual(["succeeded", "failed"]);
  expect((await readComment()).state).toBe("open");

  const retry = await ada.post(`/api/runs/${run_id}/retry`);
  expect((await agent.call("start_run", { task_id: task.id })).comments).toHaveLength(1);
  await agent.call("finish_run", { run_id: retry.id, summary: "No luck.", failed: true });
  for (const id of [run_id, retry.id])
    expect((await ada.request("POST", `/api/runs/${id}/retry`)).status).toBe(409);
});

test("the owner is told once when nobody claims a task, and can give it to the built-in runner", async () => {
  const ada = await workspace.signIn();
  const task = await addTask(ada, { doneBy: "agent", enabled: false });
  const run = await ada.post(`/api/tasks/${task.id}/run`);
  await scanAfter(61 * MINUTE, ada);
  await scanAfter(61 * MINUTE, ada);
  expect(await workspace.sql("select event from notifications where owner_id = $1", [ada.id])).toEqual([
    { event: "task_unclaimed" },
  ]);
  await ada.patch(`/api/tasks/${task.id}`, { doneBy: "builtin" });
  expect((await endOf(ada, run.id)).status).toBe("succeeded");
});

test("a queued run whose job was lost is picked up", async () => {
  const ada = await workspace.signIn();
  const task = await addTask(ada, { doneBy: "agent", enabled: false });
  const run = await ada.post(`/api/tasks/${task.id}/run`);
  await workspace.sql("update tasks set done_by = 'builtin' where id = $1", [task.id]);
  await scanAfter(2 * MINUTE, ada);
  expect((await endOf(ada, run.id)).status).toBe("succeeded");
});

test("after three days of downtime an hourly task runs once", async () => {
  const ada = await workspace.signIn();
  const minutes = shifted(workspace.services.clock.now(), 30 * MINUTE).slice(14, 16);
  const task = await addTask(ada, { schedule: { type: "hourly", time: `00:${minutes}` } });
  await scanAfter(3 * DAY, ada);
  await endOf(ada, (await runsOf(ada, task))[0].id);
  await workspace.runChore("scan-tasks");
  expect(await runsOf(ada, task)).toMatchObject([{ status: "succeeded" }]);
  expect((await ada.get(`/api/tasks/${task.id}`)).nextRunAt).toBe(shifted(task.nextRunAt, 3 * DAY));
});
