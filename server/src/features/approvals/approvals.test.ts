import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { DAY, MINUTE } from "../../core/clock.ts";
import { noticeWorker } from "./notice.ts";

// The recipient's name tells the mail server how to behave.
const received = [];
const stalled = [];
const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS", "AUTH"],
  disableReverseLookup: true,
  closeTimeout: 1,
  onRcptTo: ({ address }, _, done) => done(address.startsWith("refused") ? new Error("No such user") : null),
  async onData(stream, session, done) {
    const to = session.envelope.rcptTo.map(({ address }) => address).join();
    const raw = await readText(stream);
    received.push({ to, text: raw.replaceAll("=\r\n", "").replaceAll("=3D", "=") });
    if (to.startsWith("dropped")) [...smtp.connections].find(({ id }) => id === session.id).close();
    else if (to.startsWith("stalled")) stalled.push(done);
    else done();
  },
});
const workspace = testWorkspace(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: "wiki@example.com",
    SIGNUP: "open",
  };
});
afterAll(() => new Promise((closed) => smtp.close(closed)));

const mailTo = (address) => received.filter(({ to }) => to === address);
workspace.lastMailTo = async (address) => {
  await expect.poll(() => mailTo(address).length).toBeGreaterThan(0);
  return mailTo(address).at(-1);
};

async function setUp() {
  const owner = await workspace.signIn();
  const agent = await owner.connectAgent();
  const ask = async (action, payload) => (await agent.call("request_action", { action, payload })).id;
  return {
    owner,
    agent,
    ask,
    askToMail: (to) => ask("email.send", { to, subject: "Offer", text: "We accept." }),
    approve: (id) => owner.post(`/api/approvals/${id}/approve`),
    listed: async (state) => (await owner.get(`/api/approvals?state=${state}`)).items,
    async decisions() {
      const { run_id, decided_actions } = await agent.call("start_run");
      await agent.call("finish_run", { run_id, summary: "" });
      return decided_actions;
    },
  };
}

test("nothing is mailed before approval or after denial, and ten approvals at once deliver one message", async () => {
  const { owner, agent, askToMail, approve, listed, decisions } = await setUp();
  const [wanted, unwanted] = [await askToMail("yes@example.com"), await askToMail("no@example.com")];
  expect(await askToMail(" Yes@example.com")).toBe(wanted);
  await owner.post(`/api/approvals/${unwanted}/deny`, { reason: "Too early" });
  expect((await owner.request("POST", `/api/approvals/${unwanted}/approve`)).status).toBe(409);
  expect([mailTo("yes@example.com"), mailTo("no@example.com")]).toEqual([[], []]);

  await Promise.all(Array.from({ length: 10 }, () => approve(wanted)));
  await expect.poll(() => listed("approved")).toMatchObject([{ outcome: "sent" }]);
  expect(mailTo("yes@example.com")).toMatchObject([
    { text: expect.stringMatching(/Subject: Offer[\s\S]*We accept/) },
  ]);
  expect(mailTo("no@example.com")).toEqual([]);
  expect((await agent.refused("claim_action", { id: wanted })).message).toContain("server sends");
  expect(await decisions()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: wanted, state: "approved", outcome: "sent" }),
      expect.objectContaining({ id: unwanted, state: "denied", reason: "Too early" }),
    ]),
  );
  expect(await decisions()).toEqual([]);
});

test.each([
  ["refused@example.com", "failed", expect.stringContaining("No such user"), 0],
  ["dropped@example.com", "unknown", null, 1],
])("mail to %s is %s and never tried again", async (to, outcome, detail, deliveries) => {
  const { askToMail, approve, listed } = await setUp();
  const id = await askToMail(to);
  await approve(id);
  await expect.poll(() => listed("closed")).toMatchObject([{ outcome, detail }]);
  await approve(id);
  expect(mailTo(to)).toHaveLength(deliveries);
});

test("a send that never records its end, as after a crash, shows as unknown", async () => {
  const { askToMail, approve, listed } = await setUp();
  const id = await askToMail("stalled@example.com");
  const approving = approve(id);
  await expect.poll(() => stalled.length).toBe(1);
  expect(await listed("closed")).toMatchObject([{ outcome: "sending" }]);
  workspace.advanceClock(3 * MINUTE);
  expect(await approve(id)).toMatchObject({ outcome: "unknown" });
  stalled.pop()();
  await approving;
  expect(mailTo("stalled@example.com")).toHaveLength(1);
});

