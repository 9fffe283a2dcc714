import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { testWorkspace } from "../../testing/workspace.ts";
import { operations } from "../src/features/index.ts";

const workspace = testWorkspace();

test.each([
  ["malformed JSON", '{"version": 1,', 400, "not valid JSON"],
  ["bytes that are not UTF-8", Buffer.from('{"version":1,"body":"\xe9"}', "latin1"), 400, "UTF-8"],
  ["a NUL character", '{"version":1,"body":"a\\u0000"}', 400, "body: Remove the NUL"],
  [
    "a page over 500 KB",
    JSON.stringify({ version: 1, body: "a".repeat(512_001) }),
    413,
    "This document is too large",
  ],
  ["a request over 4 MB", JSON.stringify({ version: 1, body: "a".repeat(5_000_000) }), 413, "limit of 4 MB"],
  [
    "an unknown folder",
    JSON.stringify({ version: 1, body: "", folderId: randomUUID() }),
    404,
    "folder was not found",
  ],
  ["an old version", '{"version":0,"body":""}', 409, "changed since"],
])("a save with %s is refused and changes nothing", async (_, body, status, message) => {
  const ada = await workspace.signIn();
  const id = await ada.writePage("Plan", "Original");
  const response = await fetch(`${workspace.url}/api/documents/${id}/save`, {
    method: "POST",
    headers: { authorization: `Bearer ${ada.token}` },
    body,
  });
  expect([response.status, (await response.json()).error.message]).toEqual([
    status,
    expect.stringContaining(message),
  ]);
  expect(await ada.get(`/api/documents/${id}`)).toMatchObject({ version: 1, body: "Original" });
});

test("a refused tool call says why and leaves nothing behind, not even a run", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const othersPage = await (await workspace.signIn()).writePage("Private");
  const refusals = [
    await agent.refused("fetch", { id: "nonsense" }),
    await agent.refused("append_to_document", { id: othersPage, text: "x" }),
    await agent.refused("create_document", { title: "a\0", text: "" }),
    await agent.refused("create_document", { title: "Deep", text: "", folder: `Made/${"x".repeat(81)}` }),
    await agent.refused("create_document", { title: "Lost", text: "", foldr: "Clients" }),
    await agent.refused("create_folder", { folder: "../.." }),
    await agent.refused("request_action", { action: "post", payload: { a: [{ b: "\0" }] } }),
    await agent.refused("request_action", { action: "post", payload: { "\0": 1 } }),
    await agent.refused("finish_run", { run_id: randomUUID(), summary: "" }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual([
    "invalid",
    "not_found",
    "invalid",
    "invalid",
    "invalid",
    "invalid",
    "invalid",
    "invalid",
    "not_found",
  ]);
  expect((await ada.get("/api/folders")).items).toEqual([]);
  expect(await workspace.sql("select from runs where owner_id = $1", [ada.id])).toEqual([]);
});

test("the OpenAPI document describes the routes", async () => {
  const { paths } = await workspace.visitor().get("/api/openapi.json");
  expect(
    paths["/api/documents/{id}/save"].post.requestBody.content["application/json"].schema.required,
  ).toEqual(["version", "body"]);
});

test("every list refuses a cursor that it did not hand out", async () => {
  const ada = await workspace.signIn();
  const page = await ada.writePage("Plan");
  const memory = await ada.post("/api/memories", { text: "Known", kind: "fact" });
  const lists = operations
    .map(({ route }) => route)
    .filter(({ method, output }) => method === "GET" && output.shape?.nextCursor);
  expect(lists.length).toBeGreaterThan(10);
  for (const { path } of lists) {
    const id = path.startsWith("/api/memories") ? memory.id : page;
    const { status } = await ada.request("GET", `${path.replace(":id", id)}?cursor=nonsense`);
    expect.soft(status, path).toBe(400);
  }
});
