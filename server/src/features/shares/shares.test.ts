import { expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { transfer } from "../../../../testing/zips.ts";

const workspace = testWorkspace();

async function sharedPage(role = "comment") {
  const ada = await workspace.signIn();
  const folder = await ada.post("/api/folders", { name: "Secret folder" });
  const id = await ada.writePage("Plan", "First", folder.id);
  const path = `/api/documents/${id}`;
  await ada.post(`${path}/comments`, { body: "From before the share" });
  const email = `${crypto.randomUUID()}@example.com`;
  const share = await ada.post(`${path}/shares`, { email: ` ${email.toUpperCase()} `, role });
  expect([share.recipientId, (await workspace.lastMailTo(email)).text]).toEqual([
    null,
    expect.stringContaining(id),
  ]);
  return { ada, bo: await workspace.signIn(email), id, path, share };
}

test("an invited recipient reads the page and its files, and nothing else, until it is revoked", async () => {
  const { ada, bo, id, path, share } = await sharedPage("read");
  await transfer(workspace, ada, `${path}/attachments?name=a.svg`, "<svg/>");
  expect(await bo.get(path)).toMatchObject({
    body: "First",
    folderId: null,
    shared: { by: ada.email, role: "read" },
  });
  expect((await bo.get(`${path}/comments`)).items).toEqual([]);
  const file = await transfer(workspace, bo, `${path}/attachments/A.svg`);
  expect([file.headers.get("content-type"), await file.text()]).toEqual([
    "application/octet-stream",
    "<svg/>",
  ]);
  expect((await bo.request("POST", `${path}/comments`, { body: "Hi" })).status).toBe(403);
  expect((await bo.request("POST", `${path}/save`, { version: 1, body: "Mine" })).status).toBe(404);
  for (const part of ["backlinks", "shares", "revisions"])
    expect((await bo.request("GET", `${path}/${part}`)).status).toBe(404);
  expect((await (await bo.connectAgent()).refused("fetch", { id })).code).toBe("not_found");

  await ada.delete(`/api/shares/${share.id}`);
  expect((await bo.get("/api/shared-with-me")).items).toEqual([]);
  for (const part of ["", "/comments", "/attachments/a.svg"])
    expect((await bo.request("GET", path + part)).status).toBe(404);
});

test("a recipient's comment instructs only after Send to AI, and they never see the reply", async () => {
  const { ada, bo, path } = await sharedPage();
  const agent = await ada.connectAgent();
  const comment = await bo.post(`${path}/comments`, { body: "Shorter, please" });
  expect((await agent.call("start_run")).comments.map(({ body }) => body)).toEqual(["From before the share"]);
  expect((await ada.get(`${path}/comments`)).items[0]).toMatchObject({
    authorEmail: bo.email,
    instructs: false,
  });

  await ada.post(`/api/comments/${comment.id}/send-to-ai`);
  const { run_id } = await agent.call("start_run");
  await agent.call("finish_run", {
    run_id,
    summary: "",
    answers: [{ comment_id: comment.id, outcome: "done", reply: "Private reply" }],
  });
  expect((await bo.get(`${path}/comments`)).items).toMatchObject([
    { body: "Shorter, please", reply: null, handledByRunId: null },
  ]);
  await bo.delete(`/api/comments/${(await bo.post(`${path}/comments`, { body: "Oops" })).id}`);
  expect((await bo.get(`${path}/comments`)).items).toHaveLength(1);
  await bo.delete("/api/me", { confirm: "DELETE" });
  expect([
    (await ada.get(`${path}/comments`)).items.length,
    (await ada.get("/api/shares")).items.length,
  ]).toEqual([1, 0]);
});

test("an agent's edit stays back, through the owner's later saves, until it is released", async () => {
  const { ada, bo, id, path } = await sharedPage();
  const agent = await ada.connectAgent();
  const seen = async () => (await bo.get(path)).body;
  await ada.post(`${path}/save`, { version: 1, body: "Second" });
  await agent.call("append_to_document", { id, text: "AI" });
  await ada.post(`${path}/save`, { version: 3, body: "Second\nAI\nMine" });
  expect(await seen()).toBe("Second");
  expect((await ada.get("/api/releases")).items).toMatchObject([{ id, heldVersion: 2 }]);
  expect((await ada.request("POST", `${path}/release`, { version: 3 })).status).toBe(409);

  await ada.post(`${path}/release`, { version: 4 });
  expect(await seen()).toBe("Second\nAI\nMine");
  await ada.patch(`${path}/release`, { autoRelease: true });
  await agent.call("append_to_document", { id, text: "More" });
  expect(await seen()).toContain("More");
});