test("another action is claimed once, after approval, by the connection that asked", async () => {
  const { owner, agent, ask, approve, listed, decisions } = await setUp();
  const payload = { channel: "#team", blocks: [{ text: "Shipped" }] };
  const id = await ask("slack.post", payload);
  expect((await agent.refused("claim_action", { id })).message).toContain("not decided");
  await approve(id);
  expect((await agent.refused("report_action", { id, succeeded: true })).message).toContain("Claim it");
  expect((await (await owner.connectAgent()).refused("claim_action", { id })).code).toBe("not_found");
  for (const _ of [1, 2]) expect(await decisions()).toMatchObject([{ id, state: "approved", outcome: null }]);

  const claims = await Promise.allSettled([1, 2, 3].map(() => agent.call("claim_action", { id })));
  expect(claims.flatMap((claim) => claim.value ?? [])).toEqual([{ id, action: "slack.post", payload }]);
  expect((await owner.request("POST", `/api/approvals/${id}/deny`)).status).toBe(409);
  await agent.call("report_action", { id, succeeded: true, detail: "Posted" });
  expect(await listed("closed")).toMatchObject([{ outcome: "succeeded", detail: "Posted", label: "Claude" }]);
  expect(await decisions()).toEqual([]);
  await owner.delete(`/api/approvals/${id}`);
  expect(await listed("closed")).toEqual([]);
});

test("requests and unused approvals expire after seven days, on the Dashboard too", async () => {
  const { owner, agent, ask, approve, listed } = await setUp();
  const [waiting, approved] = [await ask("a", {}), await ask("b", {})];
  await approve(approved);
  const countsAfter = async (time) => {
    workspace.advanceClock(time);
    await owner.refresh();
    return [
      (await owner.get("/api/dashboard")).pendingApprovals,
      (await listed("pending")).length,
      (await listed("expired")).length,
    ];
  };
  expect(await countsAfter(7 * DAY - 10 * MINUTE)).toEqual([1, 1, 0]);
  expect(await countsAfter(10 * MINUTE)).toEqual([0, 0, 2]);
  expect((await owner.request("POST", `/api/approvals/${waiting}/approve`)).status).toBe(409);
  expect((await agent.refused("claim_action", { id: approved })).message).toContain("expired");
});

test("a request that cannot be read or sent is refused, as is one too many", async () => {
  const { agent, ask, listed } = await setUp();
  const mail = { to: "a@example.com", subject: "Hi", text: "Hello" };
  for (const [action, payload, message] of [
    ["email.send", { ...mail, to: "a@example.com, b@example.com" }, "to:"],
    ["email.send", { ...mail, to: "a\u202E@example.com" }, "to:"],
    ["Email.Send", { ...mail, subject: "Hi\r\nBcc: b@example.com" }, "subject:"],
    ["email.send", { ...mail, cc: "b@example.com" }, "cc"],
    ["post", { text: "é".repeat(40_000) }, "64 KB"],
    ["post", { deep: JSON.parse("[".repeat(500) + "]".repeat(500)) }, "levels deep"],
    ["post", { wide: Array(501).fill(0) }, "500 values"],
  ]) {
    expect((await agent.refused("request_action", { action, payload })).message).toContain(message);
  }
  expect(await listed("pending")).toEqual([]);
  for (let count = 0; count < 50; count += 1) await ask("post", { count });
  expect((await agent.refused("request_action", { action: "post", payload: {} })).code).toBe("rate_limited");
});

test("the e-mail notice is off until asked for, has no content and comes once an hour", async () => {
  const { owner, ask } = await setUp();
  const notices = () => mailTo(owner.email).filter(({ text }) => text.includes("/approvals"));
  const work = () => noticeWorker.run(workspace.services, { ownerId: owner.id });
  await work();
  expect(notices()).toEqual([]);
  await owner.put("/api/approval-notice", { enabled: true });
  await ask("secret.action", { text: "secret" });
  await expect.poll(() => notices().length, { timeout: 30_000 }).toBe(1);
  await work();
  expect(notices()).toMatchObject([{ text: expect.not.stringContaining("secret") }]);
  workspace.advanceClock(61 * MINUTE);
  await work();
  expect(notices()).toHaveLength(2);
}, 60_000);
