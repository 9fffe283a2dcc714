import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";

const workspace = testWorkspace();
const SECRET = "Zanzibar";
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIME = /\d{4}-\d\d-\d\d([T ]\d\d[:.]\d\d([:.\d]*Z)?)?/g;

/** An account with an open folder. With `secrets`, it has one of every kind of record outside that folder. */
async function account({ secrets }) {
  const owner = await workspace.signIn();
  const open = await owner.post("/api/folders", { name: "Open" });
  const page = await owner.writePage("Notes", "The harbour plan. See [[Hidden plan]].", open.id);
  const agent = await owner.connectAgent({ folderIds: [open.id] });
  return {
    owner,
    agent,
    page,
    hidden: secrets ? await addSecrets(owner) : Array.from({ length: 8 }, () => randomUUID()),
  };
}

async function addSecrets(owner) {
  const folder = await owner.post("/api/folders", { name: "Closed" });
  await owner.post("/api/folders", { name: SECRET, parentId: folder.id });
  const page = await owner.writePage("Hidden plan", `The harbour at ${SECRET}. See [[Notes]].`, folder.id);
  await owner.writePage(SECRET, "A harbour page at the top level. [[Notes]]");
  const comment = await owner.post(`/api/documents/${page}/comments`, { body: SECRET });
  const memory = await owner.post("/api/memories", { text: `The harbour is ${SECRET}`, kind: "fact" });
  const schedule = { type: "hourly", timeZone: "UTC" };
  const task = await owner.post("/api/tasks", {
    title: SECRET,
    prompt: SECRET,
    schedule,
    folderId: folder.id,
    doneBy: "agent",
  });
  const wholeWiki = await owner.post("/api/tasks", {
    title: SECRET,
    prompt: SECRET,
    schedule,
    doneBy: "agent",
  });
  for (const { id } of [task, wholeWiki]) await owner.post(`/api/tasks/${id}/run`);

  const other = await owner.connectAgent({ label: SECRET });
  const { run_id } = await other.call("start_run", { folder: "Open" });
  const approval = await other.call("request_action", { action: SECRET, payload: { [SECRET]: SECRET } });
  await owner.post(`/api/approvals/${approval.id}/approve`);
  const { url } = await other.call("finish_run", { run_id, summary: `The harbour at ${SECRET}. [[Notes]]` });
  const running = await other.call("start_run");
  return [
    folder.id,
    page,
    comment.id,
    memory.id,
    task.id,
    approval.id,
    url.split("/").at(-1),
    running.run_id,
  ];
}

/** Calls every listed tool, aiming each of its arguments in turn at what lies outside. */
async function transcript({ agent, page, hidden }) {
  const lines = [];
  const { tools } = await agent.client.listTools();
  const aims = {
    id: hidden,
    run_id: hidden.slice(-1),
    task_id: [hidden[4]],
    replaces: [hidden[3]],
    folder: ["Closed", "Closed/New", "Open/../Closed", "/", hidden[0]],
    query: ["harbour", "zanzibar", "zanzibat", "hidden plan"],
    title: ["Hidden plan"],
    name: ["Closed"],
    text: [`The harbour is ${SECRET.toLowerCase()}`],
    answers: [[{ comment_id: hidden[2], outcome: "done", reply: "Done" }]],
  };
  const plain = { id: page, folder: "Open", query: "plan", find: "harbour", payload: {} };
  const call = async (name, input) => {
    const { structuredContent } = await agent.client.callTool({ name, arguments: input });
    const general = JSON.stringify(structuredContent)
      .replace(UUID, (id) => (hidden.includes(id) ? "hidden-id" : "id"))
      .replace(TIME, "time")
      .replace(/"next_cursor":"[^"]*"/, "");
    lines.push(`${name} ${general}`);
    return structuredContent;
  };
  let { run_id } = await agent.call("start_run");
  // Renaming the open folder comes last, since the other calls name it.
  for (const { name, inputSchema } of tools.toSorted(
    (a, b) => (a.name === "rename_folder") - (b.name === "rename_folder"),
  )) {
    const { properties, required = [] } = inputSchema;
    const flags = Object.keys(properties).filter(
      (key) => properties[key].type === "boolean" && key !== "failed",
    );
    const filled = [...required, ...["find", "add_rule"].filter((key) => key in properties)].map((key) => [
      key,
      plain[key] ?? properties[key].enum?.[0] ?? "plan",
    ]);
    const base = { ...Object.fromEntries(filled), ...Object.fromEntries(flags.map((key) => [key, true])) };
    const changes = Object.keys(properties).flatMap((key) =>
      (aims[key] ?? []).map((value) => ({ [key]: value })),
    );
    for (const change of [{}, ...changes]) {
      const current = "version" in properties && {
        version: (await agent.call("fetch", { id: page })).version,
      };
      const result = await call(name, {
        ...base,
        ...current,
        ...("run_id" in properties && { run_id }),
        ...change,
      });
      if (result.error) continue;
      if (name === "start_run") await call("finish_run", { run_id: result.run_id, summary: "" });
      if (name === "finish_run") ({ run_id } = await agent.call("start_run"));
    }
  }
  return lines;
}

test("a connection limited to one folder gets the same answers whether or not anything else exists", async () => {
  const full = await account({ secrets: true });
  const [withSecrets, without] = await Promise.all([
    transcript(full),
    transcript(await account({ secrets: false })),
  ]);
  expect(withSecrets.join()).toContain("The harbour plan");
  expect(withSecrets.filter((line) => line.includes(SECRET))).toEqual([]);
  expect(withSecrets).toEqual(without);
  expect(await full.owner.get(`/api/documents/${full.hidden[1]}`)).toMatchObject({ version: 1 });
});
