import { oauthClient } from "./oauth.ts";

/** Writes `marker` into every field that a person or an agent can fill. Returns the records' ids. */
export async function fillWorkspace(server, marker) {
  const owner = await server.signIn(`${marker.toLowerCase()}@example.com`);
  await owner.put("/api/me/password", { password: marker });
  await owner.put("/api/brief", { version: 0, name: marker, rules: [marker], behaviour: marker });
  const folder = await owner.post("/api/folders", { name: marker });
  const page = await owner.writePage(marker, marker, folder.id);
  await owner.post(`/api/documents/${page}/save`, { version: 1, body: `Rewritten: ${marker}!` });
  const comment = await owner.post(`/api/documents/${page}/comments`, { body: marker, quote: marker });
  await owner.post(`/api/documents/${page}/shares`, { email: `to-${marker}@example.com`, role: "read" });
  await owner.post(`/api/documents/${page}/attachments?name=${marker}.txt`, marker);
  await owner.post("/api/memories", { text: `Kept ${marker}`, kind: "fact" });

  const agent = await owner.connectAgent({ label: marker });
  const { run_id } = await agent.call("start_run");
  await agent.call("create_document", { title: marker, text: marker, folder: `${marker}/${marker}` });
  const memory = await agent.call("propose_memory", { text: marker, kind: "fact" });
  const denied = await agent.call("request_action", { action: marker, payload: { [marker]: marker } });
  await owner.post(`/api/approvals/${denied.id}/deny`, { reason: marker });
  const { id: done } = await agent.call("request_action", { action: marker, payload: {} });
  await owner.post(`/api/approvals/${done}/approve`);
  await agent.call("claim_action", { id: done });
  await agent.call("report_action", { id: done, succeeded: true, detail: marker });
  await agent.call("suggest_brief_change", { reason: marker, add_rule: `New ${marker}` });
  await agent.call("search", { query: marker });
  const answers = [{ comment_id: comment.id, outcome: "done", reply: marker }];
  await agent.call("finish_run", { run_id, summary: marker, answers });
  const task = await owner.post("/api/tasks", {
    title: marker,
    prompt: marker,
    schedule: { type: "weekly", weekday: 1, time: "07:30" },
    enabled: false,
  });

  const client = await oauthClient(server, {
    client_name: marker,
    redirect_uris: [`https://example.com/${marker}`],
  });
  await client.connect(owner, { state: marker }, { label: marker });

  return {
    owner,
    agent,
    ids: [folder.id, page, comment.id, memory.id, run_id, agent.connectionId, done, task.id],
  };
}
