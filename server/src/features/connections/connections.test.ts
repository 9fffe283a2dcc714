import { once } from "node:events";
import { request } from "node:http";
import { expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";

const workspace = testWorkspace({ PUBLIC_URL: "https://wiki.example", MCP_ORIGINS: "https://chat.example/" });
const toolNames = async ({ client }) => (await client.listTools()).tools.map(({ name }) => name);

test("a change of level or folders holds from the next call, and memories need their own tick", async () => {
  const ada = await workspace.signIn();
  const folder = await ada.post("/api/folders", { name: "Work" });
  const outside = await ada.writePage("Diary");
  await ada.post("/api/memories", { text: "Likes tea", kind: "fact" });
  const agent = await ada.connectAgent({ generation: "2025" });
  const change = (terms) => ada.patch(`/api/connections/${agent.connectionId}`, terms);
  expect(await toolNames(agent)).toContain("create_document");

  await change({ level: "read", folderIds: [folder.id] });
  expect((await toolNames(agent)).sort()).toEqual([
    "fetch",
    "finish_run",
    "list_documents",
    "search",
    "start_run",
  ]);
  expect((await agent.client.listPrompts()).prompts).toEqual([]);
  expect((await agent.refused("fetch", { id: outside })).code).toBe("not_found");
  expect((await agent.call("start_run")).memories).toEqual([]);

  await change({ readsMemories: true });
  expect(await change({ label: "Reader" })).toMatchObject({
    label: "Reader",
    level: "read",
    folderIds: [folder.id],
  });
  expect((await agent.call("start_run")).memories).toHaveLength(1);
  await change({ folderIds: null });
  expect((await agent.call("fetch", { id: outside })).title).toBe("Diary");
});

test.each(["2025", "2026"])(
  "a %s client gets the brief and prompts, and the version it read is noted",
  async (generation) => {
    const ada = await workspace.signIn();
    const agent = await ada.connectAgent({ generation });
    const lastRead = async () => (await ada.get("/api/connections")).items[0].briefVersion;
    const saveBrief = (version) =>
      ada.put("/api/brief", { version, name: "", rules: ["Cite sources"], behaviour: `${version}` });
    await saveBrief(0);
    expect(await lastRead()).toBe(null);

    const [{ uri }] = (await agent.client.listResources()).resources;
    expect((await agent.client.readResource({ uri })).contents[0].text).toContain("Cite sources");
    await saveBrief(1);
    expect(await lastRead()).toBe(1);
    await agent.call("start_run");
    expect(await lastRead()).toBe(2);

    const { prompts } = await agent.client.listPrompts();
    expect(prompts.map(({ title }) => title)).toEqual(["Work on my comments", "Run my waiting tasks"]);
    expect((await agent.client.getPrompt({ name: prompts[0].name })).messages[0].content.text).toContain(
      "start_run",
    );
  },
);

test.each([
  [{ host: "wiki.example" }, 200],
  [{ host: "127.0.0.1:4100" }, 200],
  [{ host: "rebound.example" }, 403],
  [{ origin: "https://wiki.example" }, 200],
  [{ origin: "http://localhost:6274" }, 200],
  [{ origin: "https://chat.example" }, 200],
  [{ origin: "https://stranger.example" }, 403],
  [{ origin: "null" }, 403],
])("/mcp answers the headers %o with %i", async (headers, status) => {
  const { token } = await (await workspace.signIn()).post("/api/connections", { label: "Agent" });
  const sent = request(`${workspace.url}/mcp`, {
    method: "POST",
    headers: { ...headers, authorization: `Bearer ${token}`, "content-type": "application/json" },
  }).end(JSON.stringify({ jsonrpc: "2.0", id: 1, method: "ping" }));
  const [response] = await once(sent, "response");
  expect(response.resume().statusCode).toBe(status);
  expect(response.headers["access-control-allow-origin"]).toBe(status === 200 ? headers.origin : undefined);
});

test("a revoked connection can be erased, and its work stays", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const path = `/api/connections/${agent.connectionId}`;
  const { id } = await agent.call("create_document", { title: "Report", text: "Findings" });
  await agent.call("request_action", { action: "post", payload: {} });
  expect((await ada.request("DELETE", `${path}/record`)).status).toBe(404);

  await ada.delete(path);
  expect((await ada.get("/api/connections?state=revoked")).items).toMatchObject([{ label: "Claude" }]);
  await ada.delete(`${path}/record`);
  expect(await workspace.sql("select from connections where owner_id = $1", [ada.id])).toEqual([]);
  expect(await ada.get(`/api/documents/${id}`)).toMatchObject({ updatedBy: { label: "Claude" } });
  expect((await ada.get("/api/approvals")).items).toMatchObject([{ performer: "nobody" }]);

  const [run] = (await ada.get("/api/runs")).items;
  expect(await ada.post(`/api/runs/${run.id}/undo`)).toMatchObject({ left: [], status: "succeeded" });
});
