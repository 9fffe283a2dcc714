import { oauthClient } from "./oauth.ts";
import { addTask } from "./tasks.ts";

const LONG =
  "What the quarterly review of suppliers, contracts and open invoices found for the northern offices";
const UNBROKEN = "Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft";
const EMOJI = "👩‍👩‍👧‍👦 Summer 🏖️ plans 🎉🎉🎉 and 🇵🇹 tickets ✈️";
const ARABIC = "ملخص الاجتماع الأسبوعي مع فريق المبيعات وخطة العمل للربع القادم من السنة";
const HEBREW = "סיכום הפגישה השבועית עם צוות המכירות";
const MIXED = `${EMOJI} ${UNBROKEN} ${LONG}. ${ARABIC}`;
const texts = [LONG, UNBROKEN, EMOJI, ARABIC, HEBREW];
const short = (text) => [...text].slice(0, 80).join("").trim();

const BODY = `---
status: draft
---
${LONG}, with **bold**, _italic_, \`code\`, [a link](https://example.com) and [[${EMOJI}]].

## ${UNBROKEN}

> [!warning] ${LONG}
> https://example.com/${UNBROKEN}

- [x] ${EMOJI}
- [ ] ${LONG}
  1. ${UNBROKEN}
- ${HEBREW}

## ${ARABIC}

> ${ARABIC}

| Supplier | Contract | Open invoices | Note |
| --- | --- | --: | --- |
| ${UNBROKEN} | ${EMOJI} | 12,400.00 | ${LONG} |

\`\`\`
const ${UNBROKEN} = 1;
\`\`\`

![A chart](https://example.com/chart.png)
`;

/** Fills every screen with text that is hard to lay out. Returns the ids that URLs need. */
export async function overfill(server, owner) {
  const pages = await writePages(server, owner);
  const agent = await owner.connectAgent({ label: short(LONG) });
  await owner.connectAgent({ label: UNBROKEN });
  await owner.put("/api/brief", { version: 0, name: UNBROKEN, rules: texts, behaviour: MIXED });
  await owner.post("/api/inbox/sample");
  const tasks = [];
  for (const title of texts)
    tasks.push(await addTask(owner, { title, prompt: MIXED, folderId: pages.folder }));

  const { run_id: run, comments } = await agent.call("start_run");
  await agent.call("create_document", { title: `${UNBROKEN} 2`, text: MIXED });
  await agent.call("append_to_document", { id: pages.page, text: MIXED });
  await agent.call("suggest_brief_change", { reason: MIXED, add_rule: MIXED });
  await propose(owner, agent);
  const answers = [{ comment_id: comments[0].id, outcome: "done", reply: MIXED }];
  await agent.call("finish_run", { run_id: run, summary: MIXED, answers });
  await owner.post(`/api/tasks/${tasks[0].id}/run`);
  return { ...pages, run, task: tasks[0].id, connection: agent.connectionId };
}

/** The id in the URL of the screen that an assistant's sign-in leads to. */
export async function askConsent(server) {
  const client = await oauthClient(server, { client_name: UNBROKEN });
  const response = await fetch(client.authorizationUrl(), { redirect: "manual" });
  return response.headers.get("location").split("/consent/")[1];
}

async function writePages(server, owner) {
  const outer = await owner.post("/api/folders", { name: UNBROKEN });
  const inner = await owner.post("/api/folders", { name: short(LONG), parentId: outer.id });
  const other = await owner.post("/api/folders", { name: ARABIC });
  for (const title of texts) await owner.writePage(title, `[[${EMOJI} ${LONG}]]`);
  await owner.delete(`/api/documents/${await owner.writePage(`${UNBROKEN} ${EMOJI}`)}`);

  const page = await owner.writePage(`${EMOJI} ${LONG}`, BODY, inner.id);
  for (const body of [ARABIC, UNBROKEN, MIXED])
    await owner.post(`/api/documents/${page}/comments`, { body, quote: LONG });
  const friend = await server.signIn(`${"long.name.".repeat(2)}${crypto.randomUUID()}@example.com`);
  await owner.post(`/api/documents/${page}/shares`, { email: friend.email, role: "comment" });
  const theirs = await friend.writePage(UNBROKEN, MIXED);
  await friend.post(`/api/documents/${theirs}/shares`, { email: owner.email, role: "comment" });
  return { page, folder: other.id };
}

async function propose(owner, agent) {
  for (const text of [ARABIC, UNBROKEN, MIXED]) await agent.call("propose_memory", { text, kind: "fact" });
  await owner.post("/api/memories", { text: `${UNBROKEN} ${HEBREW}`, kind: "learning" });
  const discarded = await agent.call("propose_memory", { text: EMOJI, kind: "fact" });
  await owner.post(`/api/memories/${discarded.id}/discard`);

  const denied = await agent.call("request_action", { action: UNBROKEN, payload: { [UNBROKEN]: MIXED } });
  await owner.post(`/api/approvals/${denied.id}/deny`, { reason: MIXED });
  await agent.call("request_action", { action: "calendar.add", payload: { [UNBROKEN]: texts } });
  const payload = { to: `${"long.name.".repeat(5)}x@example.com`, subject: LONG, text: MIXED };
  await agent.call("request_action", { action: "email.send", payload });
}
