import { expect, onTestFinished, test } from "vitest";
import { httpClient } from "../../testing/clients.ts";
import { newWorkspace, testWorkspace } from "../../testing/workspace.ts";
import { allowances, spendAllowance } from "../src/core/allowance.ts";
import { DAY, MINUTE } from "../src/core/clock.ts";
import { inTurn, MOST_WAITING } from "../src/core/turns.ts";

const workspace = testWorkspace({ RATE_LIMITS: "on", TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/8" });

const WRITE = { tool: { effect: "adds" } };
const actorOf = (owner, { connectionId }) => ({ kind: "agent", userId: owner.id, connectionId });

async function admitted(tries, spend) {
  const results = await Promise.allSettled(Array.from({ length: tries }, (_, index) => spend(index)));
  expect(results.filter(({ reason }) => reason && reason.code !== "rate_limited")).toEqual([]);
  return results.filter(({ status }) => status === "fulfilled").length;
}

test("an agent past its limit is told how long to wait, while its owner and other agents go on", async () => {
  const ada = await workspace.signIn();
  const [runaway, other] = [await ada.connectAgent(), await ada.connectAgent()];
  const { most } = allowances.agentWrites;
  expect(
    await admitted(most + 50, () => spendAllowance(workspace.services, actorOf(ada, runaway), WRITE, {})),
  ).toBe(most);

  const page = { title: "One more", text: "" };
  expect(await runaway.refused("create_document", page)).toMatchObject({
    code: "rate_limited",
    message: "The limit of 1,000 writes is reached. Wait 1 minute and try again.",
  });
  await runaway.call("list_documents");
  await other.call("create_document", page);
  await ada.writePage("Mine");
  workspace.advanceClock(MINUTE);
  await runaway.call("create_folder", { folder: "Later" });
});

test("a day's volume and a minute's calls are limited too, across servers", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const servers = [workspace];
  if (workspace.env.DATABASE_URL) {
    servers.push(await newWorkspace().start(workspace.env));
    servers[1].advanceClock(Date.parse(workspace.services.clock.now()) - Date.now());
    onTestFinished(() => servers[1].stop());
  }
  const spend = (written) => (index) =>
    spendAllowance(
      servers[index % servers.length].services,
      actorOf(ada, agent),
      written ? WRITE : {},
      written ?? {},
    );
  expect(await admitted(2 * allowances.calls.most + 100, spend())).toBe(allowances.calls.most);
  const reply = await fetch(`${workspace.url}/api/agent/list_documents`, {
    method: "POST",
    headers: { authorization: `Bearer ${agent.token}` },
  });
  expect([reply.status, Number(reply.headers.get("retry-after")) <= 60]).toEqual([429, true]);

  for (const server of servers) server.advanceClock(MINUTE);
  expect(await admitted(60, spend({ text: "x".repeat(10 * 1024 * 1024 - 11) }))).toBe(50);
  workspace.advanceClock(DAY);
  await agent.call("create_folder", { folder: "Tomorrow" });
});

test("a flood from one account's agents waits in a line of its own", async () => {
  const [ada, bo] = [await workspace.signIn(), await workspace.signIn()];
  const [adas, bos] = [await ada.connectAgent(), await bo.connectAgent()];
  const { promise: stuck, resolve: unstick } = Promise.withResolvers();
  const flood = admitted(2 * MOST_WAITING, () => inTurn(workspace.services, actorOf(ada, adas), () => stuck));
  expect((await adas.refused("list_documents")).code).toBe("rate_limited");
  await ada.writePage("Still mine");
  await bos.call("list_documents");
  unstick();
  expect(await flood).toBeLessThan(MOST_WAITING + 10);
  await adas.call("list_documents");
});

test("one connection cannot fill a review queue", async () => {
  const ada = await workspace.signIn();
  const [runaway, other] = [await ada.connectAgent(), await ada.connectAgent()];
  for (const [tool, most, input] of [
    ["propose_memory", 200, (text) => ({ text, kind: "fact" })],
    ["suggest_brief_change", 50, (text) => ({ reason: "Why not", add_rule: text })],
    ["request_action", 50, (text) => ({ action: "post", payload: { text } })],
  ]) {
    const tools = httpClient(workspace, runaway.token);
    for (let count = 0; count < most; count++)
      await tools.post(`/api/agent/${tool}`, input(`Number ${count}`));
    expect((await runaway.refused(tool, input("Too many"))).message).toMatch(
      new RegExp(`^${most} \\w+ already wait`),
    );
    expect((await other.call(tool, input("Worth reading"))).state).toBe("pending");
  }
});

test("a forwarded address counts only as far as trusted proxies wrote it, and IPv6 by its /64", async () => {
  let count = 0;
  const ask = async (forwardedFor) => {
    const body = JSON.stringify({ email: `${count++}@example.com` });
    const url = `${workspace.url.replace("localhost", "127.0.0.1")}/api/auth/link`;
    return (await fetch(url, { method: "POST", headers: { "x-forwarded-for": forwardedFor }, body })).status;
  };
  for (let tries = 0; tries < 30; tries++)
    expect(await ask(`192.0.2.${tries}, 2001:db8::${tries}, 10.1.2.3`)).toBe(200);
  expect([await ask("2001:db8::ffff"), await ask("2001:db8:0:1::1")]).toEqual([429, 200]);
});
