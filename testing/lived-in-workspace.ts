import { setTimeout as sleep } from "node:timers/promises";
import { fillWorkspace } from "./full-workspace.ts";
import { transfer } from "./zips.ts";

const AWKWARD_TITLES = ["Same", "same", "Same", "CON", "a/b\\c", "..", "😀".repeat(200)];

/** A full workspace with a past: renames, conflicts, mail, an undone run and requests in every state. */
export async function liveInWorkspace(server, marker) {
  const { owner, agent } = await fillWorkspace(server, marker);
  const folder = await owner.post("/api/folders", { name: "Q3/Q4: plans?" });
  await owner.post("/api/folders", { name: "Empty", parentId: folder.id });
  for (const title of AWKWARD_TITLES) await owner.writePage(title, `\uFEFF${title}\r\n`, folder.id);
  await owner.delete(`/api/documents/${await owner.writePage("Binned")}`);
  const pictured = await owner.writePage("Pictured", "![[a.png]] [[Old name]]");
  await transfer(server, owner, `/api/documents/${pictured}/attachments?name=a.png`, "PNG");

  const renamed = await owner.writePage("Old name", "First words. ".repeat(40));
  await owner.post(`/api/documents/${renamed}/save`, { version: 1, title: "New name", body: "Second words" });
  await owner.post(`/api/documents/${renamed}/set-aside`, { title: "New name", body: "The side not kept" });
  await owner.post(`/api/documents/${renamed}/comments`, { body: "Still open" });

  const { run_id } = await agent.call("start_run");
  await agent.call("fetch", { id: pictured });
  await agent.call("append_to_document", { id: renamed, text: "Third words" });
  await agent.call("rename_folder", { folder: "Q3/Q4: plans?/Empty", name: "Bare" });
  const mail = { to: "bo@example.com", subject: "Hello", text: "Hello" };
  await agent.call("request_action", { action: "email.send", payload: mail });
  const { id: approved } = await agent.call("request_action", { action: "post", payload: { text: "Hi" } });
  await owner.post(`/api/approvals/${approved}/approve`);
  await agent.call("finish_run", { run_id, summary: "Added words" });

  const undone = await agent.call("start_run");
  const used = await agent.call("create_document", { title: "Used since", text: "By the AI" });
  await agent.call("finish_run", { run_id: undone.run_id, summary: "Wrote a page" });
  await owner.post(`/api/documents/${used.id}/save`, { version: 1, body: "By the owner" });
  await owner.post(`/api/runs/${undone.run_id}/undo`);

  await owner.post("/api/inbox/sample");
  const statuses = async () => (await owner.get("/api/runs")).items.map(({ status }) => status);
  // Not vitest's own waiting, because store-backup.ts runs this as a plain script.
  for (let tries = 0; String(await statuses()) !== String(Array(4).fill("succeeded")); tries++) {
    if (tries === 300) throw new Error(`The runs are ${await statuses()}.`);
    await sleep(100);
  }
  await owner.put("/api/brief", { version: 1, name: "Second", rules: ["Be brief"], behaviour: "" });
  await owner.post("/api/tasks", {
    title: "Digest",
    prompt: "Sum up",
    schedule: { type: "hourly", timeZone: "UTC" },
    folderId: folder.id,
  });
  return { owner, agent };
}
